import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { JudgedGoal } from '@cricket/core/contracts/goal';
import { isOnTarget } from '@cricket/core/goals/goalProgress';
import { getTargetMargin } from '@cricket/core/goals/judgeGoal';
import { groupItems } from '@cricket/core/groupItems';
import { describeEmptyResult, type ResultText } from '../goalText';

/** Groups the goals of each assignment. A goal that was edited for one player leaves its group, so a group's edit never overwrites it. */
export function groupSquadGoals(goals: JudgedGoal[]): JudgedGoal[][] {
  return groupItems(goals, ({ goal: { id, playerId, ...sharedFields } }) =>
    JSON.stringify(sharedFields),
  );
}

export function getOnTargetFraction(group: JudgedGoal[]): number {
  return group.filter(isOnTarget).length / group.length;
}

export function describeSquadResult(group: JudgedGoal[], today: LocalDate): ResultText {
  const onTargetCount = group.filter(isOnTarget).length;
  const hasResults = group.some(({ periods }) => periods.length > 0);
  if (!hasResults) return describeEmptyResult(group[0], today);
  return {
    value: `${onTargetCount}/${group.length}`,
    unit: '',
    status: 'on target',
    isOnTarget: onTargetCount === group.length,
  };
}

/** Is negative for a miss, and lowest for a player without a result. */
function getMargin({ goal, periods }: JudgedGoal): number {
  const period = periods.at(-1);
  return period ? getTargetMargin(goal, period.average) : -Number.MAX_VALUE;
}

/** Goals with equal results are in the order of `playerIds`. */
export function sortBestFirst(group: JudgedGoal[], playerIds: string[]): JudgedGoal[] {
  const getIndex = ({ goal }: JudgedGoal): number => playerIds.indexOf(goal.playerId);
  return [...group].sort((a, b) => getMargin(b) - getMargin(a) || getIndex(a) - getIndex(b));
}
