import { addLocalDays, type LocalDate } from '@cricket/core/calendar/localDate';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** Shown in place of a missing value. */
export const NO_VALUE = '–';

/** "1 shot", "24 shots". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Today", "Thu 7 Jan", or "7 Dec 2026" in another year. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return format(
    parseISO(date),
    isSameYear(parseISO(date), parseISO(today)) ? 'EEE d MMM' : 'd MMM yyyy',
  );
}

/** "4–10 January" or "28 Dec – 3 Jan", followed by the year when it is not today's. */
export function formatWeek(weekStart: LocalDate, today: LocalDate): string {
  const [monday, sunday] = [parseISO(weekStart), parseISO(addLocalDays(weekStart, 6))];
  const year = isSameYear(sunday, parseISO(today)) ? '' : format(sunday, ' yyyy');
  return isSameMonth(monday, sunday)
    ? `${format(monday, 'd')}–${format(sunday, 'd MMMM')}${year}`
    : `${format(monday, 'd MMM')} – ${format(sunday, 'd MMM')}${year}`;
}

/** "17 min", "1 h 5 min". Never less than one minute. */
export function formatMinutes(durationMs: number): string {
  const minuteCount = Math.max(1, Math.round(durationMs / 60_000));
  return minuteCount < 60
    ? `${minuteCount} min`
    : `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}

/** "12:41", "1:02:09". */
export function formatClock(durationMs: number): string {
  const secondCount = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(secondCount / 3600);
  const minutes = String(Math.floor(secondCount / 60) % 60);
  const seconds = String(secondCount % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
