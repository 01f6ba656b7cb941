import type { Rollback } from '@cricket/core/contracts/sync';
import { Q, type Database } from '@nozbe/watermelondb';
import { prepareOutboxEntries } from '../database/outbox';
import { outboxTable, syncLogTable, tombstonesTable } from '../database/syncTables';
import { combineChanges, commitChanges, matchIds, type Change } from '../database/Table';
import { rewindPullCursor } from './pullQueries';
import { SYNCED_TABLES } from './syncedTables';
import { readLatestVersion } from './syncLog';

/**
 * Returns to the outbox what this phone exchanged in the writes that the server has lost. A log entry
 * is deleted last, so the server refuses this phone again if the recovery is interrupted.
 */
export async function recoverFromRollback(
  database: Database,
  { retainedVersion, rewrittenIds }: Rollback,
): Promise<void> {
  const isRetained = Q.where('version', Q.lte(retainedVersion));
  await rewindPullCursor(database, await readLatestVersion(database, isRetained));

  const rewrittenIdSet = new Set(rewrittenIds);
  const isLost = Q.where('version', Q.gt(retainedVersion));
  for (const { id, direction, rowIds } of await syncLogTable.getRows(database, isLost)) {
    // A pulled row is not this phone's edit, so it gives way to the server's newer one.
    const requeuedIds =
      direction === 'push' ? rowIds : rowIds.filter((rowId) => !rewrittenIdSet.has(rowId));
    await database.write(async () => {
      await commitChanges(database, prepareRequeuedDeletions(database, rowIds));
      for (const table of SYNCED_TABLES)
        await commitChanges(database, table.prepareRequeuedRows(database, requeuedIds));
      await commitChanges(database, syncLogTable.prepareDeleteByIds(database, [id]));
    });
  }
}

async function prepareRequeuedDeletions(database: Database, ids: string[]): Promise<Change[]> {
  const queuedIds = (await outboxTable.getRows(database, matchIds(ids))).map(({ id }) => id);
  const tombstones = await tombstonesTable.getRows(database, matchIds(ids));
  return combineChanges(
    ...tombstones
      .filter(({ id }) => !queuedIds.includes(id))
      .map(({ id, tableName }) => prepareOutboxEntries(database, tableName, [id])),
  );
}
