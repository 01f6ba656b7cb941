import { addLocalDays, type LocalDate } from '../calendar/localDate';
import { averageSessions } from './judgeGoal';
import type { SessionSum } from './sessionSum';

export const CURRENT_AVERAGE_WEEK_COUNT = 4;

export function getCurrentAverageDates(today: LocalDate): {
  startDate: LocalDate;
  endDate: LocalDate;
} {
  return { startDate: addLocalDays(today, 1 - 7 * CURRENT_AVERAGE_WEEK_COUNT), endDate: today };
}

/** Returns null when the player has no shots within `getCurrentAverageDates`. */
export function getCurrentAverage(sessions: SessionSum[], today: LocalDate): number | null {
  const { startDate, endDate } = getCurrentAverageDates(today);
  const recentSessions = sessions.filter(
    ({ localDate }) => startDate <= localDate && localDate <= endDate,
  );
  return recentSessions.length > 0 ? averageSessions(recentSessions).average : null;
}
