import { sumBy } from './sumBy';

export function toRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  'worklet';
  return (radians * 180) / Math.PI;
}

/** Wraps `degrees` into [0, 360). */
export function wrapDegrees(degrees: number): number {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest signed turn from `fromDeg` to `toDeg`, in [-180, 180). */
export function getAngleDifference(fromDeg: number, toDeg: number): number {
  'worklet';
  return wrapDegrees(toDeg - fromDeg + 180) - 180;
}

/** Returns the direction of the sum of the angles' unit vectors, in [-180, 180]. */
export function getCircularMean(anglesDeg: number[]): number {
  const anglesRad = anglesDeg.map(toRadians);
  return toDegrees(Math.atan2(sumBy(anglesRad, Math.sin), sumBy(anglesRad, Math.cos)));
}
