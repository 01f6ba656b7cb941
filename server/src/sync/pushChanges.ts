import type { Rejection, RowChange } from '@cricket/core/contracts/sync';
import { parseChanges, rejectUnknownTables } from '@cricket/core/sync/parseChanges';
import { omitDeletedRows, raiseVersions } from './changeLog';
import type { SyncedTable } from './SyncedTable';
import { SYNCED_TABLES } from './syncedTables';
import type { PlayerWrite } from './writePlayerData';

/** The phone has already deleted its copy of a row that the server keeps, so it pulls the row again. */
async function deleteRows(
  write: PlayerWrite,
  table: SyncedTable,
  ids: string[],
): Promise<Rejection[]> {
  const rejections = await table.deleteRows(write, ids);
  const keptIds = rejections.map(({ id }) => id);
  await raiseVersions({ ...write, clientId: null }, keptIds);
  return rejections;
}

/** Omits each insert-only change of a stored row, and makes the phone pull that row instead. */
async function omitStoredInserts(write: PlayerWrite, changes: RowChange[]): Promise<RowChange[]> {
  const insertIds = changes.filter(({ isInsertOnly }) => isInsertOnly).map(({ id }) => id);
  const storedIds = await raiseVersions({ ...write, clientId: null }, insertIds);
  return changes.filter(({ id }) => !storedIds.includes(id));
}

/** A late copy of a deleted row is acknowledged without being stored. */
export async function pushChanges(write: PlayerWrite, changes: RowChange[]): Promise<Rejection[]> {
  const rejections = rejectUnknownTables(SYNCED_TABLES, changes);
  const remainingChanges = await omitStoredInserts(write, changes);
  for (const table of SYNCED_TABLES) {
    const parsed = parseChanges(table, remainingChanges);
    rejections.push(...parsed.rejections);
    if (parsed.deletedIds.length > 0) {
      rejections.push(...(await deleteRows(write, table, parsed.deletedIds)));
    }
    const rows = await omitDeletedRows(write, parsed.rows);
    if (rows.length > 0) rejections.push(...(await table.upsertRows(write, rows)));
  }
  return rejections;
}
