import type { Session } from '@cricket/core/contracts/session';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Video } from '../../../database/videoTables';
import { List } from '../../../ui/List';
import { Column } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import type { Clip, ClipShot } from '../clips';
import type { ShotReference } from '../videoRoutes';
import { toClipListItems, type ClipListItem } from './clipListItems';
import { ClipsHeading } from './ClipsHeading';
import type { ClipTileProps } from './ClipTarget';
import { ClipTile } from './ClipTile';
import { FastestClipTile } from './FastestClipTile';
import type { VideoLibrary } from './observeVideoLibrary';
import { RecordingRow } from './RecordingRow';
import { TileRow } from './TileRow';
import { getSelectionIndex } from './useClipSelection';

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
      selectionIndex: getSelectionIndex(selection, shotId),
      onPress: () => onPressClip({ sessionId: session.id, shotId }),
    };
  }

  function renderItem({ item }: { item: ClipListItem }): ReactElement {
    const { session } = item;
    switch (item.type) {
      case 'heading':
        return (
          <ClipsHeading
            session={session}
            clipCount={item.clipCount}
            isSelecting={selection !== null}
          />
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
          <TileRow
            items={item.clips}
            renderTile={(clip) => <ClipTile {...getTileProps(session, clip, clip.shots[0])} />}
          />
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

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.md } });
