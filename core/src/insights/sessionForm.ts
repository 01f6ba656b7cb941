import { sum } from 'jstat';
import type { RegionTotal } from './regionTotals';

const MIN_COMPARABLE_SHOT_COUNT = 5;

type Total = Pick<RegionTotal, 'shotCount' | 'valueSum'>;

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
export function measureSessionForms(sessions: RegionTotal[][]): (number | null)[] {
  const overallTotals = sumByStrokeType(sessions.flat());
  return sessions.map((regionTotals) => {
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
