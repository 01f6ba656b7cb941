import { getLength, scaleVector, type Vector } from './vector';

export interface Quaternion {
  w: number;
  x: number;
  y: number;
  z: number;
}

export const IDENTITY_ROTATION: Quaternion = { w: 1, x: 0, y: 0, z: 0 };

/** Returns the rotation that applies `b` first, then `a`. */
export function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  'worklet';
  return {
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
  };
}

export function invertRotation({ w, x, y, z }: Quaternion): Quaternion {
  'worklet';
  return { w, x: -x, y: -y, z: -z };
}

export function rotateVector({ w, x, y, z }: Quaternion, vector: Vector): Vector {
  'worklet';
  const crossX = 2 * (y * vector.z - z * vector.y);
  const crossY = 2 * (z * vector.x - x * vector.z);
  const crossZ = 2 * (x * vector.y - y * vector.x);
  return {
    x: vector.x + w * crossX + y * crossZ - z * crossY,
    y: vector.y + w * crossY + z * crossX - x * crossZ,
    z: vector.z + w * crossZ + x * crossY - y * crossX,
  };
}

/** `rotationVector` is the rotation axis scaled by the angle in radians. */
export function fromRotationVector(rotationVector: Vector): Quaternion {
  'worklet';
  const angleRad = getLength(rotationVector);
  const { x, y, z } = scaleVector(rotationVector, Math.sin(angleRad / 2) / (angleRad || 1));
  return { w: Math.cos(angleRad / 2), x, y, z };
}

/** Inverse of `fromRotationVector`, by the shortest turn. */
export function toRotationVector(rotation: Quaternion): Vector {
  'worklet';
  const halfAngleSine = getLength(rotation);
  const angleRad = 2 * Math.atan2(halfAngleSine, Math.abs(rotation.w));
  return scaleVector(rotation, (rotation.w < 0 ? -angleRad : angleRad) / (halfAngleSine || 1));
}

export function fromAxisAngle(unitAxis: Vector, angleRad: number): Quaternion {
  'worklet';
  return fromRotationVector(scaleVector(unitAxis, angleRad));
}

/** Spherical linear interpolation. */
export function interpolateRotation(
  from: Quaternion,
  to: Quaternion,
  fraction: number,
): Quaternion {
  'worklet';
  const difference = toRotationVector(multiplyQuaternions(invertRotation(from), to));
  return multiplyQuaternions(from, fromRotationVector(scaleVector(difference, fraction)));
}
