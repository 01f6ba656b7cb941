import { createRandom } from '../../dev/random';
import { createScheduleFields } from '../../test/goalFactories';
import { applySeriesChange } from './applySeriesChange';

const { createUuid } = createRandom(3);
const SERIES_KEY = { seriesId: createUuid(), playerId: createUuid(), coachId: null };

function applyChange(items, change) {
  return applySeriesChange({ ...SERIES_KEY, items }, change, createUuid);
}

function createItems(date, weekCount) {
  return applyChange([], { type: 'create', fields: createScheduleFields({ date }), weekCount })
    .upsertedItems;
}

test.each([
  ['a year boundary', '2026-12-28', '2027-01-04'],
  ['29 February', '2028-02-23', '2028-03-01'],
  ['the start of daylight saving', '2027-03-26', '2027-04-02'],
  ['the end of daylight saving', '2027-10-29', '2027-11-05'],
])('a series keeps its weekday across %s', (_, firstDate, secondDate) => {
  expect(createItems(firstDate, 2).map(({ date }) => date)).toEqual([firstDate, secondDate]);
});

test('a repeated create with fewer weeks deletes the surplus items', () => {
  const items = createItems('2027-01-08', 3);
  expect(
    applyChange(items, { type: 'create', fields: createScheduleFields(), weekCount: 2 }),
  ).toEqual({
    upsertedItems: items.slice(0, 2),
    deletedIds: [items[2].id],
  });
});

describe('an update', () => {
  const fields = createScheduleFields({ date: '2027-01-13', targetShots: 12 });
  const change = { type: 'update', fields, weekIndex: 1, includesFollowing: false };

  test('changes one item', () => {
    const items = createItems('2027-01-08', 3);
    expect(applyChange(items, change).upsertedItems).toEqual([{ ...items[1], ...fields }]);
  });

  test('moves the following items to the new weekday', () => {
    const { upsertedItems } = applyChange(createItems('2027-01-08', 3), {
      ...change,
      includesFollowing: true,
    });
    expect(upsertedItems.map(({ date }) => date)).toEqual(['2027-01-13', '2027-01-20']);
  });

  test('keeps an item done', () => {
    const items = createItems('2027-01-08', 2).map((item) => ({ ...item, done: true }));
    expect(applyChange(items, change).upsertedItems).toMatchObject([{ done: true }]);
  });
});

test.each([
  [false, [1]],
  [true, [1, 2]],
])('a delete with includesFollowing %s removes the weeks %j', (includesFollowing, weekIndexes) => {
  const items = createItems('2027-01-08', 3);
  const { deletedIds } = applyChange(items, { type: 'delete', weekIndex: 1, includesFollowing });
  expect(deletedIds).toEqual(weekIndexes.map((index) => items[index].id));
});
