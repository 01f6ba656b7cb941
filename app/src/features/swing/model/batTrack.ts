import type { ShotMotion } from '@cricket/core/contracts/shot';
import { rotateVector } from '@cricket/core/math/quaternion';
import { clamp } from '@cricket/core/math/scalar';
import { sampleSeries } from '@cricket/core/math/series';
import {
  addScaledVector,
  interpolateVector,
  normalizeVector,
  X_AXIS,
  Z_AXIS,
  type Vector,
} from '@cricket/core/math/vector';
import { createFrame, createVector, getAxisPoint, smoothStep, type Frame } from './geometry';

/** Distances from the top of the handle of a full-size bat. */
export const BAT = { length: 0.85, sweetSpot: 0.68, grips: [0.06, 0.17] };
export const POPPING_CREASE_X = 1.22;

const TOE_CLEARANCE = 0.04;
const STANCE = { creaseOffset: 0.2, groundedHeight: 0.83, raisedHeight: 1 };
/** The bat counts as held up once the vertical component of its axis falls through this range. */
const RAISED_BAT = { fromAxisZ: 0.85, toAxisZ: 0.6 };
/** Drift is estimated only where at least `minWeight` of it has built up. */
const DRIFT = { minWeight: 0.7, maxTimeShare: 1.1 };

export type SwingMotion = Pick<ShotMotion, 'path' | 'events'>;

/** Evenly spaced values. Every time in the scene is counted from impact. */
export interface Track<Value> {
  firstMs: number;
  intervalMs: number;
  values: Value[];
}

export interface BatSample {
  handle: Vector;
  /** Unit vector from toe to handle. */
  axis: Vector;
  face: Vector;
}

export function sampleTrack<Value>(
  { firstMs, intervalMs, values }: Track<Value>,
  timeMs: number,
  interpolate: (from: Value, to: Value, fraction: number) => Value,
): Value {
  'worklet';
  return sampleSeries(values, (timeMs - firstMs) / intervalMs, interpolate);
}

function interpolateBatSample(from: BatSample, to: BatSample, fraction: number): BatSample {
  'worklet';
  return {
    handle: interpolateVector(from.handle, to.handle, fraction),
    axis: interpolateVector(from.axis, to.axis, fraction),
    face: interpolateVector(from.face, to.face, fraction),
  };
}

/** Returns the bat frame, whose origin is the top of the handle. */
export function getBatFrame(track: Track<BatSample>, timeMs: number): Frame {
  'worklet';
  const { handle, axis, face } = sampleTrack(track, timeMs, interpolateBatSample);
  return createFrame(handle, normalizeVector(axis), face);
}

export function getToe(bat: Frame): Vector {
  'worklet';
  return getAxisPoint(bat, -BAT.length);
}

export function getSweetSpot(bat: Frame): Vector {
  'worklet';
  return getAxisPoint(bat, -BAT.sweetSpot);
}

/** `handIndex` is 0 for the top hand and 1 for the bottom hand. */
export function getGrip(bat: Frame, handIndex: number): Vector {
  'worklet';
  return getAxisPoint(bat, -BAT.grips[handIndex]);
}

export function getGroundPenetration(handle: Vector, axis: Vector): number {
  'worklet';
  return Math.max(0, TOE_CLEARANCE - (handle.z - BAT.length * axis.z));
}

/** Ground penetration is vertical drift. One ramped offset removes it and preserves the arc. */
function removeVerticalDrift(samples: BatSample[], impactIndex: number): BatSample[] {
  const weights = samples.map(
    (_, index) => clamp(index / (impactIndex || 1), 0, DRIFT.maxTimeShare) ** 2,
  );
  const drifts = samples.map(({ handle, axis }, index) =>
    weights[index] > DRIFT.minWeight ? getGroundPenetration(handle, axis) / weights[index] : 0,
  );
  const drift = Math.max(...drifts);
  return samples.map((sample, index) => ({
    ...sample,
    handle: addScaledVector(sample.handle, Z_AXIS, drift * weights[index]),
  }));
}

/** Places the measured path at the crease. `worldScale` multiplies every measured distance. */
export function createBatTrack(
  { path, events }: SwingMotion,
  worldScale: number,
): Track<BatSample> {
  const measuredSamples = path.map(([, x, y, z, qw, qx, qy, qz]) => {
    const rotation = { w: qw, x: qx, y: qy, z: qz };
    return {
      handle: { x, y, z },
      axis: rotateVector(rotation, Z_AXIS),
      face: rotateVector(rotation, X_AXIS),
    };
  });
  const raisedWeight = smoothStep(
    RAISED_BAT.fromAxisZ,
    RAISED_BAT.toAxisZ,
    measuredSamples[0].axis.z,
  );
  const stanceHandle = createVector(
    POPPING_CREASE_X * worldScale + STANCE.creaseOffset,
    0,
    STANCE.groundedHeight + raisedWeight * (STANCE.raisedHeight - STANCE.groundedHeight),
  );
  const samples = measuredSamples.map((sample) => ({
    ...sample,
    handle: addScaledVector(stanceHandle, sample.handle, worldScale),
  }));
  const firstMs = path[0][0] - events.impactMs;
  const intervalMs = Math.max(1, (path[1] ?? path[0])[0] - path[0][0]);
  return { firstMs, intervalMs, values: removeVerticalDrift(samples, -firstMs / intervalMs) };
}
