import type { Session } from '@cricket/core/contracts/session';
import ListVideo from 'lucide-react-native/icons/list-video';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Video } from '../../../database/videoTables';
import { useStackNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { formatCount } from '../../../ui/format';
import { List } from '../../../ui/List';
import { Column, Row } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import { getSessionTitle } from '../../sessions/sessionText';
import type { Clip, ClipShot } from '../clips';
import type { ShotReference } from '../videoRoutes';
import { COLUMN_COUNT, toClipListItems, type ClipListItem } from './clipListItems';
import type { ClipTileProps } from './ClipTarget';
import { ClipTile } from './ClipTile';
import { FastestClipTile } from './FastestClipTile';
import type { VideoLibrary } from './observeVideoLibrary';
import { RecordingRow } from './RecordingRow';
import { SessionHeading } from './SessionHeading';

interface ClipListProps {
  library: VideoLibrary;
  /** Null outside selection mode. */
  selection: ShotReference[] | null;
  onPressClip: (shot: ShotReference) => void;
  onLoadNextPage: () => void;
}

export function ClipList({
  library,
  selection,
  onPressClip,
  onLoadNextPage,
}: ClipListProps): ReactNode {
  const items = useMemo(() => library.sessions.flatMap(toClipListItems), [library]);

  function getTileProps(session: Session, clip: Clip<Video>, clipShot: ClipShot): ClipTileProps {
    const shotId = clipShot.shot.id;
    return {
      session,
      clip,
      clipShot,
      selectionIndex: selection && selection.findIndex((selected) => selected.shotId === shotId),
      onPress: () => onPressClip({ sessionId: session.id, shotId }),
    };
  }

  function renderItem({ item }: { item: ClipListItem }): ReactElement {
    const { session } = item;
    switch (item.type) {
      case 'heading':
        return (
          <SessionHeading
            session={session}
            detail={
              item.clipCount > 0 ? `${formatCount(item.clipCount, 'clip')}, auto-cut` : 'no clips'
            }
          >
            {item.clipCount > 0 && !selection && <PlayAllButton session={session} />}
          </SessionHeading>
        );
      case 'noShots':
        return <RecordingRow video={item.video} shots={[]} />;
      case 'fastest':
        return (
          <Column style={styles.row}>
            <FastestClipTile {...getTileProps(session, item.clip, item.clipShot)} />
          </Column>
        );
      case 'tiles':
        return (
          <Row align="flex-start" gap={SPACING.sm} style={styles.row}>
            {Array.from({ length: COLUMN_COUNT }, (_, index) => item.clips.at(index)).map(
              (clip, index) => (
                <Column key={index} flex={1}>
                  {clip && <ClipTile {...getTileProps(session, clip, clip.shots[0])} />}
                </Column>
              ),
            )}
          </Row>
        );
    }
  }

  return (
    <List
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      onEndReached={library.hasNextPage ? onLoadNextPage : undefined}
    />
  );
}

function PlayAllButton({ session }: { session: Session }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Button
      variant="link"
      title="Play all shots"
      label={`Play all shots of ${getSessionTitle(session)}`}
      icon={ListVideo}
      onPress={() => navigation.navigate('VideoPlayer', { sessionId: session.id })}
      style={styles.playAll}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
  playAll: { maxWidth: '45%', paddingHorizontal: 0 },
});
