import { ZERO_VECTOR, type Vector } from '../math/vector';
import { SAMPLE_INTERVAL_S } from './batFrame';

const HALF_INTERVAL_S = SAMPLE_INTERVAL_S / 2;

/** Returns the cumulative trapezoidal integral over time, starting at zero. */
export function integrateSeries(values: Vector[]): Vector[] {
  const integrals = [ZERO_VECTOR];
  for (let index = 1; index < values.length; index++) {
    const sum = integrals[index - 1];
    const previous = values[index - 1];
    const current = values[index];
    integrals.push({
      x: sum.x + HALF_INTERVAL_S * (previous.x + current.x),
      y: sum.y + HALF_INTERVAL_S * (previous.y + current.y),
      z: sum.z + HALF_INTERVAL_S * (previous.z + current.z),
    });
  }
  return integrals;
}
