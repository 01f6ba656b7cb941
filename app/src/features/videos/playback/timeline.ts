import type { TimeRange } from '@cricket/core/clips/cutClips';
import { clamp } from '@cricket/core/math/scalar';

export interface Track {
  video: { id: string; fps: number; durationMs: number };
  /** The position in the video at timeline time 0. */
  offsetMs: number;
}

/** A time range through which one or more videos play together. */
export interface Timeline extends TimeRange {
  tracks: Track[];
}

/** Returns the duration of a frame of the track with the highest frame rate. */
export function getFrameDurationMs({ tracks }: Timeline): number {
  return 1000 / Math.max(...tracks.map(({ video }) => video.fps));
}

/**
 * Returns the position in the track's video of the frame nearest `timeMs`. It is the middle of that
 * frame, so that rounding in a player cannot repeat or skip a frame.
 */
export function getFramePositionMs({ video, offsetMs }: Track, timeMs: number): number {
  const frameMs = 1000 / video.fps;
  const frameIndex = Math.round(timeMs / frameMs) + Math.round(offsetMs / frameMs);
  const lastFrameIndex = Math.max(0, Math.floor(video.durationMs / frameMs) - 1);
  return (clamp(frameIndex, 0, lastFrameIndex) + 0.5) * frameMs;
}
