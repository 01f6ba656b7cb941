import { cutClips, type Impact, type TimeRange } from '@cricket/core/clips/cutClips';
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

/** Returns all of `video` as one clip. `sessionShots` must be in the order played. */
export function getFullClip<Video extends VideoIdentity>(
  video: Video,
  sessionShots: Shot[],
): Clip<Video> {
  const shots = sessionShots.flatMap((shot, index) =>
    shot.videoId === video.id && shot.videoOffsetMs !== null
      ? [{ shot, shotNumber: index + 1, offsetMs: shot.videoOffsetMs }]
      : [],
  );
  return { video, shots, startMs: 0, endMs: video.durationMs };
}

export function getAutoCutClips<Video>({ video, shots, endMs }: Clip<Video>): Clip<Video>[] {
  return cutClips(shots, endMs).map((clip) => ({ ...clip, video }));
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
