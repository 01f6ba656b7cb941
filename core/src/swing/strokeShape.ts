import type { SwingEvents } from '../contracts/shot';
import { toRadians } from '../math/angles';
import { getRangeMean } from '../math/series';
import { sumBy } from '../math/sumBy';
import { getDistance, getLength, type Vector } from '../math/vector';
import { SAMPLE_INTERVAL_MS } from '../sensor/sensorMessage';
import { SAMPLE_INTERVAL_S } from './batFrame';
import { getBatAngle } from './events';
import type { Readings } from './readings';
import type { Trajectory } from './trajectory';

/** Each is about twice as generous as the most extreme simulated stroke needs. */
const STROKE_LIMITS = {
  /** Shares of the sweet spot's speed at impact. */
  maxTopSpeedShare: 0.35,
  maxHandSpeedShare: 0.65,
  /** The hands' mean acceleration up to the top, in impact speeds per second. */
  maxBackliftAcceleration: 1.6,
  /** Share of the swing rate at impact. */
  maxTwistShare: 0.35,
  minDescent: toRadians(15),
  maxArcBeforeImpact: toRadians(720),
};

/**
 * Tells a miss or a shadow swing from a bat that is twirled, shaken or carried. A stroke rises
 * gently, slows at the top, comes down, and turns about the hands without spinning about the handle.
 */
export function hasStrokeShape(
  { angularVelocities }: Readings,
  { sweetSpotSpeeds, handVelocities, swingRates, toeDirections }: Trajectory,
  { topMs, impactMs }: SwingEvents,
): boolean {
  const topIndex = Math.round(topMs / SAMPLE_INTERVAL_MS);
  const impactIndex = Math.round(impactMs / SAMPLE_INTERVAL_MS);
  const impactSpeed = sweetSpotSpeeds[impactIndex];
  const peakHandSpeed = Math.max(...handVelocities.map(getLength));
  const twistRate = Math.abs(angularVelocities[impactIndex].z);
  const descent = getBatAngle(toeDirections[topIndex]) - getBatAngle(toeDirections[impactIndex]);
  const arc = sumBy(swingRates.slice(0, impactIndex), (rate) => rate * SAMPLE_INTERVAL_S);
  const backliftAcceleration = getRangeMean(getAccelerations(handVelocities), 0, topIndex);
  return (
    backliftAcceleration <= STROKE_LIMITS.maxBackliftAcceleration * impactSpeed &&
    sweetSpotSpeeds[topIndex] <= STROKE_LIMITS.maxTopSpeedShare * impactSpeed &&
    peakHandSpeed <= STROKE_LIMITS.maxHandSpeedShare * impactSpeed &&
    twistRate <= STROKE_LIMITS.maxTwistShare * swingRates[impactIndex] &&
    descent >= STROKE_LIMITS.minDescent &&
    arc <= STROKE_LIMITS.maxArcBeforeImpact
  );
}

/** Returns the magnitude of the acceleration in each interval between `velocities`. */
function getAccelerations(velocities: Vector[]): number[] {
  return velocities
    .slice(1)
    .map((velocity, index) => getDistance(velocity, velocities[index]) / SAMPLE_INTERVAL_S);
}
