import fc from 'fast-check';
import { createGoal, createGoalFields } from '../../test/goalFactories';
import { goalFieldsSchema } from '../contracts/goal';
import { PARAMETER_NAMES } from '../swing/parameters';
import { createGoalFormSchema } from './goalForm';
import { getTargetRange, toDisplayTarget } from './targets';

function parseForm(values, speedUnit = 'kmh', editedGoal = undefined) {
  return createGoalFormSchema(speedUnit, editedGoal).safeParse({
    ...createGoalFields(),
    playerIds: [createGoal().playerId],
    targetText: '100',
    ...values,
  });
}

function getMessages({ error }) {
  return error.issues.map(({ message }) => message);
}

test.each([
  [' 12 ', 12],
  ['7,5', 7.5],
  ['-7.5', -7.5],
  ['− 7', -7],
  ['+3', 3],
  [',5', 0.5],
  ['१२', 12],
])('the target %j is read as %d', (targetText, expectedTarget) => {
  const { data } = parseForm({ parameter: 'impactLiftAngle', targetText });
  expect(data.fields.target).toBe(expectedTarget);
});

test.each(['', 'fast', '1e2', '0x10', '1,2,3', '0', '125'])(
  'the target %j is refused with the range in the viewer’s unit',
  (targetText) => {
    expect(getMessages(parseForm({ targetText }, 'mph'))).toEqual([
      'Enter a number from 1 to 124 mph.',
    ]);
  },
);

test('a duration is read with its thousands comma', () => {
  const { data } = parseForm({ parameter: 'swingDuration', targetText: '1,200' });
  expect(data.fields.target).toBe(1200);
});

test('a target with two decimals is refused', () => {
  expect(getMessages(parseForm({ targetText: '99.95' }))).toEqual(['Use at most one decimal.']);
});

test('an end date before the start date is refused', () => {
  expect(getMessages(parseForm({ endDate: '2026-12-31' }))).toEqual([
    'Choose an end date on or after the start date.',
  ]);
});

test('a target typed in mph is shown as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 1240 }), (tenthCount) => {
      const { fields } = parseForm({ targetText: String(tenthCount / 10) }, 'mph').data;
      expect(toDisplayTarget(fields, 'mph')).toBe(tenthCount / 10);
    }),
  );
});

test('saving a km/h goal unchanged in mph keeps its target', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 200 }), (target) => {
      const goal = createGoal({ target });
      const targetText = String(toDisplayTarget(goal, 'mph'));
      expect(parseForm({ targetText }, 'mph', goal).data.fields.target).toBe(target);
    }),
  );
});

test.each(PARAMETER_NAMES)(
  'the server accepts both ends of the form’s range of %s',
  (parameter) => {
    for (const limit of getTargetRange(parameter, 'mph')) {
      const { fields } = parseForm({ parameter, targetText: String(limit) }, 'mph').data;
      expect(goalFieldsSchema.safeParse(fields).success).toBe(true);
    }
  },
);
