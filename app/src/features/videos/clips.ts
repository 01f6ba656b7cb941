import { cutClips, type Impact, type TimeRange } from '@cricket/core/clips/cutClips';
import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';

interface VideoIdentity {
  id: string;
  durationMs: number;
}

export interface ClipShot extends Impact {
  shot: Shot;
  shotNumber: number;
}

/** A time range of a video, with the shots whose impact lies in it. */
export interface Clip<Video> extends TimeRange {
  video: Video;
  shots: ClipShot[];
}

export interface Footage<Video> {
  session: Session;
  /** Each video in full, oldest first. */
  recordings: Clip<Video>[];
  /** In the order played. */
  clips: Clip<Video>[];
}

function getFullClip<Video extends VideoIdentity>(video: Video, sessionShots: Shot[]): Clip<Video> {
  const shots = sessionShots.flatMap((shot, index) =>
    shot.videoId === video.id && shot.videoOffsetMs !== null
      ? [{ shot, shotNumber: index + 1, offsetMs: shot.videoOffsetMs }]
      : [],
  );
  return { video, shots, startMs: 0, endMs: video.durationMs };
}

/** `shots` must be all of the session's in the order played, and `videos` oldest first. */
export function createFootage<Video extends VideoIdentity>(
  session: Session,
  shots: Shot[],
  videos: Video[],
): Footage<Video> {
  const recordings = videos.map((video) => getFullClip(video, shots));
  const clips = recordings.flatMap(({ video, shots: videoShots }) =>
    cutClips(videoShots, video.durationMs).map((clip) => ({ ...clip, video })),
  );
  return { session, recordings, clips };
}

export interface ShotLocation {
  clipIndex: number;
  shotIndex: number;
}

export function locateShot(clips: Clip<unknown>[], shotId: string): ShotLocation | null {
  for (const [clipIndex, { shots }] of clips.entries()) {
    const shotIndex = shots.findIndex(({ shot }) => shot.id === shotId);
    if (shotIndex >= 0) return { clipIndex, shotIndex };
  }
  return null;
}
