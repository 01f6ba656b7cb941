import { toRadians } from '../math/angles';
import { getDistance, getLength } from '../math/vector';
import { SAMPLE_INTERVAL_MS } from '../sensor/sensorMessage';
import type { BatReadings } from './batFrame';
import type { ShotParameters } from './parameters';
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

/** Returns null for a shot that is accepted. */
export function findRejectionReason(
  readings: BatReadings,
  trajectory: Trajectory,
  params: ShotParameters,
  impactTimeMs: number,
): RejectionReason | null {
  const gravityErrorG = Math.abs(trajectory.fittedGravity / STANDARD_GRAVITY - 1);
  const timeAfterImpactMs = (readings.forces.length - 1) * SAMPLE_INTERVAL_MS - impactTimeMs;

  if (countGyroscopeJumps(readings) > LIMITS.maxGyroscopeJumpCount) return 'noisyGyroscope';
  if (gravityErrorG > LIMITS.maxGravityErrorG) return 'implausibleGravity';
  if (params.maxBatSpeed < LIMITS.minSpeedKmh) return 'practiceMovement';
  if (impactTimeMs < LIMITS.minRecordingBeforeImpactMs) return 'incompleteRecording';
  if (timeAfterImpactMs < LIMITS.minRecordingAfterImpactMs) return 'incompleteRecording';
  if (!Object.values(params).every(Number.isFinite)) return 'nonFiniteResult';
  if (params.maxBatSpeed > LIMITS.maxSpeedKmh) return 'implausibleSpeed';
  if (trajectory.handPositions.some((position) => getLength(position) > LIMITS.maxHandDistanceM)) {
    return 'implausibleHandPath';
  }
  if (params.swingDuration < LIMITS.minDurationMs) return 'practiceMovement';
  if (params.swingDuration > LIMITS.maxDurationMs) return 'practiceMovement';
  if (params.timeToImpact < LIMITS.minTimeToImpactMs) return 'implausibleDownswing';
  return null;
}

function countGyroscopeJumps({ angularVelocities }: BatReadings): number {
  return angularVelocities
    .slice(1)
    .filter(
      (velocity, index) =>
        getDistance(velocity, angularVelocities[index]) > LIMITS.gyroscopeJumpRate,
    ).length;
}
