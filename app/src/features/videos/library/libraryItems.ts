import type { SharedVideo } from '@cricket/core/contracts/media';
import type { Session } from '@cricket/core/contracts/session';
import type { Video } from '../../../database/videoTables';
import type { Clip, ClipShot, Footage } from '../clips';
import { splitIntoRows } from './TileRow';

/** A file on this phone, or on the server. */
export type LibraryVideo = Video | SharedVideo;

export function isLocalVideo(video: LibraryVideo): video is Video {
  return 'localPath' in video;
}

export type LibraryView = 'clips' | 'recordings';

export type LibraryItem = { key: string; session: Session } & (
  | { type: 'recordingsHeading'; recordingCount: number }
  | { type: 'recording'; video: LibraryVideo; shots: ClipShot[] }
  | { type: 'clipsHeading'; clipCount: number }
  | { type: 'fastestClip'; clip: Clip<LibraryVideo>; clipShot: ClipShot }
  | { type: 'clipRow'; clips: Clip<LibraryVideo>[] }
);

function toRecordingItems({ session, recordings }: Footage<LibraryVideo>): LibraryItem[] {
  return [
    { type: 'recordingsHeading', key: session.id, session, recordingCount: recordings.length },
    ...recordings.map(({ video, shots }): LibraryItem => ({
      type: 'recording',
      key: video.id,
      session,
      video,
      shots,
    })),
  ];
}

/** Lists each clip once: the one with the fastest shot first, then the others in rows. */
function toClipItems({ session, clips }: Footage<LibraryVideo>): LibraryItem[] {
  const [fastest] = clips
    .flatMap((clip) => clip.shots.map((clipShot) => ({ clip, clipShot })))
    .sort((a, b) => b.clipShot.shot.params.maxBatSpeed - a.clipShot.shot.params.maxBatSpeed);
  const otherClips = clips.filter((clip) => clip !== fastest.clip);
  return [
    { type: 'clipsHeading', key: session.id, session, clipCount: clips.length },
    { type: 'fastestClip', key: `${session.id}-fastest`, session, ...fastest },
    ...splitIntoRows(otherClips).map((rowClips, rowIndex): LibraryItem => ({
      type: 'clipRow',
      key: `${session.id}-${rowIndex}`,
      session,
      clips: rowClips,
    })),
  ];
}

/** A session without clips lists its recordings in both views. */
export function toLibraryItems(
  sessions: Footage<LibraryVideo>[],
  view: LibraryView,
): LibraryItem[] {
  return sessions.flatMap((footage) =>
    view === 'clips' && footage.clips.length > 0 ? toClipItems(footage) : toRecordingItems(footage),
  );
}
