// The functions are worklets because the 3D scene calls them on the UI thread.
// A worklet is not hoisted: declare each function before its callers.

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const ZERO_VECTOR: Vector = { x: 0, y: 0, z: 0 };
export const X_AXIS: Vector = { x: 1, y: 0, z: 0 };
export const Y_AXIS: Vector = { x: 0, y: 1, z: 0 };
export const Z_AXIS: Vector = { x: 0, y: 0, z: 1 };

export function addVectors(a: Vector, b: Vector): Vector {
  'worklet';
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  'worklet';
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector(vector: Vector, factor: number): Vector {
  'worklet';
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

/** Returns `a + factor × b`. */
export function addScaledVector(a: Vector, b: Vector, factor: number): Vector {
  'worklet';
  return { x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor };
}

export function getDotProduct(a: Vector, b: Vector): number {
  'worklet';
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getCrossProduct(a: Vector, b: Vector): Vector {
  'worklet';
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function getLength({ x, y, z }: Vector): number {
  'worklet';
  return Math.sqrt(x * x + y * y + z * z);
}

export function getDistance(a: Vector, b: Vector): number {
  'worklet';
  return getLength(subtractVectors(a, b));
}

/** Returns a zero `vector` unchanged. */
export function normalizeVector(vector: Vector): Vector {
  'worklet';
  return scaleVector(vector, 1 / (getLength(vector) || 1));
}

export function interpolateVector(from: Vector, to: Vector, fraction: number): Vector {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    z: from.z + (to.z - from.z) * fraction,
  };
}

/** Returns the angle between `a` and `b` in radians. */
export function getAngleBetween(a: Vector, b: Vector): number {
  'worklet';
  return Math.atan2(getLength(getCrossProduct(a, b)), getDotProduct(a, b));
}
