import {
  fromRotationVector,
  interpolateRotation,
  multiplyQuaternions,
  type Quaternion,
} from '../math/quaternion';
import { clamp } from '../math/scalar';
import { findPeakIndex, getRangeMean, refinePeakIndex, sampleSeries } from '../math/series';
import { scaleVector } from '../math/vector';
import { SAMPLE_INTERVAL_S } from './batFrame';
import type { Contact } from './contact';
import type { Readings } from './readings';
import type { Trajectory } from './trajectory';

/** The bat's speed levels off towards impact, so only these shares of its trend are extrapolated. */
const TREND_SHARES = { slope: 0.8, curvature: 0.6 };
/** Only the ball can take more than this share of the speed so quickly. */
const MAX_EXTRAPOLATED_LOSS_SHARE = 0.1;

export interface Impact {
  /** Fractional sample index. */
  index: number;
  /** Of the sweet spot, in m/s. */
  speed: number;
  orientation: Quaternion;
}

export function estimateImpact(
  readings: Readings,
  trajectory: Trajectory,
  contact: Contact | null,
): Impact {
  return contact ? extrapolateToContact(readings, trajectory, contact) : findPeakSpeed(trajectory);
}

function findPeakSpeed({ sweetSpotSpeeds, orientations }: Trajectory): Impact {
  const peakIndex = findPeakIndex(sweetSpotSpeeds);
  const index = refinePeakIndex(sweetSpotSpeeds, peakIndex);
  return {
    index,
    speed: sweetSpotSpeeds[peakIndex],
    orientation: sampleSeries(orientations, index, interpolateRotation),
  };
}

/** The ball slows and twists the bat, so speed and orientation come from the samples before contact. */
function extrapolateToContact(
  { angularVelocities }: Readings,
  { sweetSpotSpeeds, swingRates, orientations }: Trajectory,
  { lastCleanIndex }: Contact,
): Impact {
  const intervalCount = getIntervalsToDrop(swingRates, lastCleanIndex);
  const rotation = scaleVector(
    angularVelocities[lastCleanIndex],
    intervalCount * SAMPLE_INTERVAL_S,
  );
  return {
    index: lastCleanIndex + intervalCount,
    speed: extrapolateSeries(sweetSpotSpeeds, lastCleanIndex, intervalCount),
    orientation: multiplyQuaternions(orientations[lastCleanIndex], fromRotationVector(rotation)),
  };
}

/**
 * Returns the centroid of the drop in swing rate, in intervals after `lastCleanIndex`. The sensor's
 * filter spreads the drop, so the share of it that a sample has yet to show is time before contact.
 */
function getIntervalsToDrop(swingRates: number[], lastCleanIndex: number): number {
  const rateBefore = extrapolateSeries(swingRates, lastCleanIndex, 1);
  const rateAfter = getRateAfterDrop(swingRates, lastCleanIndex);
  const drop = Math.max(rateBefore - rateAfter, Number.EPSILON);
  const [firstShare, secondShare = 0] = swingRates
    .slice(lastCleanIndex + 1, lastCleanIndex + 3)
    .map((rate) => clamp((rate - rateAfter) / drop, 0, 1));
  // Once the drop is complete, `secondShare` is only vibration, so `firstShare` weights it.
  return 0.5 + firstShare + firstShare * secondShare;
}

/** Extrapolates back from two means of three samples each, in which the vibration cancels. */
function getRateAfterDrop(swingRates: number[], lastCleanIndex: number): number {
  const earlyRate = getRangeMean(swingRates, lastCleanIndex + 3, lastCleanIndex + 5);
  const lateRate = getRangeMean(swingRates, lastCleanIndex + 6, lastCleanIndex + 8);
  return earlyRate + (earlyRate - lateRate) / 2;
}

function extrapolateSeries(values: number[], lastIndex: number, intervalCount: number): number {
  const [earlier, previous, last] = values.slice(lastIndex - 2, lastIndex + 1);
  const slope = TREND_SHARES.slope * (last - previous);
  const curvature = TREND_SHARES.curvature * Math.min(0, last - 2 * previous + earlier);
  const change = intervalCount * (slope + (curvature * (intervalCount + 1)) / 2);
  return last + Math.max(change, -MAX_EXTRAPOLATED_LOSS_SHARE * last);
}
