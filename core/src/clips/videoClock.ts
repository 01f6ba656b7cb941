import type { Shot } from '../contracts/shot';

export interface VideoTiming {
  /** Epoch time of the first frame. */
  startedAt: number;
  durationMs: number;
}

/**
 * Refines `timing` with one reading of the recorder's duration. A reading lags the lens and never
 * leads it, so the smallest `sampledAt − recordedMs` is the best estimate of the first frame's time.
 */
export function addDurationSample(
  timing: VideoTiming,
  recordedMs: number,
  sampledAt: number,
): VideoTiming {
  // A recorder reports 0 or NaN before its first frame and after its last.
  if (!(recordedMs > 0)) return timing;
  return {
    startedAt: Math.min(
      timing.durationMs > 0 ? timing.startedAt : Infinity,
      Math.round(sampledAt - recordedMs),
    ),
    durationMs: Math.max(timing.durationMs, Math.round(recordedMs)),
  };
}

export type ShotVideoLink = Pick<Shot, 'id' | 'videoId' | 'videoOffsetMs'>;

/** Returns a link for each of `shots` whose impact lies within a video of its session. */
export function linkShotsToVideos(
  shots: Pick<Shot, 'id' | 'sessionId' | 'timestamp'>[],
  videos: (VideoTiming & { id: string; sessionId: string })[],
): ShotVideoLink[] {
  return shots.flatMap(({ id, sessionId, timestamp }) => {
    const video = videos.find(
      (candidate) =>
        candidate.sessionId === sessionId &&
        timestamp >= candidate.startedAt &&
        timestamp <= candidate.startedAt + candidate.durationMs,
    );
    return video ? [{ id, videoId: video.id, videoOffsetMs: timestamp - video.startedAt }] : [];
  });
}
