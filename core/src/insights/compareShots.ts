import { mean, sum } from 'jstat';
import type { ParameterName, ShotParameters } from '../swing/parameters';
import { estimateSlope, isSignificant } from './significance';
import { getStrokeType } from './strokeType';

/** Below this share of the expected weight, two groups are different drills and are not compared. */
const MIN_MATCHED_WEIGHT_SHARE = 0.75;
/** In stored units. Screens round to whole numbers, so a smaller change is never claimed. */
export const MIN_CLAIMED_CHANGE = 1;

/** Shots on both sides of a point in time. */
interface ShotSplit {
  before: ShotParameters[];
  after: ShotParameters[];
}

/** Both averages are taken over the same mix of strokes. */
export interface ParameterChange {
  averageBefore: number;
  averageAfter: number;
  isReal: boolean;
}

/** Returns the inverse variance of a difference of means, for shots of unit variance. */
function getWeight({ before, after }: ShotSplit): number {
  return (before.length * after.length) / (before.length + after.length);
}

/** Returns the mean total weight of the stroke types when the shots are dealt to the sides at random. */
function getExpectedMatchedWeight(split: ShotSplit, strokeTypeCount: number): number {
  const shotCount = split.before.length + split.after.length;
  return (getWeight(split) * (shotCount - strokeTypeCount)) / (shotCount - 1);
}

/**
 * Returns one split for each stroke type played on both sides, or null when the sides have too
 * little in common. Neither side may be empty.
 */
export function matchStrokes(split: ShotSplit): ShotSplit[] | null {
  const splitsByType: Record<string, ShotSplit> = {};
  for (const side of ['before', 'after'] as const) {
    for (const params of split[side]) {
      const strokeType = getStrokeType(params);
      splitsByType[strokeType] ??= { before: [], after: [] };
      splitsByType[strokeType][side].push(params);
    }
  }
  const matches = Object.values(splitsByType).filter((match) => getWeight(match) > 0);
  const expectedWeight = getExpectedMatchedWeight(split, Object.keys(splitsByType).length);
  return sum(matches.map(getWeight)) > MIN_MATCHED_WEIGHT_SHARE * expectedWeight ? matches : null;
}

/** Tests `name` in the result of `matchStrokes`, as one of `claimCount` simultaneous claims. */
export function compareParameter(
  matches: ShotSplit[],
  name: ParameterName,
  claimCount: number,
): ParameterChange {
  const {
    value: change,
    pValue,
    residualDeviation,
  } = estimateSlope(
    matches.map(({ before, after }) => [
      ...before.map((params) => ({ x: 0, y: params[name] })),
      ...after.map((params) => ({ x: 1, y: params[name] })),
    ]),
  );
  const weightedAverages = matches.map(
    (match) => getWeight(match) * mean(match.before.map((params) => params[name])),
  );
  const averageBefore = sum(weightedAverages) / sum(matches.map(getWeight));
  const exceedsVariation = Math.abs(change) >= Math.max(residualDeviation, MIN_CLAIMED_CHANGE);
  return {
    averageBefore,
    averageAfter: averageBefore + change,
    isReal: exceedsVariation && isSignificant(pValue, claimCount),
  };
}
