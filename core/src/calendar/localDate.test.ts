import { addLocalDays, getWeekStart } from './localDate';

test.each([
  ['2027-01-04', '2027-01-04'],
  ['2027-01-10', '2027-01-04'],
  ['2027-01-01', '2026-12-28'],
])('the week of %s starts on Monday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

test('adds days across 29 February', () => {
  expect(addLocalDays('2028-02-28', 2)).toBe('2028-03-01');
});
