import fc from 'fast-check';
import { toDayNumber } from '../calendar/dayNumber';
import { containsDate, getPeriods } from './periods';

function getPeriod(interval, today, periodOffset = 0) {
  const [{ firstDate, lastDate }] = getPeriods({ interval, periodCount: 1, periodOffset }, today);
  return [firstDate, lastDate];
}

test.each([
  ['a Sunday ends its week', 'week', '2027-01-10', ['2027-01-04', '2027-01-10']],
  ['a Monday starts a week', 'week', '2027-01-11', ['2027-01-11', '2027-01-17']],
  ['a week spans the new year', 'week', '2027-01-01', ['2026-12-28', '2027-01-03']],
  ['a week counts 29 February', 'week', '2028-02-29', ['2028-02-28', '2028-03-05']],
  ['February of a leap year has 29 days', 'month', '2028-02-01', ['2028-02-01', '2028-02-29']],
  ['February of a common year has 28 days', 'month', '2027-02-28', ['2027-02-01', '2027-02-28']],
])('%s', (_, interval, today, expected) => {
  expect(getPeriod(interval, today)).toEqual(expected);
});

test('the month before 31 March is February', () => {
  expect(getPeriod('month', '2027-03-31', 1)).toEqual(['2027-02-01', '2027-02-28']);
});

test('the month before January is in the previous year', () => {
  expect(getPeriod('month', '2027-01-08', 1)).toEqual(['2026-12-01', '2026-12-31']);
});

describe('for any date', () => {
  const dates = fc
    .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const queries = fc.record({
    interval: fc.constantFrom('week', 'month'),
    periodCount: fc.integer({ min: 2, max: 52 }),
    periodOffset: fc.constant(0),
  });

  test('the last period contains today', () => {
    fc.assert(
      fc.property(queries, dates, (query, today) => {
        expect(containsDate(getPeriods(query, today).at(-1), today)).toBe(true);
      }),
    );
  });

  test('each period starts the day after the previous one ends', () => {
    fc.assert(
      fc.property(queries, dates, (query, today) => {
        const periods = getPeriods(query, today);
        const starts = periods.slice(1).map(({ firstDate }) => toDayNumber(firstDate));
        expect(starts).toEqual(
          periods.slice(0, -1).map(({ lastDate }) => toDayNumber(lastDate) + 1),
        );
      }),
    );
  });
});
