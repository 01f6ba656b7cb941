import type { LocalDate } from '@cricket/core/calendar/localDate';
import { DEFAULT_TIME_ZONE, toZonedDate } from '@cricket/core/goals/timeZone';
import { inArray } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { playerTimeZones } from './tables';

/** Returns the date of `time` in the time zone of each player, by player id. */
export async function getPlayerDates(
  database: QueryExecutor,
  playerIds: string[],
  time: number,
): Promise<Record<string, LocalDate>> {
  const rows = await database
    .select()
    .from(playerTimeZones)
    .where(inArray(playerTimeZones.playerId, playerIds));
  const timeZones = new Map(rows.map(({ playerId, timeZone }) => [playerId, timeZone]));
  return Object.fromEntries(
    playerIds.map((id) => [id, toZonedDate(time, timeZones.get(id) ?? DEFAULT_TIME_ZONE)]),
  );
}

export async function saveTimeZone(
  database: QueryExecutor,
  playerId: string,
  timeZone: string,
): Promise<void> {
  await database
    .insert(playerTimeZones)
    .values({ playerId, timeZone })
    .onConflictDoUpdate({ target: playerTimeZones.playerId, set: { timeZone } });
}
