import { toZonedDate } from './timeZone';

test.each([
  ['a half-hour offset', 'Asia/Kolkata', '2027-01-08T18:30Z', '2027-01-08', '2027-01-09'],
  ['a 23-hour day', 'Europe/London', '2027-03-28T23:00Z', '2027-03-28', '2027-03-29'],
  ['a 25-hour day', 'Europe/London', '2027-11-01T00:00Z', '2027-10-31', '2027-11-01'],
  ['a new year', 'Pacific/Auckland', '2026-12-31T11:00Z', '2026-12-31', '2027-01-01'],
  ['29 February', 'America/Barbados', '2028-02-29T04:00Z', '2028-02-28', '2028-02-29'],
])('the date changes at local midnight with %s', (_, timeZone, midnight, dateBefore, dateAfter) => {
  expect(toZonedDate(Date.parse(midnight) - 1, timeZone)).toBe(dateBefore);
  expect(toZonedDate(Date.parse(midnight), timeZone)).toBe(dateAfter);
});
