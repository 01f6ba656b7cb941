import { Q, type Database } from '@nozbe/watermelondb';
import { v4 as createUuid } from 'uuid';
import { syncLogTable, type SyncLogEntry } from '../database/syncTables';
import type { Change } from '../database/Table';

export function prepareSyncLogEntry(
  database: Database,
  entry: Omit<SyncLogEntry, 'id'>,
): Promise<Change[]> {
  return syncLogTable.prepareUpsert(database, [{ ...entry, id: createUuid() }]);
}

/** Returns the latest version among the entries that match `clauses`, or 0. */
export async function readLatestVersion(
  database: Database,
  ...clauses: Q.Clause[]
): Promise<number> {
  const [entry] = await syncLogTable.getRows(
    database,
    ...clauses,
    Q.sortBy('version', Q.desc),
    Q.take(1),
  );
  return entry?.version ?? 0;
}
