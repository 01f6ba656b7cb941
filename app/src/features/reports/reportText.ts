import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { DateRange, ReportInterval, ReportPeriod } from '@cricket/core/contracts/report';
import type { SpeedUnit } from '@cricket/core/contracts/user';
import { findPeriodGoal } from '@cricket/core/reports/goalHistory';
import { containsDate, joinPeriods } from '@cricket/core/reports/periods';
import type { Progress } from '@cricket/core/reports/progress';
import type { ParameterName } from '@cricket/core/swing/parameters';
import { formatValue, toDisplayValue, toStoredValue } from '@cricket/core/swing/units';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { formatWeek, NO_VALUE } from '../../ui/format';
import { formatGoalAverage } from '../goals/goalText';
import type { LoadedReport } from './reportQueries';

/** "16 Nov", which never wraps, for a week. "Nov" for a month. */
export function formatPeriodStart({ firstDate }: DateRange, interval: ReportInterval): string {
  return format(parseISO(firstDate), interval === 'week' ? 'd\u00A0MMM' : 'MMM');
}

/** "This week", "14–20 December" or "November 2026". */
export function formatPeriod(
  period: DateRange,
  interval: ReportInterval,
  today: LocalDate,
): string {
  if (containsDate(period, today)) return `This ${interval}`;
  return interval === 'week'
    ? formatWeek(period.firstDate, today)
    : format(parseISO(period.firstDate), 'MMMM yyyy');
}

/** "4 Jan – 28 Feb 2027" or "16 Nov 2026 – 10 Jan 2027". */
export function formatRange(periods: DateRange[]): string {
  const { firstDate, lastDate } = joinPeriods(periods);
  const [first, last] = [parseISO(firstDate), parseISO(lastDate)];
  return `${format(first, isSameYear(first, last) ? 'd MMM' : 'd MMM yyyy')} – ${format(last, 'd MMM yyyy')}`;
}

export function formatOptionalValue(
  name: ParameterName,
  storedValue: number | null,
  speedUnit: SpeedUnit,
): string {
  return storedValue === null ? NO_VALUE : formatValue(name, storedValue, speedUnit);
}

/** Rounds as the period's goal does, so that the figure never falls on the wrong side of its target. */
export function formatPeriodAverage(
  { goals, query: { parameter } }: LoadedReport,
  period: ReportPeriod,
  speedUnit: SpeedUnit,
): string {
  const goal = findPeriodGoal(goals, parameter, period);
  return goal && period.average !== null
    ? formatGoalAverage(goal, period.average, speedUnit)
    : formatOptionalValue(parameter, period.average, speedUnit);
}

/** Returns the change, in stored units, between the two averages as the user sees them rounded. */
export function getRoundedChange(
  name: ParameterName,
  progress: Progress | null,
  speedUnit: SpeedUnit,
): number | null {
  if (progress === null || progress.change === null) return null;
  const roundValue = (value: number): number => Math.round(toDisplayValue(name, value, speedUnit));
  const { latestAverage, change } = progress;
  return toStoredValue(
    name,
    roundValue(latestAverage) - roundValue(latestAverage - change),
    speedUnit,
  );
}

/** "+9", "−4°" or "0". */
export function formatChange(
  name: ParameterName,
  change: number | null,
  speedUnit: SpeedUnit,
): string {
  return `${change !== null && change > 0 ? '+' : ''}${formatOptionalValue(name, change, speedUnit)}`;
}
