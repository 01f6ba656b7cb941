import type { ShotStatistics } from '../contracts/summary';
import { roundToDecimals } from '../math/scalar';
import {
  mapParameters,
  selectBestValue,
  type ParameterName,
  type ShotParameters,
} from '../swing/parameters';

/** Rounding each sum keeps it independent of the order of its terms. */
export const SUM_DECIMAL_COUNT = 2;

export const EMPTY_STATISTICS: ShotStatistics = {
  shotCount: 0,
  totalRuns: 0,
  parameters: mapParameters(() => ({ sum: 0, sumOfSquares: 0, best: 0 })),
};

export function getShotStatistics({
  params,
  runs,
}: {
  params: ShotParameters;
  runs: number;
}): ShotStatistics {
  return {
    shotCount: 1,
    totalRuns: runs,
    parameters: mapParameters((name) => ({
      sum: params[name],
      sumOfSquares: roundToDecimals(params[name] ** 2, SUM_DECIMAL_COUNT),
      best: params[name],
    })),
  };
}

export function mergeStatistics(a: ShotStatistics, b: ShotStatistics): ShotStatistics {
  return {
    shotCount: a.shotCount + b.shotCount,
    totalRuns: a.totalRuns + b.totalRuns,
    parameters: mapParameters((name) => {
      const [first, second] = [a.parameters[name], b.parameters[name]];
      if (a.shotCount === 0) return second;
      if (b.shotCount === 0) return first;
      return {
        sum: roundToDecimals(first.sum + second.sum, SUM_DECIMAL_COUNT),
        sumOfSquares: roundToDecimals(first.sumOfSquares + second.sumOfSquares, SUM_DECIMAL_COUNT),
        best: selectBestValue(name, first.best, second.best),
      };
    }),
  };
}

/** Returns null when `statistics` covers no shots. */
export function getAverage(
  { shotCount, parameters }: ShotStatistics,
  name: ParameterName,
): number | null {
  return shotCount === 0 ? null : parameters[name].sum / shotCount;
}

/** Returns null when `statistics` covers no shots. */
export function getBest(
  { shotCount, parameters }: ShotStatistics,
  name: ParameterName,
): number | null {
  return shotCount === 0 ? null : parameters[name].best;
}
