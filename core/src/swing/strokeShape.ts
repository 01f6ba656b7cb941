import type { SwingEvents } from '../contracts/shot';
import { toRadians } from '../math/angles';
import { getLength } from '../math/vector';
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
  /** Share of the swing rate at impact. */
  maxTwistShare: 0.35,
  minDescent: toRadians(15),
  maxArcBeforeImpact: toRadians(720),
};

/**
 * Tells a miss or a shadow swing from a bat that is twirled, waved or carried. A stroke slows at
 * the top, comes down, and turns about the hands without spinning about the handle.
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
  const arc =
    SAMPLE_INTERVAL_S * swingRates.slice(0, impactIndex).reduce((sum, rate) => sum + rate, 0);
  return (
    sweetSpotSpeeds[topIndex] <= STROKE_LIMITS.maxTopSpeedShare * impactSpeed &&
    peakHandSpeed <= STROKE_LIMITS.maxHandSpeedShare * impactSpeed &&
    twistRate <= STROKE_LIMITS.maxTwistShare * swingRates[impactIndex] &&
    descent >= STROKE_LIMITS.minDescent &&
    arc <= STROKE_LIMITS.maxArcBeforeImpact
  );
}
