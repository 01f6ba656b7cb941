import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { Goal, GoalFields, JudgedGoal, PeriodResult } from '@cricket/core/contracts/goal';
import type { SpeedUnit } from '@cricket/core/contracts/user';
import { toDisplayProgress } from '@cricket/core/goals/goalProgress';
import { meetsTarget } from '@cricket/core/goals/judgeGoal';
import { formatDecimal, formatDecimalWithUnit, toDisplayTarget } from '@cricket/core/goals/targets';
import { getUnitLabel } from '@cricket/core/swing/units';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { formatCount, formatDay, NO_VALUE } from '../../ui/format';

export const COMPARISON_LABELS = { atLeast: 'At least', atMost: 'At most' };

/** "100 km/h". */
export function formatTarget(goal: GoalFields, speedUnit: SpeedUnit): string {
  return formatDecimalWithUnit(goal.parameter, toDisplayTarget(goal, speedUnit), speedUnit);
}

/** "At least 100 km/h". */
export function describeTarget(goal: GoalFields, speedUnit: SpeedUnit): string {
  return `${COMPARISON_LABELS[goal.comparison]} ${formatTarget(goal, speedUnit)}`;
}

/** "96", or "99.6" near the target. */
export function formatGoalAverage(goal: GoalFields, average: number, speedUnit: SpeedUnit): string {
  return formatDecimal(goal.parameter, toDisplayProgress(goal, average, speedUnit).value);
}

function formatDistance(goal: GoalFields, average: number, speedUnit: SpeedUnit): string {
  return formatDecimal(goal.parameter, toDisplayProgress(goal, average, speedUnit).distance);
}

/** "4 to go" or "2° over", for an average that misses the target. */
export function describeShortfall(goal: GoalFields, average: number, speedUnit: SpeedUnit): string {
  return `${formatDistance(goal, average, speedUnit)} ${goal.comparison === 'atLeast' ? 'to go' : 'over'}`;
}

/** "At least 100 km/h · session". */
export function describeGoalRule(goal: GoalFields, speedUnit: SpeedUnit): string {
  return `${describeTarget(goal, speedUnit)} · ${goal.period}`;
}

function formatWithYear(date: LocalDate, pattern: string, today: LocalDate): string {
  const isThisYear = isSameYear(parseISO(date), parseISO(today));
  return format(parseISO(date), isThisYear ? pattern : `${pattern} yyyy`);
}

/** "11 Dec 2026 – 5 Mar", followed by "archived" or "finished" for a past goal. */
export function describeGoalDates(
  { startDate, endDate, archivedDate }: Goal,
  today: LocalDate,
): string {
  const dates = [startDate, endDate]
    .map((date) => formatWithYear(date, 'd MMM', today))
    .join(' – ');
  if (archivedDate !== null) return `${dates} · archived`;
  return endDate < today ? `${dates} · finished` : dates;
}

/** "January", "Today" or "Thu 7 Jan". */
export function formatPeriod(
  goal: GoalFields,
  { firstDate }: PeriodResult,
  today: LocalDate,
): string {
  return goal.period === 'month'
    ? formatWithYear(firstDate, 'MMMM', today)
    : formatDay(firstDate, today);
}

/** Like `describeGoalRule`, but names the day or month of the latest result: "At most 10° · today". */
export function describeLatestRule(
  { goal, periods }: JudgedGoal,
  speedUnit: SpeedUnit,
  today: LocalDate,
): string {
  const period = periods.at(-1);
  if (!period || goal.period === 'session') return describeGoalRule(goal, speedUnit);
  return `${describeTarget(goal, speedUnit)} · ${formatPeriod(goal, period, today).replace('Today', 'today')}`;
}

export interface ResultText {
  value: string;
  unit: string;
  status: string;
  /** Null when there is no result. */
  isOnTarget: boolean | null;
}

export function describePeriodResult(
  goal: GoalFields,
  { average, verdict }: PeriodResult,
  speedUnit: SpeedUnit,
): ResultText {
  const isOnTarget = meetsTarget(goal, average);
  const statuses = {
    met: 'Met',
    missed: `Missed by ${formatDistance(goal, average, speedUnit)}`,
    open: isOnTarget ? 'On track' : describeShortfall(goal, average, speedUnit),
  };
  return {
    value: formatGoalAverage(goal, average, speedUnit),
    unit: getUnitLabel(goal.parameter, speedUnit),
    status: statuses[verdict ?? 'open'],
    isOnTarget,
  };
}

function describeEmptyStatus({ goal, state }: JudgedGoal, today: LocalDate): string {
  if (state === 'archived') return 'No results';
  if (state === 'missed') return 'Missed';
  return goal.startDate > today ? `Starts ${formatDay(goal.startDate, today)}` : 'No shots yet';
}

/** For a goal that has no period with shots. */
export function describeEmptyResult(judged: JudgedGoal, today: LocalDate): ResultText {
  return {
    value: NO_VALUE,
    unit: '',
    status: describeEmptyStatus(judged, today),
    isOnTarget: null,
  };
}

export function describeLatestResult(
  judged: JudgedGoal,
  speedUnit: SpeedUnit,
  today: LocalDate,
): ResultText {
  const period = judged.periods.at(-1);
  if (period) return describePeriodResult(judged.goal, period, speedUnit);
  return describeEmptyResult(judged, today);
}

/** For screen readers: "105 km/h, Met". */
export function formatResultLabel({ value, unit, status, isOnTarget }: ResultText): string {
  return isOnTarget === null ? status : `${`${value} ${unit}`.trim()}, ${status}`;
}

/** "Met in 7 of 9 sessions". Undefined before any period is judged. */
export function describeRecord({ goal, periods }: JudgedGoal): string | undefined {
  const judgedCount = periods.filter(({ verdict }) => verdict !== null).length;
  const metCount = periods.filter(({ verdict }) => verdict === 'met').length;
  return judgedCount > 0
    ? `Met in ${metCount} of ${formatCount(judgedCount, goal.period)}`
    : undefined;
}
