import { createGoal } from '@cricket/core/test/goalFactories';
import { createPlanEntries } from './planEntries';

function getEntryTypes(goalCount, isExpanded) {
  const currentGroups = Array.from({ length: goalCount }, () => [{ goal: createGoal() }]);
  const plan = { currentGroups, drills: [], finishedGroups: [] };
  return createPlanEntries(plan, isExpanded).map(({ type }) => type);
}

test('six goals are all listed', () => {
  expect(getEntryTypes(6, false)).toEqual([...Array(6).fill('goal'), 'week']);
});

test('a seventh goal is collapsed', () => {
  expect(getEntryTypes(7, false)).toEqual([...Array(6).fill('goal'), 'expander', 'week']);
});

test('an expanded list has every goal', () => {
  expect(getEntryTypes(7, true)).toEqual([...Array(7).fill('goal'), 'week']);
});
