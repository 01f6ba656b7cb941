import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date as "yyyy-MM-dd", with no time zone. Such strings sort chronologically. */
export type LocalDate = string;

/** Returns the date of `time` in the time zone of this device. */
export function toLocalDate(time: number | Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 'yyyy-MM'.length)}-01`;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseISO(date)));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, dayIndex) => addLocalDays(weekStart, dayIndex));
}
