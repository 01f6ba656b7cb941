import { toRadians } from '../math/angles';
import { scaleVector, type Vector } from '../math/vector';
import type { SensorSample } from '../sensor/sensorMessage';
import { STANDARD_GRAVITY } from './units';

/** The sensor's units, 1 mg and 0.1 °/s, in m/s² and rad/s. */
export const ACCELEROMETER_UNIT = STANDARD_GRAVITY / 1000;
export const GYROSCOPE_UNIT = toRadians(0.1);

/** One entry per sample. */
export interface Readings {
  /** Specific force in m/s². */
  forces: Vector[];
  /** In rad/s. */
  angularVelocities: Vector[];
}

export function toReadings(samples: SensorSample[]): Readings {
  return {
    forces: samples.map(({ accelerometer }) => scaleVector(accelerometer, ACCELEROMETER_UNIT)),
    angularVelocities: samples.map(({ gyroscope }) => scaleVector(gyroscope, GYROSCOPE_UNIT)),
  };
}

/** Returns the angular speed of the toe, which leaves out twist about the handle. */
export function getSwingRate({ x, y }: Vector): number {
  return Math.sqrt(x * x + y * y);
}
