import { getWeekStart, type LocalDate } from '@cricket/core/calendar/localDate';
import type { WeekItem } from '@cricket/core/contracts/schedule';
import { useEffect, useState } from 'react';
import type { QueryState } from '../../ui/QueryView';
import { groupDayItems } from './groupDayItems';
import { savedDates } from './savedDates';
import { useWeekItems } from './useWeekItems';

export interface ScheduleDay {
  date: LocalDate;
  selectDate: (date: LocalDate) => void;
  weekQuery: QueryState<WeekItem[]>;
  /** Each drill of `date` is one item, or the equal items of several players. */
  drills: WeekItem[][];
}

/** The selected day of a player's schedule, or of the squad's when `playerId` is null. */
export function useScheduleDay(playerId: string | null, today: LocalDate): ScheduleDay {
  const [selectedDate, selectDate] = useState<LocalDate | null>(null);
  const date = selectedDate ?? today;
  const weekQuery = useWeekItems(playerId, getWeekStart(date));

  useEffect(() => {
    const subscription = savedDates.subscribe(selectDate);
    return () => subscription.unsubscribe();
  }, []);

  return { date, selectDate, weekQuery, drills: groupDayItems(weekQuery.data ?? [], date) };
}
