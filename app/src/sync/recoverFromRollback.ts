import { Q, type Database } from '@nozbe/watermelondb';
import { prepareOutboxEntries, type OutboxOptions } from '../database/outbox';
import {
  outboxTable,
  syncLogTable,
  tombstonesTable,
  type SyncLogEntry,
} from '../database/syncTables';
import { commitChanges, matchIds } from '../database/Table';
import { rewindPullCursor } from './pullQueries';
import { SYNCED_TABLES } from './syncedTables';
import { readLatestVersion } from './syncLog';

/**
 * Returns to the outbox what this phone exchanged in the writes that the server has lost. A log entry
 * is deleted last, so the server refuses this phone again if the recovery is interrupted.
 */
export async function recoverFromRollback(
  database: Database,
  retainedVersion: number,
): Promise<void> {
  const isRetained = Q.where('version', Q.lte(retainedVersion));
  await rewindPullCursor(database, await readLatestVersion(database, isRetained));

  const isLost = Q.where('version', Q.gt(retainedVersion));
  for (const logEntry of await syncLogTable.getRows(database, isLost))
    await database.write(() => requeueLogEntry(database, logEntry));
}

async function requeueLogEntry(
  database: Database,
  { id, editedIds, copiedIds }: SyncLogEntry,
): Promise<void> {
  await requeueDeletions(database, await omitQueuedIds(database, [...editedIds, ...copiedIds]));
  await requeueRows(database, editedIds, { isInsertOnly: false });
  await requeueRows(database, await omitQueuedIds(database, copiedIds), { isInsertOnly: true });
  await commitChanges(database, syncLogTable.prepareDeleteByIds(database, [id]));
}

async function omitQueuedIds(database: Database, ids: string[]): Promise<string[]> {
  const entries = await outboxTable.getRows(database, matchIds(ids));
  return ids.filter((id) => !entries.some((entry) => entry.id === id));
}

async function requeueDeletions(database: Database, ids: string[]): Promise<void> {
  for (const { id, tableName } of await tombstonesTable.getRows(database, matchIds(ids)))
    await commitChanges(database, prepareOutboxEntries(database, tableName, [id]));
}

async function requeueRows(
  database: Database,
  ids: string[],
  options: OutboxOptions,
): Promise<void> {
  for (const table of SYNCED_TABLES)
    await commitChanges(database, table.prepareRequeuedRows(database, ids, options));
}
