import { findPeakIndex } from '../math/series';
import {
  addScaledVector,
  addVectors,
  getLength,
  interpolateVector,
  type Vector,
} from '../math/vector';
import type { BatReadings } from './batFrame';

/** The ball is hit while the swing rate is at least this share of its peak; a tap in the stance is not. */
const MIN_RATE_SHARE = 0.75;
/** Second differences that a smooth swing stays under, in m/s² and rad/s. */
const SMOOTH_FORCE_CURVATURE = 12;
const SMOOTH_ROTATION_CURVATURE = 1;
/** The smallest drop in swing rate within one interval, as a share of the peak rate. */
const MIN_DROP_SHARE = 0.05;
const MIN_SHOCK_SCORE = 1.5;
const VIBRATION_SAMPLE_COUNT = 5;

export interface Contact {
  /** The last sample that the ball has not disturbed. */
  lastCleanIndex: number;
  /** Fractional sample index. */
  impactIndex: number;
}

/** Returns null for a swing without a contact shock: a miss or a shadow swing. */
export function detectContact(readings: BatReadings, swingRates: number[]): Contact | null {
  const peakRate = swingRates[findPeakIndex(swingRates)];
  const minRate = MIN_RATE_SHARE * peakRate;
  let dropIndex: number | null = null;
  let largestDrop = MIN_DROP_SHARE * peakRate;
  for (let index = 3; index < swingRates.length - 1; index++) {
    const drop = swingRates[index - 1] - swingRates[index];
    if (drop <= largestDrop || swingRates[index - 2] < minRate) continue;
    const shockScore = Math.max(getShockScore(readings, index - 1), getShockScore(readings, index));
    if (shockScore < MIN_SHOCK_SCORE) continue;
    dropIndex = index;
    largestDrop = drop;
  }
  if (dropIndex === null) return null;
  const impactIndex = getDropCentroid(swingRates, dropIndex);
  return { lastCleanIndex: Math.floor(impactIndex - 0.5), impactIndex };
}

function getShockScore({ forces, angularVelocities }: BatReadings, index: number): number {
  return (
    getSecondDifference(forces, index) / SMOOTH_FORCE_CURVATURE +
    getSecondDifference(angularVelocities, index) / SMOOTH_ROTATION_CURVATURE
  );
}

function getSecondDifference(values: Vector[], index: number): number {
  return getLength(
    addScaledVector(addVectors(values[index - 1], values[index + 1]), values[index], -2),
  );
}

/** The sensor's filter spreads the drop over the intervals on either side of `dropIndex`. */
function getDropCentroid(swingRates: number[], dropIndex: number): number {
  let totalDrop = 0;
  let moment = 0;
  for (let index = dropIndex - 1; index <= dropIndex + 1; index++) {
    const drop = Math.max(0, swingRates[index - 1] - swingRates[index]);
    totalDrop += drop;
    moment += drop * (index - 0.5);
  }
  return moment / totalDrop;
}

/** Replaces the forces that the bat's vibration corrupts with a straight line. */
export function removeVibration(
  forces: Vector[],
  { lastCleanIndex, impactIndex }: Contact,
): Vector[] {
  const endIndex = Math.min(Math.ceil(impactIndex) + VIBRATION_SAMPLE_COUNT, forces.length - 1);
  return forces.map((force, index) => {
    if (index <= lastCleanIndex || index >= endIndex) return force;
    const fraction = (index - lastCleanIndex) / (endIndex - lastCleanIndex);
    return interpolateVector(forces[lastCleanIndex], forces[endIndex], fraction);
  });
}
