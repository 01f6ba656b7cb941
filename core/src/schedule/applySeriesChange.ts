import { addLocalDays } from '../calendar/localDate';
import type { ScheduleFields, ScheduleItem, SeriesChange } from '../contracts/schedule';

/** One player's part of a series. */
interface Series extends Pick<ScheduleItem, 'seriesId' | 'playerId' | 'coachId'> {
  items: ScheduleItem[];
}

interface SeriesWrites {
  upsertedItems: ScheduleItem[];
  deletedIds: string[];
}

function addWeeks(fields: ScheduleFields, weekCount: number): ScheduleFields {
  return { ...fields, date: addLocalDays(fields.date, 7 * weekCount) };
}

/** Applying a change twice gives the same items as applying it once, and no change resets `done`. */
export function applySeriesChange(
  { items, ...seriesKey }: Series,
  change: SeriesChange,
  createId: () => string,
): SeriesWrites {
  if (change.type === 'create') {
    const upsertedItems = Array.from({ length: change.weekCount }, (_, weekIndex) => {
      const storedItem = items.find((item) => item.weekIndex === weekIndex);
      const item = storedItem ?? { ...seriesKey, id: createId(), weekIndex, done: false };
      return { ...item, ...addWeeks(change.fields, weekIndex) };
    });
    const surplusItems = items.filter(({ weekIndex }) => weekIndex >= change.weekCount);
    return { upsertedItems, deletedIds: surplusItems.map(({ id }) => id) };
  }

  const selectedItems = items.filter(({ weekIndex }) =>
    change.includesFollowing ? weekIndex >= change.weekIndex : weekIndex === change.weekIndex,
  );
  if (change.type === 'delete') {
    return { upsertedItems: [], deletedIds: selectedItems.map(({ id }) => id) };
  }
  const upsertedItems = selectedItems.map((item) => ({
    ...item,
    ...addWeeks(change.fields, item.weekIndex - change.weekIndex),
  }));
  return { upsertedItems, deletedIds: [] };
}
