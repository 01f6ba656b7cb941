import { toRadians } from '../math/angles';
import { sumBy } from '../math/sumBy';
import type { Vector } from '../math/vector';
import type { Contact } from './contact';
import type { Readings } from './readings';
import { STANDARD_GRAVITY } from './units';

const ACCELEROMETER_RANGE = 16 * STANDARD_GRAVITY;
const GYROSCOPE_RANGE = toRadians(2000);
/** A sensor saturates within this share of its nominal range: at 1,998°/s, for example. */
const RANGE_TOLERANCE = 0.002;
/** A peak curves this much more than the flank below it. */
const PEAK_CURVATURE_FACTOR = 2;

/** Consecutive clipped samples of one axis. */
interface ClippedRun {
  firstIndex: number;
  length: number;
}

/** Each axis saturates by itself, so `readings` must be in the sensor's own axes. */
export function restoreClippedPeaks(readings: Readings, contact: Contact | null): Readings {
  const lastCleanIndex = contact?.lastCleanIndex ?? readings.forces.length - 1;
  return {
    forces: restoreVectors(readings.forces, ACCELEROMETER_RANGE, lastCleanIndex),
    angularVelocities: restoreVectors(readings.angularVelocities, GYROSCOPE_RANGE, lastCleanIndex),
  };
}

function restoreVectors(vectors: Vector[], range: number, lastCleanIndex: number): Vector[] {
  const largestValue = vectors.reduce(
    (largest, { x, y, z }) => Math.max(largest, Math.abs(x), Math.abs(y), Math.abs(z)),
    0,
  );
  // A value beyond `range` comes from a sensor with a wider one.
  if (Math.abs(largestValue / range - 1) > RANGE_TOLERANCE) return vectors;

  const [xs, ys, zs] = (['x', 'y', 'z'] as const).map((axis) => {
    const values = vectors.map((vector) => vector[axis]);
    for (const run of findClippedRuns(values, range)) {
      values.splice(run.firstIndex, run.length, ...restoreRun(values, run, lastCleanIndex));
    }
    return values;
  });
  return xs.map((x, index) => ({ x, y: ys[index], z: zs[index] }));
}

function findClippedRuns(values: number[], range: number): ClippedRun[] {
  const areClipped = values.map((value) => Math.abs(value) >= (1 - RANGE_TOLERANCE) * range);
  const runs: ClippedRun[] = [];
  areClipped.forEach((isClipped, index) => {
    if (isClipped && areClipped[index - 1]) runs[runs.length - 1].length++;
    else if (isClipped) runs.push({ firstIndex: index, length: 1 });
  });
  return runs;
}

/** Returns the run's values. A run without three clean samples before it stays as it is. */
function restoreRun(values: number[], run: ClippedRun, lastCleanIndex: number): number[] {
  const { firstIndex, length } = run;
  const clippedValues = values.slice(firstIndex, firstIndex + length);
  if (firstIndex < 3 || firstIndex > lastCleanIndex) return clippedValues;

  const sign = Math.sign(clippedValues[0]);
  const magnitudes = values.map((value) => sign * value);
  const hasCleanExit = firstIndex + length <= lastCleanIndex;
  return clippedValues.map((value, offset) => {
    const index = firstIndex + offset;
    if (index > lastCleanIndex) return value;
    const estimate = hasCleanExit
      ? interpolatePeak(magnitudes, run, lastCleanIndex, index)
      : extrapolateToContact(magnitudes, firstIndex - 1, lastCleanIndex, index);
    return sign * Math.max(sign * value, estimate);
  });
}

/** Evaluates the Lagrange polynomial through up to two clean samples on each side of the run. */
function interpolatePeak(
  values: number[],
  { firstIndex, length }: ClippedRun,
  lastCleanIndex: number,
  index: number,
): number {
  const knots = [-2, -1, length, length + 1]
    .map((offset) => firstIndex + offset)
    .filter((knot) => knot <= lastCleanIndex);
  const getWeight = (knot: number): number =>
    knots
      .filter((other) => other !== knot)
      .reduce((product, other) => (product * (index - other)) / (knot - other), 1);
  return sumBy(knots, (knot) => getWeight(knot) * values[knot]);
}

/**
 * Continues the samples up to `entryIndex` as a parabola that peaks at contact, as a well-timed
 * stroke does. A rise that is already flattening peaks sooner, and then holds its peak.
 */
function extrapolateToContact(
  values: number[],
  entryIndex: number,
  lastCleanIndex: number,
  index: number,
): number {
  const [earlier, previous, entry] = values.slice(entryIndex - 2, entryIndex + 1);
  const slope = entry - previous;
  const contactIndex = lastCleanIndex + 1;
  // `slope` holds midway between `previous` and `entry`.
  const slopeDecay = Math.max(
    slope / (contactIndex - (entryIndex - 0.5)),
    PEAK_CURVATURE_FACTOR * (previous - earlier - slope),
  );
  let value = entry;
  for (let step = 1; step <= index - entryIndex; step++) {
    value += Math.max(0, slope - step * slopeDecay);
  }
  return value;
}
