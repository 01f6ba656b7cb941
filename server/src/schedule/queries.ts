import { randomUUID } from 'node:crypto';
import { addLocalDays, type LocalDate } from '@cricket/core/calendar/localDate';
import type { ScheduleItem, SeriesChange, WeekItem } from '@cricket/core/contracts/schedule';
import { applySeriesChange } from '@cricket/core/schedule/applySeriesChange';
import { and, between, count, eq, getTableColumns, gt, inArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../database/database';
import { selectExcluded } from '../database/selectExcluded';
import { recordChanges, recordDeletions } from '../sync/changeLog';
import type { PlayerWrite } from '../sync/writePlayerData';
import { scheduleItems } from './tables';

interface WeekFilter {
  playerIds: string[];
  weekStart: LocalDate;
  /** Keeps only the items that this coach set. */
  coachId?: string;
}

/** The SQL form of `selectWeekItems`. */
export function getWeekItems(
  database: QueryExecutor,
  { playerIds, weekStart, coachId }: WeekFilter,
): Promise<WeekItem[]> {
  const following = alias(scheduleItems, 'following');
  return database
    .select({ ...getTableColumns(scheduleItems), followingCount: count(following.weekIndex) })
    .from(scheduleItems)
    .leftJoin(
      following,
      and(
        eq(following.seriesId, scheduleItems.seriesId),
        eq(following.playerId, scheduleItems.playerId),
        gt(following.weekIndex, scheduleItems.weekIndex),
      ),
    )
    .where(
      and(
        inArray(scheduleItems.playerId, playerIds),
        between(scheduleItems.date, weekStart, addLocalDays(weekStart, 6)),
        coachId ? eq(scheduleItems.coachId, coachId) : undefined,
      ),
    )
    .groupBy(scheduleItems.id);
}

/** Returns the number of items stored. An id that belongs to another player is skipped. */
export async function upsertItems(write: PlayerWrite, items: ScheduleItem[]): Promise<number> {
  if (items.length === 0) return 0;
  const { rowCount } = await write.transaction
    .insert(scheduleItems)
    .values(items)
    .onConflictDoUpdate({
      target: scheduleItems.id,
      set: selectExcluded(['date', 'drill', 'targetShots', 'focusParameter', 'notes', 'done']),
      setWhere: eq(scheduleItems.playerId, write.playerId),
    });
  return rowCount ?? 0;
}

export async function deleteItems(write: PlayerWrite, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await write.transaction
    .delete(scheduleItems)
    .where(and(inArray(scheduleItems.id, ids), eq(scheduleItems.playerId, write.playerId)));
  await recordDeletions(write, 'scheduleItems', ids);
}

/** Touches only the items that `coachId` set. */
export async function changeSeries(
  write: PlayerWrite,
  { seriesId, coachId }: { seriesId: string; coachId: string },
  change: SeriesChange,
): Promise<void> {
  const { transaction, playerId } = write;
  const items = await transaction
    .select()
    .from(scheduleItems)
    .where(
      and(
        eq(scheduleItems.seriesId, seriesId),
        eq(scheduleItems.playerId, playerId),
        eq(scheduleItems.coachId, coachId),
      ),
    );
  const series = { seriesId, playerId, coachId, items };
  const { upsertedItems, deletedIds } = applySeriesChange(series, change, randomUUID);
  await upsertItems(write, upsertedItems);
  await recordChanges(write, 'scheduleItems', upsertedItems);
  await deleteItems(write, deletedIds);
}
