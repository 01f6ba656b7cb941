import { sum } from 'jstat';
import type { JudgedGoal } from '../contracts/goal';
import type { DateRange, Report, ReportPeriod } from '../contracts/report';
import { assessTrend, type TrendSession } from '../insights/assessTrend';
import { roundToDecimals } from '../math/scalar';
import { getGoalHistories } from './goalHistory';
import { containsDate, joinPeriods } from './periods';
import { matchesRegion, type RegionFilter } from './regionFilters';

/** Rounding a sum keeps it independent of the order of the sessions. */
const SUM_DECIMAL_COUNT = 2;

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
  const shotCount = sum(totals.map((total) => total.shotCount));
  const valueSum = roundToDecimals(sum(totals.map((total) => total.valueSum)), SUM_DECIMAL_COUNT);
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
