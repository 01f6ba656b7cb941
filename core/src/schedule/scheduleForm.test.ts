import { scheduleFormSchema } from './scheduleForm';

const targetShotsSchema = scheduleFormSchema.shape.targetShots;

test.each([
  [' 30 ', 30],
  ['1,000', 1000],
  ['৩০', 30],
])('the target shots %j are read as %d', (text, expectedCount) => {
  expect(targetShotsSchema.parse(text)).toBe(expectedCount);
});

test.each(['', 'many', '0', '-3', '2,5', '1e2', '5001'])(
  'the target shots %j are refused with the range',
  (text) => {
    expect(targetShotsSchema.safeParse(text).error.issues[0].message).toBe(
      'Enter a whole number from 1 to 5000.',
    );
  },
);
