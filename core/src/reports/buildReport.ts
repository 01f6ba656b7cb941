import type { JudgedGoal } from '../contracts/goal';
import type { DateRange, Report, ReportPeriod } from '../contracts/report';
import { assessTrend, type TrendSession } from '../insights/assessTrend';
import { roundToDecimals } from '../math/scalar';
import { sumBy } from '../math/sumBy';
import { SUM_DECIMAL_COUNT } from '../sessions/statistics';
import { getGoalHistories } from './goalHistory';
import { containsDate, joinPeriods } from './periods';
import { matchesRegion, type RegionFilter } from './regionFilters';

export interface ReportInput {
  periods: DateRange[];
  region: RegionFilter;
  /** In any order. Those outside `periods` are ignored. */
  sessions: TrendSession[];
  judgedGoals: JudgedGoal[];
}

function summarizePeriod(period: DateRange, sessions: TrendSession[]): ReportPeriod {
  const totals = sessions
    .filter(({ localDate }) => containsDate(period, localDate))
    .flatMap(({ regionTotals }) => regionTotals);
  const shotCount = sumBy(totals, (total) => total.shotCount);
  const valueSum = roundToDecimals(
    sumBy(totals, (total) => total.valueSum),
    SUM_DECIMAL_COUNT,
  );
  return { ...period, shotCount, average: shotCount === 0 ? null : valueSum / shotCount };
}

/** `region` filters the averages and the trend. Goals are always judged on all shots. */
export function buildReport({ periods, region, sessions, judgedGoals }: ReportInput): Report {
  const range = joinPeriods(periods);
  const filteredSessions = sessions
    .filter(({ localDate }) => containsDate(range, localDate))
    .map(({ localDate, regionTotals }) => ({
      localDate,
      regionTotals: regionTotals.filter((total) => matchesRegion(region, total.region)),
    }));
  return {
    periods: periods.map((period) => summarizePeriod(period, filteredSessions)),
    trend: assessTrend(filteredSessions),
    goals: getGoalHistories(judgedGoals, range),
  };
}
