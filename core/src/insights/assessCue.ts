import type { Shot } from '../contracts/shot';
import { mapParameters, PARAMETER_NAMES, type ParameterName } from '../swing/parameters';
import { compareParameter, matchStrokes, type ParameterChange } from './compareShots';

/** Both limits apply to each side of the message. */
export const MIN_CUE_SHOT_COUNT = 6;
const MAX_CUE_SHOT_COUNT = 30;

export type CueAssessment = { beforeCount: number; afterCount: number } & (
  | { status: 'tooFewShots' | 'differentStrokes' }
  | { status: 'compared'; changes: Record<ParameterName, ParameterChange> }
);

/** Compares every parameter before and after `sentAt`. `shots` must be in the order played. */
export function assessCue(
  shots: Pick<Shot, 'timestamp' | 'params'>[],
  sentAt: number,
): CueAssessment {
  const before = shots
    .filter(({ timestamp }) => timestamp <= sentAt)
    .slice(-MAX_CUE_SHOT_COUNT)
    .map(({ params }) => params);
  const after = shots
    .filter(({ timestamp }) => timestamp > sentAt)
    .slice(0, MAX_CUE_SHOT_COUNT)
    .map(({ params }) => params);
  const counts = { beforeCount: before.length, afterCount: after.length };
  if (Math.min(before.length, after.length) < MIN_CUE_SHOT_COUNT) {
    return { ...counts, status: 'tooFewShots' };
  }

  const matches = matchStrokes({ before, after });
  if (!matches) return { ...counts, status: 'differentStrokes' };
  const changes = mapParameters((name) => compareParameter(matches, name, PARAMETER_NAMES.length));
  return { ...counts, status: 'compared', changes };
}
