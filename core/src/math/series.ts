import { clamp, interpolateNumber } from './scalar';

/** Returns the index of the largest value from `firstIndex` to `lastIndex`, both clamped. */
export function findPeakIndex(
  values: number[],
  firstIndex = 0,
  lastIndex = values.length - 1,
): number {
  let peakIndex = clamp(Math.ceil(firstIndex), 0, values.length - 1);
  const endIndex = Math.min(lastIndex, values.length - 1);
  for (let index = peakIndex + 1; index <= endIndex; index++) {
    if (values[index] > values[peakIndex]) peakIndex = index;
  }
  return peakIndex;
}

/** Returns the fractional index of the vertex of the parabola around `peakIndex`. */
export function refinePeakIndex(values: number[], peakIndex: number): number {
  if (peakIndex === 0 || peakIndex === values.length - 1) return peakIndex;
  const [previous, peak, next] = values.slice(peakIndex - 1, peakIndex + 2);
  const curvature = previous - 2 * peak + next;
  if (curvature >= 0) return peakIndex;
  return peakIndex + clamp((previous - next) / (2 * curvature), -0.5, 0.5);
}

/** Returns the last fractional index up to `lastIndex` whose value is under `threshold`. */
export function findLastIndexBelow(
  values: number[],
  threshold: number,
  lastIndex: number,
): number | null {
  if (values[lastIndex] < threshold) return lastIndex;
  for (let index = lastIndex - 1; index >= 0; index--) {
    if (values[index] < threshold) {
      return index + (threshold - values[index]) / (values[index + 1] - values[index]);
    }
  }
  return null;
}

/** Returns the first fractional index from `firstIndex` whose value is under `threshold`. */
export function findFirstIndexBelow(
  values: number[],
  threshold: number,
  firstIndex: number,
): number | null {
  if (firstIndex > values.length - 1) return null;
  if (sampleSeries(values, firstIndex, interpolateNumber) < threshold) return firstIndex;
  for (let index = Math.ceil(firstIndex); index < values.length; index++) {
    if (values[index] < threshold) {
      return index - (threshold - values[index]) / (values[index - 1] - values[index]);
    }
  }
  return null;
}

/** Returns the value at `fractionalIndex`, clamped to the ends of `values`. */
export function sampleSeries<Value>(
  values: Value[],
  fractionalIndex: number,
  interpolate: (from: Value, to: Value, fraction: number) => Value,
): Value {
  'worklet';
  const index = clamp(fractionalIndex, 0, values.length - 1);
  return interpolate(values[Math.floor(index)], values[Math.ceil(index)], index % 1);
}

/** Returns the mean of the values from `firstIndex` to `lastIndex`, both clamped. */
export function getRangeMean(values: number[], firstIndex: number, lastIndex: number): number {
  const startIndex = clamp(firstIndex, 0, values.length - 1);
  const endIndex = clamp(lastIndex, 0, values.length - 1);
  let sum = 0;
  for (let index = startIndex; index <= endIndex; index++) sum += values[index];
  return sum / (endIndex - startIndex + 1);
}
