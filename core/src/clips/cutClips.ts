const CLIP_LEAD_IN_MS = 2500;
export const CLIP_LEAD_OUT_MS = 1500;
/** From the batter's first movement to the finish, counted from impact. */
const STROKE_RANGE: TimeRange = { startMs: -1200, endMs: 800 };

/** Times on a video's clock. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface Impact {
  /** The time of impact on the video's clock. */
  offsetMs: number;
}

function getClipRange({ offsetMs }: Impact, durationMs: number): TimeRange {
  return {
    startMs: Math.max(0, offsetMs - CLIP_LEAD_IN_MS),
    endMs: Math.min(durationMs, offsetMs + CLIP_LEAD_OUT_MS),
  };
}

/** Returns the clips of one video in order. Shots whose ranges overlap share a clip. */
export function cutClips<Shot extends Impact>(
  shots: Shot[],
  durationMs: number,
): (TimeRange & { shots: Shot[] })[] {
  const clips: (TimeRange & { shots: Shot[] })[] = [];
  for (const shot of [...shots].sort((a, b) => a.offsetMs - b.offsetMs)) {
    const range = getClipRange(shot, durationMs);
    const previousClip = clips.at(-1);
    if (previousClip && range.startMs < previousClip.endMs) {
      previousClip.endMs = range.endMs;
      previousClip.shots.push(shot);
    } else {
      clips.push({ ...range, shots: [shot] });
    }
  }
  return clips;
}

/** Returns the part of the stroke, with impact at 0, that every one of `clips` covers. */
export function getAlignedRange(clips: (TimeRange & Impact)[]): TimeRange {
  return {
    startMs: Math.max(STROKE_RANGE.startMs, ...clips.map((clip) => clip.startMs - clip.offsetMs)),
    endMs: Math.min(STROKE_RANGE.endMs, ...clips.map((clip) => clip.endMs - clip.offsetMs)),
  };
}

/**
 * Returns the time from which `shots[index]` is the shot on screen: its lead-in, or the midpoint
 * between its impact and the previous one where that is later. `shots` must be in order.
 */
export function getShotStartMs(shots: Impact[], index: number): number {
  const { offsetMs } = shots[index];
  const midpointMs = index > 0 ? (shots[index - 1].offsetMs + offsetMs) / 2 : 0;
  return Math.max(offsetMs - CLIP_LEAD_IN_MS, midpointMs);
}

/** Returns the index of the shot on screen at `timeMs`, or 0 before the first. */
export function findShotIndex(shots: Impact[], timeMs: number): number {
  const startedCount = shots.filter((_, index) => getShotStartMs(shots, index) <= timeMs).length;
  return Math.max(0, startedCount - 1);
}
