import type { SwingEvents } from '../contracts/shot';
import { toRadians } from '../math/angles';
import { addVectors, getDistance, getLength, scaleVector } from '../math/vector';
import { SAMPLE_INTERVAL_MS } from '../sensor/sensorMessage';
import type { ShotParameters } from './parameters';
import type { Readings } from './readings';
import { hasStrokeShape } from './strokeShape';
import type { Trajectory } from './trajectory';
import { STANDARD_GRAVITY } from './units';

const LIMITS = {
  minSpeedKmh: 20,
  maxSpeedKmh: 200,
  minDurationMs: 200,
  maxDurationMs: 3000,
  minRecordingBeforeImpactMs: 200,
  minRecordingAfterImpactMs: 60,
  minTimeToImpactMs: 80,
  maxGravityErrorG: 0.25,
  maxHandDistanceM: 3,
  gyroscopeJumpRate: toRadians(500),
  maxGyroscopeJumpCount: 10,
  /** A bat's inertia keeps its rotation smooth: a sensor shaken by hand reaches 0.03. */
  maxGyroscopeRoughness: 0.05,
};

/** `practiceMovement` is ignored quietly. Every other reason means that the swing could not be read. */
export type RejectionReason =
  | 'practiceMovement'
  | 'noisyGyroscope'
  | 'implausibleGravity'
  | 'implausibleSpeed'
  | 'implausibleHandPath'
  | 'implausibleDownswing'
  | 'incompleteRecording'
  | 'nonFiniteResult';

interface MeasuredSwing {
  readings: Readings;
  trajectory: Trajectory;
  events: SwingEvents;
  params: ShotParameters;
  hasContact: boolean;
}

/** Returns null for a shot that is accepted. */
export function findRejectionReason({
  readings,
  trajectory,
  events,
  params,
  hasContact,
}: MeasuredSwing): RejectionReason | null {
  const gravityErrorG = Math.abs(trajectory.fittedGravity / STANDARD_GRAVITY - 1);
  const timeAfterImpactMs = (readings.forces.length - 1) * SAMPLE_INTERVAL_MS - events.impactMs;

  if (countGyroscopeJumps(readings) > LIMITS.maxGyroscopeJumpCount) return 'noisyGyroscope';
  if (gravityErrorG > LIMITS.maxGravityErrorG) return 'implausibleGravity';
  if (params.maxBatSpeed < LIMITS.minSpeedKmh) return 'practiceMovement';
  if (getGyroscopeRoughness(readings, trajectory) > LIMITS.maxGyroscopeRoughness)
    return 'noisyGyroscope';
  if (events.impactMs < LIMITS.minRecordingBeforeImpactMs) return 'incompleteRecording';
  if (timeAfterImpactMs < LIMITS.minRecordingAfterImpactMs) return 'incompleteRecording';
  if (!Object.values(params).every(Number.isFinite)) return 'nonFiniteResult';
  if (params.maxBatSpeed > LIMITS.maxSpeedKmh) return 'implausibleSpeed';
  if (trajectory.handPositions.some((position) => getLength(position) > LIMITS.maxHandDistanceM)) {
    return 'implausibleHandPath';
  }
  if (params.swingDuration < LIMITS.minDurationMs) return 'practiceMovement';
  if (params.swingDuration > LIMITS.maxDurationMs) return 'practiceMovement';
  if (params.timeToImpact < LIMITS.minTimeToImpactMs) return 'implausibleDownswing';
  if (!hasContact && !hasStrokeShape(readings, trajectory, events)) return 'practiceMovement';
  return null;
}

function countGyroscopeJumps({ angularVelocities }: Readings): number {
  return angularVelocities
    .slice(1)
    .filter(
      (velocity, index) =>
        getDistance(velocity, angularVelocities[index]) > LIMITS.gyroscopeJumpRate,
    ).length;
}

/** Returns the median second difference of the angular velocity, over the peak swing rate. */
function getGyroscopeRoughness(
  { angularVelocities }: Readings,
  { swingRates }: Trajectory,
): number {
  const differences = Float64Array.from(angularVelocities.slice(2), (velocity, index) =>
    getDistance(
      addVectors(velocity, angularVelocities[index]),
      scaleVector(angularVelocities[index + 1], 2),
    ),
  ).sort();
  return differences[Math.floor(differences.length / 2)] / Math.max(...swingRates);
}
