import type { Session } from '@cricket/core/contracts/session';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { formatCount } from '../../../ui/format';
import { List } from '../../../ui/List';
import { Column } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import { OtherPhoneVideosRow } from '../../sharing/OtherPhoneVideosRow';
import { SharedRecordingRow } from '../../sharing/viewing/SharedRecordingRow';
import type { Clip, ClipShot, Footage } from '../clips';
import type { ShotReference } from '../videoRoutes';
import { ClipsHeading } from './ClipsHeading';
import type { ClipTileProps } from './ClipTarget';
import { ClipTile } from './ClipTile';
import { FastestClipTile } from './FastestClipTile';
import {
  isLocalVideo,
  toLibraryItems,
  type LibraryItem,
  type LibraryVideo,
  type LibraryView,
} from './libraryItems';
import { RecordingRow } from './RecordingRow';
import { SessionHeading } from './SessionHeading';
import { StorageUsage } from './StorageUsage';
import { TileRow } from './TileRow';

export interface LibrarySource {
  /** Newest first. */
  sessions: Footage<LibraryVideo>[];
  /** Set when the sessions and their videos come from the server. */
  playerId?: string;
  /** Undefined on the last page. */
  onLoadNextPage: (() => void) | undefined;
}

interface LibraryListProps extends LibrarySource {
  view: LibraryView;
  /** Null outside selection mode. */
  selection: ShotReference[] | null;
  onPressClip: (shot: ShotReference) => void;
}

export function LibraryList(props: LibraryListProps): ReactNode {
  const { sessions, playerId, view, selection, onPressClip, onLoadNextPage } = props;
  const items = useMemo(() => toLibraryItems(sessions, view), [sessions, view]);
  const isLocalRecordingsView = view === 'recordings' && !playerId;

  function getTileProps(
    session: Session,
    clip: Clip<LibraryVideo>,
    clipShot: ClipShot,
  ): ClipTileProps {
    const shotId = clipShot.shot.id;
    return {
      session,
      clip,
      clipShot,
      selectionIndex: selection && selection.findIndex((selected) => selected.shotId === shotId),
      onPress: () => onPressClip({ playerId, sessionId: session.id, shotId }),
    };
  }

  function renderItem({ item }: { item: LibraryItem }): ReactElement {
    const { session } = item;
    switch (item.type) {
      case 'recordingsHeading':
        return (
          <SessionHeading
            session={session}
            detail={formatCount(item.recordingCount, 'recording')}
          />
        );
      case 'recording':
        return isLocalVideo(item.video) ? (
          <RecordingRow video={item.video} shots={item.shots} />
        ) : (
          <SharedRecordingRow playerId={session.playerId} video={item.video} shots={item.shots} />
        );
      case 'clipsHeading':
        return (
          <ClipsHeading
            session={session}
            playerId={playerId}
            clipCount={item.clipCount}
            isSelecting={selection !== null}
          />
        );
      case 'fastestClip':
        return (
          <Column style={{ paddingBottom: SPACING.md }}>
            <FastestClipTile {...getTileProps(session, item.clip, item.clipShot)} />
          </Column>
        );
      case 'clipRow':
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
      // Resets the scroll offset.
      key={view}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={isLocalRecordingsView ? StorageUsage : null}
      ListFooterComponent={isLocalRecordingsView ? OtherPhoneVideosRow : null}
      onEndReached={onLoadNextPage}
    />
  );
}
