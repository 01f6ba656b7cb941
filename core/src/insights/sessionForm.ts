import type { RegionTotal } from './regionTotals';

const MIN_COMPARABLE_SHOT_COUNT = 5;

type Total = Pick<RegionTotal, 'shotCount' | 'valueSum'>;
type TotalsByStrokeType = Map<string, Total>;

function sumByStrokeType(regionTotals: RegionTotal[]): TotalsByStrokeType {
  const totals: TotalsByStrokeType = new Map();
  for (const { strokeType, shotCount, valueSum } of regionTotals) {
    const total = totals.get(strokeType) ?? { shotCount: 0, valueSum: 0 };
    total.shotCount += shotCount;
    total.valueSum += valueSum;
    totals.set(strokeType, total);
  }
  return totals;
}

function measureForm(session: RegionTotal[], overallTotals: TotalsByStrokeType): number | null {
  let comparableShotCount = 0;
  let residualSum = 0;
  for (const [strokeType, own] of sumByStrokeType(session)) {
    const overall = overallTotals.get(strokeType) ?? own;
    const otherShotCount = overall.shotCount - own.shotCount;
    if (otherShotCount < MIN_COMPARABLE_SHOT_COUNT) continue;
    const otherAverage = (overall.valueSum - own.valueSum) / otherShotCount;
    comparableShotCount += own.shotCount;
    residualSum += own.valueSum - own.shotCount * otherAverage;
  }
  return comparableShotCount < MIN_COMPARABLE_SHOT_COUNT ? null : residualSum / comparableShotCount;
}

/**
 * Reduces each session to one observation, because its shots share that day's form: how far the
 * parameter lay above the same strokes in the other sessions. It is null with too few comparable shots.
 */
export function measureSessionForms(sessions: RegionTotal[][]): (number | null)[] {
  const overallTotals = sumByStrokeType(sessions.flat());
  return sessions.map((session) => measureForm(session, overallTotals));
}
