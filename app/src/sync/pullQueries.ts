import type { PullCursor, PullPage, RowChange } from '@cricket/core/contracts/sync';
import { parseChanges } from '@cricket/core/sync/parseChanges';
import type { Database } from '@nozbe/watermelondb';
import { prepareTombstones } from '../database/outbox';
import { outboxTable, tombstonesTable } from '../database/syncTables';
import { commitChanges, matchIds } from '../database/Table';
import type { SyncedTable } from './SyncedTable';
import { SYNCED_TABLES } from './syncedTables';
import { prepareSyncLogEntry } from './syncLog';

const CURSOR_KEY = 'pullCursor';

/** Returns null before the first page. */
export async function readPullCursor(database: Database): Promise<PullCursor | null> {
  return (await database.localStorage.get<PullCursor>(CURSOR_KEY)) ?? null;
}

/** Makes the next pull start at `maxVersion` or before it. */
export async function rewindPullCursor(database: Database, maxVersion: number): Promise<void> {
  const version = Math.min((await readPullCursor(database))?.version ?? 0, maxVersion);
  await database.localStorage.set(CURSOR_KEY, { version, scan: null } satisfies PullCursor);
}

/** Saves the cursor last. After an interruption the page is pulled again, which changes no row twice. */
export function storePullPage(
  database: Database,
  { changes, version, cursor }: PullPage,
): Promise<void> {
  return database.write(async () => {
    for (const table of SYNCED_TABLES) await storeTableChanges(database, table, changes);
    if (changes.length > 0) {
      const copiedIds = changes.map(({ id }) => id);
      await commitChanges(
        database,
        prepareSyncLogEntry(database, { version, editedIds: [], copiedIds }),
      );
    }
    await database.localStorage.set(CURSOR_KEY, cursor);
  });
}

async function storeTableChanges(
  database: Database,
  table: SyncedTable,
  changes: RowChange[],
): Promise<void> {
  const { rows, deletedIds, rejections } = parseChanges(table, changes);
  if (rejections.length > 0) {
    throw new Error(`pulled row ${rejections[0].id} is invalid: ${rejections[0].message}`);
  }
  if (deletedIds.length > 0) {
    await commitChanges(
      database,
      table.preparePulledDeletions(database, deletedIds),
      prepareTombstones(database, table.name, deletedIds),
    );
  }
  if (rows.length > 0) {
    const unchangedRows = await omitLocallyChangedRows(database, rows);
    await commitChanges(database, table.preparePulledRows(database, unchangedRows));
  }
}

async function omitLocallyChangedRows<Row extends { id: string }>(
  database: Database,
  rows: Row[],
): Promise<Row[]> {
  const isPulled = matchIds(rows.map(({ id }) => id));
  const localChanges = [
    ...(await outboxTable.getRows(database, isPulled)),
    ...(await tombstonesTable.getRows(database, isPulled)),
  ];
  const changedIds = new Set(localChanges.map(({ id }) => id));
  return rows.filter(({ id }) => !changedIds.has(id));
}
