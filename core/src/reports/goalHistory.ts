import { mean } from 'jstat';
import type { LocalDate } from '../calendar/localDate';
import type { Goal, JudgedGoal } from '../contracts/goal';
import type { DateRange, GoalHistory, GoalTally } from '../contracts/report';
import { coversDate, getTargetMargin } from '../goals/judgeGoal';
import { PARAMETER_NAMES, type ParameterName } from '../swing/parameters';
import { containsDate } from './periods';

export const STALLED_MISS_COUNT = 3;

function overlapsRange(goal: Goal, range: DateRange): boolean {
  return coversDate(goal, containsDate(range, goal.startDate) ? goal.startDate : range.firstDate);
}

function compareGoals(a: Goal, b: Goal): number {
  const parameterOrder =
    PARAMETER_NAMES.indexOf(a.parameter) - PARAMETER_NAMES.indexOf(b.parameter);
  return parameterOrder || (`${a.startDate} ${a.id}` < `${b.startDate} ${b.id}` ? -1 : 1);
}

/** Returns the goals that ran during `range`, by parameter and then by start date. */
export function getGoalHistories(judgedGoals: JudgedGoal[], range: DateRange): GoalHistory[] {
  return judgedGoals
    .filter(({ goal }) => overlapsRange(goal, range))
    .sort((a, b) => compareGoals(a.goal, b.goal))
    .map(({ goal, periods }) => ({
      goal,
      results: periods
        .filter(({ verdict, lastDate }) => verdict !== null && containsDate(range, lastDate))
        .map(({ lastDate, average, verdict }) => ({ lastDate, average, isMet: verdict === 'met' })),
    }));
}

export function tallyResults(results: GoalHistory['results']): GoalTally {
  return { metCount: results.filter(({ isMet }) => isMet).length, judgedCount: results.length };
}

export function tallyGoals(histories: GoalHistory[]): GoalTally {
  return tallyResults(histories.flatMap(({ results }) => results));
}

/** Returns a whole percentage, or null when no period was judged. */
export function getMetPercentage({ metCount, judgedCount }: GoalTally): number | null {
  return judgedCount === 0 ? null : Math.round((100 * metCount) / judgedCount);
}

/** Returns the goal that a chart of `parameter` draws over `period`: of the unarchived ones that ran in it, the last to start. */
export function findPeriodGoal(
  histories: GoalHistory[],
  parameter: ParameterName,
  period: DateRange,
): Goal | undefined {
  return histories
    .map(({ goal }) => goal)
    .filter((goal) => goal.parameter === parameter && goal.archivedDate === null)
    .filter((goal) => overlapsRange(goal, period))
    .at(-1);
}

function getMeanMargin(goal: Goal, results: GoalHistory['results']): number {
  return mean(results.map(({ average }) => getTargetMargin(goal, average)));
}

/** True for a running goal whose latest results all missed, unless they came closer than the earlier ones. */
export function isStalled({ goal, results }: GoalHistory, today: LocalDate): boolean {
  if (goal.archivedDate !== null || !coversDate(goal, today)) return false;
  const latestMisses = results.slice(-STALLED_MISS_COUNT).filter(({ isMet }) => !isMet);
  if (latestMisses.length < STALLED_MISS_COUNT) return false;
  const earlierResults = results.slice(0, -STALLED_MISS_COUNT);
  if (earlierResults.length === 0) return true;
  return getMeanMargin(goal, latestMisses) <= getMeanMargin(goal, earlierResults);
}
