import { formatClock, formatDay, formatMinutes, formatWeek } from './format';

const TODAY = '2027-01-08';

test.each([
  [TODAY, 'Today'],
  ['2027-01-07', 'Thu 7 Jan'],
  ['2026-12-07', '7 Dec 2026'],
])('formats the day %s as %s', (date, expected) => {
  expect(formatDay(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-04', '4–10 January'],
  ['2026-12-28', '28 Dec – 3 Jan'],
  ['2026-12-07', '7–13 December 2026'],
])('formats the week of %s as %s', (weekStart, expected) => {
  expect(formatWeek(weekStart, TODAY)).toBe(expected);
});

test.each([
  [-5, '0:00'],
  [761_000, '12:41'],
  [3_729_000, '1:02:09'],
])('formats a clock of %d ms as %s', (durationMs, expected) => {
  expect(formatClock(durationMs)).toBe(expected);
});

test.each([
  [5000, '1 min'],
  [3_900_000, '1 h 5 min'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatMinutes(durationMs)).toBe(expected);
});
