import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { WeekItem } from '@cricket/core/contracts/schedule';
import { groupItems } from '@cricket/core/groupItems';

/** Is equal for the items that players share. An item that was edited for one player has its own key. */
export function getGroupKey({
  seriesId,
  weekIndex,
  drill,
  targetShots,
  focusParameter,
  notes,
}: WeekItem): string {
  return JSON.stringify([drill, seriesId, weekIndex, targetShots, focusParameter, notes]);
}

/** Returns the groups of `date`, sorted by drill. */
export function groupDayItems(items: WeekItem[], date: LocalDate): WeekItem[][] {
  const dayItems = items.filter((item) => item.date === date);
  return groupItems(dayItems, getGroupKey).sort(([a], [b]) =>
    getGroupKey(a) < getGroupKey(b) ? -1 : 1,
  );
}
