import type { Session } from '@cricket/core/contracts/session';
import type { Video } from '../../../database/videoTables';
import type { Clip, ClipShot } from '../clips';
import type { SessionVideos } from './observeVideoLibrary';
import { splitIntoRows } from './TileRow';

export type ClipListItem = { key: string; session: Session } & (
  | { type: 'heading'; clipCount: number }
  | { type: 'noShots'; video: Video }
  | { type: 'fastest'; clip: Clip<Video>; clipShot: ClipShot }
  | { type: 'tiles'; clips: Clip<Video>[] }
);

/** Lists each clip once: the one with the fastest shot first, then the others in rows. */
export function toClipListItems({ session, recordings, clips }: SessionVideos): ClipListItem[] {
  const heading: ClipListItem = {
    type: 'heading',
    key: session.id,
    session,
    clipCount: clips.length,
  };
  if (clips.length === 0) {
    return [
      heading,
      ...recordings.map(({ video }): ClipListItem => ({
        type: 'noShots',
        key: video.id,
        session,
        video,
      })),
    ];
  }

  const [fastest] = clips
    .flatMap((clip) => clip.shots.map((clipShot) => ({ clip, clipShot })))
    .sort((a, b) => b.clipShot.shot.params.maxBatSpeed - a.clipShot.shot.params.maxBatSpeed);
  const otherClips = clips.filter((clip) => clip !== fastest.clip);
  const rows = splitIntoRows(otherClips).map((rowClips, rowIndex): ClipListItem => ({
    type: 'tiles',
    key: `${session.id}-${rowIndex}`,
    session,
    clips: rowClips,
  }));
  return [heading, { type: 'fastest', key: `${session.id}-fastest`, session, ...fastest }, ...rows];
}
