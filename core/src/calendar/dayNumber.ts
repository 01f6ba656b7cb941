import { millisecondsInDay } from 'date-fns/constants';
import type { LocalDate } from './localDate';

/** Returns the days since 1970-01-01. A date alone parses as UTC, which has no daylight saving. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}
