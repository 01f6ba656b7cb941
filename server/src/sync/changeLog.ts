import { TOP_PRIORITY } from '@cricket/core/sync/priority';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { selectExcluded } from '../database/selectExcluded';
import { selectUnnested } from '../database/selectUnnested';
import { notifyPlayerChange } from '../live/notifications';
import { changeLog } from './tables';
import type { PlayerWrite } from './writePlayerData';

interface ChangedRow {
  id: string;
  /** Defaults to `TOP_PRIORITY`. */
  priority?: number;
}

export function matchEntries(playerId: string, rowIds: string[]): SQL {
  return sql`${changeLog.playerId} = ${playerId} AND ${changeLog.rowId} = ANY(${sql.param(rowIds)})`;
}

async function upsertEntries(
  { transaction, playerId, version, clientId }: PlayerWrite,
  { tableName, isDeleted }: { tableName: string; isDeleted: boolean },
  rows: ChangedRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const commonFields = { playerId, tableName, version, isDeleted, clientId };
  const entries = rows.map(({ id, priority = TOP_PRIORITY }) => ({
    ...commonFields,
    rowId: id,
    priority,
  }));
  await transaction
    .insert(changeLog)
    .select(selectUnnested(changeLog, entries))
    .onConflictDoUpdate({
      target: [changeLog.rowId, changeLog.playerId, changeLog.tableName],
      set: { version, isDeleted, clientId, ...selectExcluded(['priority']) },
    });
  await notifyPlayerChange(transaction, playerId, tableName);
}

/** Makes the player's phones pull the inserted or updated `rows`. */
export function recordChanges(
  write: PlayerWrite,
  tableName: string,
  rows: ChangedRow[],
): Promise<void> {
  return upsertEntries(write, { tableName, isDeleted: false }, rows);
}

/** Makes the player's phones delete the rows. Their ids can never be synced again. */
export function recordDeletions(
  write: PlayerWrite,
  tableName: string,
  ids: string[],
): Promise<void> {
  return upsertEntries(
    write,
    { tableName, isDeleted: true },
    ids.map((id) => ({ id })),
  );
}

/** For pushed rows that equal the stored ones: makes an earlier push stale, and notifies no coach. */
export async function raiseVersions(
  { transaction, playerId, version, clientId }: PlayerWrite,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.update(changeLog).set({ version, clientId }).where(matchEntries(playerId, ids));
}

/** Returns those of `ids` that have a tombstone. */
export async function getDeletedIds(
  { transaction, playerId }: PlayerWrite,
  ids: string[],
): Promise<Set<string>> {
  const tombstones = await transaction
    .select({ rowId: changeLog.rowId })
    .from(changeLog)
    .where(and(matchEntries(playerId, ids), eq(changeLog.isDeleted, true)));
  return new Set(tombstones.map(({ rowId }) => rowId));
}

export async function omitDeletedRows<Row extends { id: string }>(
  write: PlayerWrite,
  rows: Row[],
): Promise<Row[]> {
  if (rows.length === 0) return [];
  const deletedIds = await getDeletedIds(
    write,
    rows.map(({ id }) => id),
  );
  return rows.filter(({ id }) => !deletedIds.has(id));
}
