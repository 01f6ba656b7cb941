import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { toLocalDate, type LocalDate } from '../calendar/localDate';
import type { DateRange, ReportQuery } from '../contracts/report';

const CALENDARS = {
  week: { getStart: startOfISOWeek, addPeriods: addWeeks },
  month: { getStart: startOfMonth, addPeriods: addMonths },
};

/** Returns whole weeks (Monday to Sunday) or months, oldest first. */
export function getPeriods(
  query: Pick<ReportQuery, 'interval' | 'periodCount' | 'periodOffset'>,
  today: LocalDate,
): DateRange[] {
  const { interval, periodCount, periodOffset } = query;
  const { getStart, addPeriods } = CALENDARS[interval];
  const firstStart = addPeriods(getStart(parseISO(today)), 1 - periodCount - periodOffset);
  return Array.from({ length: periodCount }, (_, index) => ({
    firstDate: toLocalDate(addPeriods(firstStart, index)),
    lastDate: toLocalDate(addDays(addPeriods(firstStart, index + 1), -1)),
  }));
}

/** `periods` must be oldest first and not empty. */
export function joinPeriods(periods: DateRange[]): DateRange {
  return { firstDate: periods[0].firstDate, lastDate: periods[periods.length - 1].lastDate };
}

export function containsDate({ firstDate, lastDate }: DateRange, date: LocalDate): boolean {
  return firstDate <= date && date <= lastDate;
}
