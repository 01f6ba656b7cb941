import type { LocalDate } from '../calendar/localDate';

/** Applies to a player until their phone reports a time zone. */
export const DEFAULT_TIME_ZONE = 'UTC';

/** Returns the date of `time` in the IANA zone `timeZone`. Throws a RangeError for an unknown zone. */
export function toZonedDate(time: number, timeZone: string): LocalDate {
  // Swedish dates have the ISO 8601 form.
  return new Date(time).toLocaleDateString('sv-SE', { timeZone });
}

export function isTimeZone(name: string): boolean {
  try {
    toZonedDate(0, name);
    return true;
  } catch {
    return false;
  }
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
