import { sum } from 'jstat';
import type { SessionSummary, ShotStatistics } from '../contracts/summary';
import { mapParameters, type ParameterName } from '../swing/parameters';
import { getStrokeType } from './strokeType';

const MIN_COMPARABLE_SHOT_COUNT = 5;
const SPREAD_Z_SCORES = [-2.5, 0, 2.5];

export type RegionStatistics = SessionSummary['regions'];

interface Total {
  shotCount: number;
  valueSum: number;
}

interface RegionTotal extends Total {
  strokeType: string;
}

/** Returns the stroke type at `zScore` standard deviations from a region's average, in its average direction. */
function getStrokeTypeAt({ shotCount, parameters }: ShotStatistics, zScore: number): string {
  return getStrokeType(
    mapParameters((name) => {
      const average = parameters[name].sum / shotCount;
      const variance = Math.max(0, parameters[name].sumOfSquares / shotCount - average ** 2);
      return name === 'impactFaceAngle' ? average : average + zScore * Math.sqrt(variance);
    }),
  );
}

/** Classifies a region across its spread, so that drives alone never match drives mixed with blocks. */
function getRegionStrokeType(statistics: ShotStatistics): string {
  return SPREAD_Z_SCORES.map((zScore) => getStrokeTypeAt(statistics, zScore)).join();
}

function classifyRegions(regions: RegionStatistics, name: ParameterName): RegionTotal[] {
  return Object.values(regions).map((statistics) => ({
    strokeType: getRegionStrokeType(statistics),
    shotCount: statistics.shotCount,
    valueSum: statistics.parameters[name].sum,
  }));
}

function sumByStrokeType(regionTotals: RegionTotal[]): Record<string, Total> {
  const totals: Record<string, Total> = {};
  for (const { strokeType, shotCount, valueSum } of regionTotals) {
    totals[strokeType] ??= { shotCount: 0, valueSum: 0 };
    totals[strokeType].shotCount += shotCount;
    totals[strokeType].valueSum += valueSum;
  }
  return totals;
}

/**
 * Reduces each session to one observation, because its shots share that day's form: how far `name`
 * lay above the same strokes in the other sessions. It is null with too few comparable shots.
 */
export function measureSessionForms(
  sessions: RegionStatistics[],
  name: ParameterName,
): (number | null)[] {
  const classifiedSessions = sessions.map((regions) => classifyRegions(regions, name));
  const overallTotals = sumByStrokeType(classifiedSessions.flat());
  return classifiedSessions.map((regionTotals) => {
    const residuals = Object.entries(sumByStrokeType(regionTotals)).flatMap(
      ([strokeType, { shotCount, valueSum }]): Total[] => {
        const otherShotCount = overallTotals[strokeType].shotCount - shotCount;
        if (otherShotCount < MIN_COMPARABLE_SHOT_COUNT) return [];
        const otherAverage = (overallTotals[strokeType].valueSum - valueSum) / otherShotCount;
        return [{ shotCount, valueSum: valueSum - shotCount * otherAverage }];
      },
    );
    const comparableShotCount = sum(residuals.map(({ shotCount }) => shotCount));
    if (comparableShotCount < MIN_COMPARABLE_SHOT_COUNT) return null;
    return sum(residuals.map(({ valueSum }) => valueSum)) / comparableShotCount;
  });
}
