import type { Calibration } from '../contracts/session';
import type { BattingHand } from '../contracts/user';
import { toRadians } from '../math/angles';
import { fromAxisAngle, rotateVector } from '../math/quaternion';
import { Z_AXIS, type Vector } from '../math/vector';
import { SAMPLE_INTERVAL_MS } from '../sensor/sensorMessage';
import type { Readings } from './readings';

export const SAMPLE_INTERVAL_S = SAMPLE_INTERVAL_MS / 1000;

/** In the bat frame, +z runs from toe to handle and +x points out of the face. */
export const TOE_DIRECTION: Vector = { x: 0, y: 0, z: -1 };

/** A short-handle bat whose sensor is aligned with the face. */
export const DEFAULT_CALIBRATION: Calibration = {
  sweetSpotDistanceM: 0.68,
  mountAngleDeg: 0,
  stanceAngleDeg: 0,
};

export interface BatSetup {
  battingHand: BattingHand;
  calibration: Calibration;
}

/** Rotates readings from the sensor's axes into the bat frame, and mirrors those of a left-hander. */
export function toBatFrame(readings: Readings, { battingHand, calibration }: BatSetup): Readings {
  const mount = fromAxisAngle(Z_AXIS, toRadians(calibration.mountAngleDeg));
  const rotated = {
    forces: readings.forces.map((force) => rotateVector(mount, force)),
    angularVelocities: readings.angularVelocities.map((velocity) => rotateVector(mount, velocity)),
  };
  return battingHand === 'left' ? mirrorReadings(rotated) : rotated;
}

export function mirrorReadings({ forces, angularVelocities }: Readings): Readings {
  return {
    forces: forces.map(({ x, y, z }) => ({ x, y: -y, z })),
    angularVelocities: angularVelocities.map(({ x, y, z }) => ({ x: -x, y, z: -z })),
  };
}
