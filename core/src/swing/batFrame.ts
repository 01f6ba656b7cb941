import type { Calibration } from '../contracts/session';
import type { BattingHand } from '../contracts/user';
import { toRadians } from '../math/angles';
import { fromAxisAngle, rotateVector } from '../math/quaternion';
import { scaleVector, Z_AXIS, type Vector } from '../math/vector';
import { SAMPLE_INTERVAL_MS, type SensorSample } from '../sensor/sensorMessage';
import { STANDARD_GRAVITY } from './units';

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

/** One entry per sample, in the bat frame of a right-hander. */
export interface BatReadings {
  /** Specific force in m/s². */
  forces: Vector[];
  /** In rad/s. */
  angularVelocities: Vector[];
}

export function toBatReadings(
  samples: SensorSample[],
  { battingHand, calibration }: BatSetup,
): BatReadings {
  const mount = fromAxisAngle(Z_AXIS, toRadians(calibration.mountAngleDeg));
  const mirrorSign = battingHand === 'left' ? -1 : 1;
  return {
    forces: samples.map(({ accelerometer }) => {
      const { x, y, z } = rotateVector(mount, accelerometer);
      return scaleVector({ x, y: mirrorSign * y, z }, STANDARD_GRAVITY / 1000);
    }),
    angularVelocities: samples.map(({ gyroscope }) => {
      const { x, y, z } = rotateVector(mount, gyroscope);
      return scaleVector({ x: mirrorSign * x, y, z: mirrorSign * z }, toRadians(0.1));
    }),
  };
}

/** Returns the angular speed of the toe in rad/s, which leaves out twist about the handle. */
export function getSwingRate({ x, y }: Vector): number {
  return Math.sqrt(x * x + y * y);
}
