import { toDayNumber } from '../calendar/dayNumber';
import type { LocalDate } from '../calendar/localDate';
import type { DateRange, ReportInterval, SquadRow } from '../contracts/report';
import type { TrendSession } from '../insights/assessTrend';
import { sumBy } from '../math/sumBy';
import { buildReport, type ReportInput } from './buildReport';
import { isStalled, tallyGoals } from './goalHistory';
import { containsDate, getPeriods, joinPeriods } from './periods';

export const SQUAD_PERIOD_COUNT = 6;

/** Ends with the period of the latest of `dates`, so that no time zone has a session cut off. */
export function getSquadPeriods(interval: ReportInterval, dates: LocalDate[]): DateRange[] {
  const latestDate = dates.reduce((a, b) => (a > b ? a : b));
  return getPeriods({ interval, periodCount: SQUAD_PERIOD_COUNT, periodOffset: 0 }, latestDate);
}

function getDaysSinceLastSession(
  sessions: TrendSession[],
  range: DateRange,
  today: LocalDate,
): number | null {
  const lastDate = sessions
    .filter(
      ({ localDate, regionTotals }) => regionTotals.length > 0 && containsDate(range, localDate),
    )
    .map(({ localDate }) => localDate)
    .sort()
    .at(-1);
  return lastDate ? Math.max(0, toDayNumber(today) - toDayNumber(lastDate)) : null;
}

/** `today` is the date in the player's time zone. */
export function buildSquadRow(playerId: string, input: ReportInput, today: LocalDate): SquadRow {
  const { periods, trend, goals } = buildReport(input);
  return {
    playerId,
    averages: periods.map(({ average }) => average),
    shotCount: sumBy(periods, ({ shotCount }) => shotCount),
    trend,
    goalTally: tallyGoals(goals),
    stalledParameter: goals.find((history) => isStalled(history, today))?.goal.parameter ?? null,
    daysSinceLastSession: getDaysSinceLastSession(input.sessions, joinPeriods(periods), today),
  };
}
