import { toRadians } from '../math/angles';
import {
  fromAxisAngle,
  fromRotationVector,
  IDENTITY_ROTATION,
  multiplyQuaternions,
  rotateVector,
  type Quaternion,
} from '../math/quaternion';
import {
  addScaledVector,
  getAngleBetween,
  getCrossProduct,
  getLength,
  normalizeVector,
  Y_AXIS,
  Z_AXIS,
  type Vector,
} from '../math/vector';
import { SAMPLE_INTERVAL_S } from './batFrame';

/** Returns the orientation at each sample relative to the first one. */
export function integrateOrientations(angularVelocities: Vector[]): Quaternion[] {
  const orientations = [IDENTITY_ROTATION];
  for (let index = 1; index < angularVelocities.length; index++) {
    const previous = angularVelocities[index - 1];
    const current = angularVelocities[index];
    const meanRotation = integrateInterval(
      angularVelocities[Math.max(0, index - 2)],
      previous,
      current,
    );
    // Coning correction: the rotation axis itself turns between two samples.
    const rotation = addScaledVector(
      meanRotation,
      getCrossProduct(previous, current),
      SAMPLE_INTERVAL_S ** 2 / 12,
    );
    orientations.push(multiplyQuaternions(orientations[index - 1], fromRotationVector(rotation)));
  }
  return orientations;
}

/**
 * Integrates the parabola through three samples from `previous` to `current`. It reads no later
 * sample, so contact cannot disturb an orientation before it.
 */
function integrateInterval(earlier: Vector, previous: Vector, current: Vector): Vector {
  const factor = SAMPLE_INTERVAL_S / 12;
  return {
    x: factor * (5 * current.x + 8 * previous.x - earlier.x),
    y: factor * (5 * current.y + 8 * previous.y - earlier.y),
    z: factor * (5 * current.z + 8 * previous.z - earlier.z),
  };
}

/** Returns the pitch-frame orientation of the first sample. `up` is in that sample's bat frame. */
export function getInitialOrientation(up: Vector, stanceAngleDeg: number): Quaternion {
  const normal = getCrossProduct(up, Z_AXIS);
  const tiltAxis = getLength(normal) > 0 ? normalizeVector(normal) : Y_AXIS;
  const tilt = fromAxisAngle(tiltAxis, getAngleBetween(up, Z_AXIS));
  const widthAxis = rotateVector(tilt, Y_AXIS);
  const headingRad = Math.atan2(widthAxis.x, widthAxis.y) - toRadians(stanceAngleDeg);
  return multiplyQuaternions(fromAxisAngle(Z_AXIS, headingRad), tilt);
}
