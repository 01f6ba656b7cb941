// The scene uses the pitch frame of a right-hander, in metres: +x towards the bowler, +y leg side,
// +z up, with the origin at the foot of middle stump. Yaw runs from +x towards +y.
import { toDegrees, toRadians } from '@cricket/core/math/angles';
import { clamp } from '@cricket/core/math/scalar';
import {
  addScaledVector,
  getCrossProduct,
  getDotProduct,
  getLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from '@cricket/core/math/vector';

/** An origin and three right-handed unit axes. */
export interface Frame {
  origin: Vector;
  x: Vector;
  y: Vector;
  z: Vector;
}

export function createVector(x: number, y: number, z: number): Vector {
  'worklet';
  return { x, y, z };
}

export function createPolarVector(yawDeg: number, radius = 1, z = 0): Vector {
  'worklet';
  const yawRad = toRadians(yawDeg);
  return { x: radius * Math.cos(yawRad), y: radius * Math.sin(yawRad), z };
}

export function getYawDeg({ x, y }: Vector): number {
  return toDegrees(Math.atan2(y, x));
}

export function getDirection(from: Vector, to: Vector): Vector {
  'worklet';
  return normalizeVector(subtractVectors(to, from));
}

/** Returns `count` evenly spaced values, including `first` and `last`. */
export function createRange(first: number, last: number, count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => first + ((last - first) * index) / (count - 1),
  );
}

/** Eases from 0 at `start` to 1 at `end`. `start` may be greater than `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  'worklet';
  const fraction = clamp((value - start) / (end - start || Number.EPSILON), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns the frame with unit axis `z` whose x axis is closest to `xHint`. */
export function createFrame(origin: Vector, z: Vector, xHint: Vector): Frame {
  'worklet';
  const x = normalizeVector(addScaledVector(xHint, z, -getDotProduct(xHint, z)));
  return { origin, x, y: getCrossProduct(z, x), z };
}

export function toWorld({ origin, x, y, z }: Frame, local: Vector): Vector {
  'worklet';
  return {
    x: origin.x + x.x * local.x + y.x * local.y + z.x * local.z,
    y: origin.y + x.y * local.x + y.y * local.y + z.y * local.z,
    z: origin.z + x.z * local.x + y.z * local.y + z.z * local.z,
  };
}

/** Returns the point at `distance` along the z axis of `frame`. */
export function getAxisPoint(frame: Frame, distance: number): Vector {
  'worklet';
  return addScaledVector(frame.origin, frame.z, distance);
}

export function translateFrame({ origin, x, y, z }: Frame, offset: Vector): Frame {
  'worklet';
  return { origin: addScaledVector(origin, offset, 1), x, y, z };
}

/** Returns the point of the segment from `start` to `end` that is closest to `point`. */
export function findClosestPoint(start: Vector, end: Vector, point: Vector): Vector {
  const axis = subtractVectors(end, start);
  const fraction = getDotProduct(subtractVectors(point, start), axis) / getDotProduct(axis, axis);
  return addScaledVector(start, axis, clamp(fraction || 0, 0, 1));
}

/** Returns the translation that puts `point` from `minDistance` to `maxDistance` away from `anchor`. */
export function getCorrection(
  point: Vector,
  anchor: Vector,
  minDistance: number,
  maxDistance: number,
): Vector {
  'worklet';
  const offset = subtractVectors(point, anchor);
  const distance = getLength(offset);
  return scaleVector(offset, clamp(distance, minDistance, maxDistance) / (distance || 1) - 1);
}
