import type { JudgedGoal } from '@cricket/core/contracts/goal';
import type { WeekItem } from '@cricket/core/contracts/schedule';
import { getGroupKey } from '../schedule/groupDayItems';

/** Keeps the schedule within reach under a long list of goals. */
const COLLAPSED_GOAL_COUNT = 6;

export type PlanEntry = { id: string } & (
  | { type: 'goal'; group: JudgedGoal[] }
  | { type: 'drill'; items: WeekItem[] }
  | { type: 'expander' | 'week' | 'finishedHeader' }
);

interface Plan {
  currentGroups: JudgedGoal[][];
  drills: WeekItem[][];
  finishedGroups: JudgedGoal[][];
}

function toGoalEntry(group: JudgedGoal[]): PlanEntry {
  return { type: 'goal', id: group[0].goal.id, group };
}

function toDrillEntry(items: WeekItem[]): PlanEntry {
  return { type: 'drill', id: getGroupKey(items[0]), items };
}

export function createPlanEntries(
  { currentGroups, drills, finishedGroups }: Plan,
  isExpanded: boolean,
): PlanEntry[] {
  const shownGroups = isExpanded ? currentGroups : currentGroups.slice(0, COLLAPSED_GOAL_COUNT);
  const entries = shownGroups.map(toGoalEntry);
  if (shownGroups.length < currentGroups.length) entries.push({ type: 'expander', id: 'expander' });
  entries.push({ type: 'week', id: 'week' }, ...drills.map(toDrillEntry));
  if (finishedGroups.length > 0) entries.push({ type: 'finishedHeader', id: 'finishedHeader' });
  return [...entries, ...finishedGroups.map(toGoalEntry)];
}
