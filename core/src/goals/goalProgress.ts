import type { LocalDate } from '../calendar/localDate';
import type { Goal, GoalFields, JudgedGoal } from '../contracts/goal';
import type { SpeedUnit } from '../contracts/user';
import { roundToDecimals } from '../math/scalar';
import { PARAMETER_NAMES, type ParameterName, type ShotParameters } from '../swing/parameters';
import { toDisplayValue } from '../swing/units';
import { coversDate, meetsTarget } from './judgeGoal';
import { toDisplayTarget } from './targets';

const DISPLAY_STEP = 0.1;

/**
 * Returns `average`, and its distance from the target, in display units. An average near the target
 * keeps a decimal, and one that misses is never rounded onto the target.
 */
export function toDisplayProgress(
  goal: GoalFields,
  average: number,
  speedUnit: SpeedUnit,
): { value: number; distance: number } {
  const target = toDisplayTarget(goal, speedUnit);
  const exactValue = toDisplayValue(goal.parameter, average, speedUnit);
  const needsDecimal = Math.abs(exactValue - target) < 1 || !Number.isInteger(target);
  const value = roundToDecimals(exactValue, needsDecimal ? 1 : 0);
  if (value !== target || meetsTarget(goal, average)) {
    return { value, distance: roundToDecimals(Math.abs(value - target), 1) };
  }
  const offset = goal.comparison === 'atLeast' ? -DISPLAY_STEP : DISPLAY_STEP;
  return { value: roundToDecimals(target + offset, 1), distance: DISPLAY_STEP };
}

/** True when the average of the latest period meets the target, whether or not that period has ended. */
export function isOnTarget({ goal, periods }: JudgedGoal): boolean {
  const latestPeriod = periods.at(-1);
  return latestPeriod !== undefined && meetsTarget(goal, latestPeriod.average);
}

/** True for a goal that is neither finished nor archived. */
export function isCurrentGoal({ archivedDate, endDate }: Goal, today: LocalDate): boolean {
  return archivedDate === null && today <= endDate;
}

/** Sorts by parameter, then latest end date first. */
export function sortGoals(goals: JudgedGoal[]): JudgedGoal[] {
  return [...goals].sort(
    ({ goal: a }, { goal: b }) =>
      PARAMETER_NAMES.indexOf(a.parameter) - PARAMETER_NAMES.indexOf(b.parameter) ||
      Date.parse(b.endDate) - Date.parse(a.endDate) ||
      b.target - a.target ||
      (a.id < b.id ? -1 : 1),
  );
}

/**
 * Returns, for each parameter that has goals on `date`, whether the shot meets all of them. A goal
 * archived on `date` is left out, so that it cannot overrule the goal that replaced it.
 */
export function getShotVerdicts(
  goals: Goal[],
  date: LocalDate,
  params: ShotParameters,
): Partial<Record<ParameterName, boolean>> {
  const verdicts: Partial<Record<ParameterName, boolean>> = {};
  const runningGoals = goals.filter((goal) => coversDate(goal, date) && goal.archivedDate !== date);
  for (const goal of runningGoals) {
    const { parameter } = goal;
    verdicts[parameter] = (verdicts[parameter] ?? true) && meetsTarget(goal, params[parameter]);
  }
  return verdicts;
}
