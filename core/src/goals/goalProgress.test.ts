import fc from 'fast-check';
import { createParams } from '../../test/factories';
import { createGoal } from '../../test/goalFactories';
import { getShotVerdicts, toDisplayProgress } from './goalProgress';
import { meetsTarget } from './judgeGoal';
import { toDisplayTarget } from './targets';

test.each([
  [95.6, { value: 96, distance: 4 }],
  [99.6, { value: 99.6, distance: 0.4 }],
  [99.99, { value: 99.9, distance: 0.1 }],
  [100, { value: 100, distance: 0 }],
])('an average of %d against at least 100 is shown as %j', (average, expectedProgress) => {
  expect(toDisplayProgress(createGoal(), average, 'kmh')).toEqual(expectedProgress);
});

test('a miss is never shown with a distance of zero', () => {
  const shortfalls = fc.double({ min: 0.0001, max: 5, noNaN: true });
  fc.assert(
    fc.property(shortfalls, fc.constantFrom('kmh', 'mph'), (shortfall, speedUnit) => {
      expect(toDisplayProgress(createGoal(), 100 - shortfall, speedUnit).distance).toBeGreaterThan(
        0,
      );
    }),
  );
});

test('the displayed average meets the displayed target exactly when the goal is met', () => {
  const goals = fc
    .record({
      comparison: fc.constantFrom('atLeast', 'atMost'),
      target: fc.integer({ min: 2000, max: 20_000 }).map((hundredthCount) => hundredthCount / 100),
    })
    .map(createGoal);
  const offsets = fc.integer({ min: -200, max: 200 }).map((hundredthCount) => hundredthCount / 100);
  fc.assert(
    fc.property(goals, offsets, fc.constantFrom('kmh', 'mph'), (goal, offset, speedUnit) => {
      const average = goal.target + offset;
      const displayedGoal = { ...goal, target: toDisplayTarget(goal, speedUnit) };
      const { value } = toDisplayProgress(goal, average, speedUnit);
      expect(meetsTarget(displayedGoal, value)).toBe(meetsTarget(goal, average));
    }),
    { numRuns: 2000 },
  );
});

describe('a shot', () => {
  const params = createParams({ maxBatSpeed: 104 });

  test('has a verdict only for a parameter with a goal', () => {
    expect(getShotVerdicts([createGoal()], '2027-01-08', params)).toEqual({ maxBatSpeed: true });
  });

  test('must meet both goals on one parameter', () => {
    const goals = [createGoal({ comparison: 'atMost', target: 102 }), createGoal()];
    expect(getShotVerdicts(goals, '2027-01-08', params)).toEqual({ maxBatSpeed: false });
  });

  test('has no verdict from a goal that was archived that day', () => {
    const goals = [createGoal({ target: 120, archivedDate: '2027-01-08' }), createGoal()];
    expect(getShotVerdicts(goals, '2027-01-08', params)).toEqual({ maxBatSpeed: true });
  });

  test('has no verdict from a goal that started later', () => {
    expect(getShotVerdicts([createGoal()], '2026-12-31', params)).toEqual({});
  });
});
