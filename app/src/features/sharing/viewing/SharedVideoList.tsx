import type { SharedVideo } from '@cricket/core/contracts/media';
import type { Session } from '@cricket/core/contracts/session';
import type { ReactElement, ReactNode } from 'react';
import { List } from '../../../ui/List';
import { Column } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import { useUser } from '../../profile/useUser';
import type { Clip } from '../../videos/clips';
import { ClipsHeading } from '../../videos/library/ClipsHeading';
import { splitIntoRows, TileRow } from '../../videos/library/TileRow';
import { getSelectionIndex } from '../../videos/library/useClipSelection';
import type { ShotReference } from '../../videos/videoRoutes';
import { ServerCopyCard } from '../ServerCopyCard';
import { SharedClipTile } from './SharedClipTile';
import { SharedRecordingRow } from './SharedRecordingRow';
import type { SharedFootage } from './useSharedLibrary';

type ListItem = { key: string; session: Session } & (
  | { type: 'heading'; clipCount: number }
  | { type: 'recording'; recording: Clip<SharedVideo> }
  | { type: 'tiles'; clips: Clip<SharedVideo>[] }
);

function toListItems({ session, recordings, clips }: SharedFootage): ListItem[] {
  const items: ListItem[] = [
    { type: 'heading', key: session.id, session, clipCount: clips.length },
  ];
  for (const recording of recordings)
    items.push({ type: 'recording', key: recording.video.id, session, recording });
  for (const row of splitIntoRows(clips))
    items.push({ type: 'tiles', key: row[0].shots[0].shot.id, session, clips: row });
  return items;
}

interface SharedVideoListProps {
  library: SharedFootage[];
  /** Null outside selection mode. */
  selection: ShotReference[] | null;
  onPressClip: (shot: ShotReference) => void;
  onLoadNextPage: (() => void) | undefined;
}

export function SharedVideoList(props: SharedVideoListProps): ReactNode {
  const { library, selection, onPressClip, onLoadNextPage } = props;
  const { id: userId } = useUser();

  function renderTile(session: Session, clip: Clip<SharedVideo>): ReactNode {
    const [clipShot] = clip.shots;
    const shotId = clipShot.shot.id;
    return (
      <SharedClipTile
        session={session}
        clip={clip}
        clipShot={clipShot}
        selectionIndex={getSelectionIndex(selection, shotId)}
        onPress={() => onPressClip({ playerId: session.playerId, sessionId: session.id, shotId })}
      />
    );
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    const { session } = item;
    switch (item.type) {
      case 'heading':
        return (
          <ClipsHeading
            session={session}
            playerId={session.playerId}
            clipCount={item.clipCount}
            isSelecting={selection !== null}
          />
        );
      case 'recording':
        return (
          <>
            <SharedRecordingRow session={session} recording={item.recording} />
            {session.playerId === userId && (
              <Column style={{ paddingBottom: SPACING.md }}>
                <ServerCopyCard playerId={userId} videoId={item.recording.video.id} />
              </Column>
            )}
          </>
        );
      case 'tiles':
        return <TileRow items={item.clips} renderTile={(clip) => renderTile(session, clip)} />;
    }
  }

  return (
    <List
      data={library.flatMap(toListItems)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      onEndReached={onLoadNextPage}
    />
  );
}
