import { addLocalDays, type LocalDate } from '../calendar/localDate';
import type { ScheduleItem, WeekItem } from '../contracts/schedule';

function isFollowing(other: ScheduleItem, item: ScheduleItem): boolean {
  return (
    other.seriesId === item.seriesId &&
    other.playerId === item.playerId &&
    other.weekIndex > item.weekIndex
  );
}

/** Returns the items of the seven days from `weekStart`. */
export function selectWeekItems(items: ScheduleItem[], weekStart: LocalDate): WeekItem[] {
  const weekEnd = addLocalDays(weekStart, 6);
  return items
    .filter(({ date }) => weekStart <= date && date <= weekEnd)
    .map((item) => ({
      ...item,
      followingCount: items.filter((other) => isFollowing(other, item)).length,
    }));
}
