import type { Rejection, RowChange } from '@cricket/core/contracts/sync';
import { parseChanges, rejectUnknownTables } from '@cricket/core/sync/parseChanges';
import { omitDeletedRows } from './changeLog';
import { SYNCED_TABLES } from './syncedTables';
import type { PlayerWrite } from './writePlayerData';

/** A late copy of a deleted row is acknowledged without being stored. */
export async function pushChanges(write: PlayerWrite, changes: RowChange[]): Promise<Rejection[]> {
  const rejections = rejectUnknownTables(SYNCED_TABLES, changes);
  for (const table of SYNCED_TABLES) {
    const parsed = parseChanges(table, changes);
    rejections.push(...parsed.rejections);
    if (parsed.deletedIds.length > 0) {
      rejections.push(...(await table.deleteRows(write, parsed.deletedIds)));
    }
    const rows = await omitDeletedRows(write, parsed.rows);
    if (rows.length > 0) rejections.push(...(await table.upsertRows(write, rows)));
  }
  return rejections;
}
