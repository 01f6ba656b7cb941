import { addLocalDays, type LocalDate } from '@cricket/core/calendar/localDate';
import type { ScheduleItem, SeriesChange } from '@cricket/core/contracts/schedule';
import { applySeriesChange } from '@cricket/core/schedule/applySeriesChange';
import { Q, type Database } from '@nozbe/watermelondb';
import { switchMap, type Observable } from 'rxjs';
import { v4 as createUuid } from 'uuid';
import { prepareSyncedDelete, prepareSyncedUpsert } from './outbox';
import { commitChanges, Table } from './Table';

export const scheduleItemsTable = new Table<ScheduleItem>('scheduleItems', {
  playerId: { type: 'string' },
  coachId: { type: 'string', isOptional: true },
  seriesId: { type: 'string', isIndexed: true },
  weekIndex: { type: 'number' },
  date: { type: 'string', isIndexed: true },
  drill: { type: 'string' },
  targetShots: { type: 'number' },
  focusParameter: { type: 'string' },
  notes: { type: 'string' },
  done: { type: 'boolean' },
});

/** Emits all items of each series that has an item in the seven days from `weekStart`. */
export function observeSeriesOfWeek(
  database: Database,
  weekStart: LocalDate,
): Observable<ScheduleItem[]> {
  return scheduleItemsTable
    .observeRows(
      database,
      Q.where('date', Q.gte(weekStart)),
      Q.where('date', Q.lte(addLocalDays(weekStart, 6))),
    )
    .pipe(
      switchMap((weekItems) => {
        const seriesIds = weekItems.map(({ seriesId }) => seriesId);
        return scheduleItemsTable.observeRows(database, Q.where('seriesId', Q.oneOf(seriesIds)));
      }),
    );
}

/** Does nothing when the item has been deleted. */
export function setItemDone(database: Database, itemId: string, done: boolean): Promise<void> {
  return database.write(async () => {
    const item = await scheduleItemsTable.findRow(database, itemId);
    if (!item || item.done === done) return;
    await commitChanges(
      database,
      prepareSyncedUpsert(database, scheduleItemsTable, [{ ...item, done }]),
    );
  });
}

export function changeOwnSeries(
  database: Database,
  { seriesId, playerId }: Pick<ScheduleItem, 'seriesId' | 'playerId'>,
  change: SeriesChange,
): Promise<void> {
  return database.write(async () => {
    const items = await scheduleItemsTable.getRows(database, Q.where('seriesId', seriesId));
    const series = { seriesId, playerId, coachId: null, items };
    const { upsertedItems, deletedIds } = applySeriesChange(series, change, createUuid);
    await commitChanges(
      database,
      prepareSyncedUpsert(database, scheduleItemsTable, upsertedItems),
      prepareSyncedDelete(database, scheduleItemsTable, deletedIds),
    );
  });
}
