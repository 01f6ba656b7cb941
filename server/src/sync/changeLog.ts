import { TOP_PRIORITY } from '@cricket/core/sync/priority';
import { and, eq, sql } from 'drizzle-orm';
import { createPlaceholder, defineQuery } from '../database/defineQuery';
import { selectExcluded } from '../database/selectExcluded';
import { selectUnnested, toColumnArrays } from '../database/selectUnnested';
import { notifyPlayerChange } from '../live/notifications';
import { changeLog } from './tables';
import type { PlayerWrite } from './writePlayerData';

interface ChangedRow {
  id: string;
  /** Defaults to `TOP_PRIORITY`. */
  priority?: number;
}

/** Takes the placeholders `playerId` and `rowIds`. */
export const IS_REQUESTED_ENTRY = and(
  eq(changeLog.playerId, sql.placeholder('playerId')),
  sql`${changeLog.rowId} = ANY(${sql.placeholder('rowIds')})`,
);

const upsertEntryRows = defineQuery('upsert_change_log', (database) =>
  database
    .insert(changeLog)
    .select(selectUnnested(changeLog))
    .onConflictDoUpdate({
      target: [changeLog.rowId, changeLog.playerId, changeLog.tableName],
      set: selectExcluded(['version', 'isDeleted', 'clientId', 'priority']),
    }),
);

const updateVersions = defineQuery('update_change_log_versions', (database) =>
  database
    .update(changeLog)
    .set({
      version: createPlaceholder('version', changeLog.version),
      clientId: createPlaceholder('clientId', changeLog.clientId),
    })
    .where(IS_REQUESTED_ENTRY)
    .returning({ rowId: changeLog.rowId }),
);

const selectTombstones = defineQuery('select_tombstones', (database) =>
  database
    .select({ rowId: changeLog.rowId })
    .from(changeLog)
    .where(and(IS_REQUESTED_ENTRY, eq(changeLog.isDeleted, true))),
);

async function upsertEntries(
  { transaction, playerId, version, clientId, shouldNotifyCoach = true }: PlayerWrite,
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
  await upsertEntryRows(transaction, toColumnArrays(changeLog, entries));
  if (shouldNotifyCoach) await notifyPlayerChange(transaction, playerId, tableName);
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

/**
 * Records the write for rows that a push left unchanged, and notifies no coach. Returns those of `ids`
 * that have an entry.
 */
export async function raiseVersions(
  { transaction, playerId, version, clientId }: PlayerWrite,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const entries = await updateVersions(transaction, { playerId, rowIds: ids, version, clientId });
  return entries.map(({ rowId }) => rowId);
}

/** Returns those of `ids` that have a tombstone. */
export async function getDeletedIds(
  { transaction, playerId }: PlayerWrite,
  ids: string[],
): Promise<Set<string>> {
  const tombstones = await selectTombstones(transaction, { playerId, rowIds: ids });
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
