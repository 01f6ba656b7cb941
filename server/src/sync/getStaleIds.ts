import { isDeepStrictEqual } from 'node:util';
import type { RowChange } from '@cricket/core/contracts/sync';
import { and, eq, gt, sql } from 'drizzle-orm';
import { defineQuery } from '../database/defineQuery';
import { IS_REQUESTED_ENTRY } from './changeLog';
import { loadChanges } from './pullChanges';
import { changeLog } from './tables';
import type { PlayerWrite } from './writePlayerData';

const selectNewerEntries = defineQuery('select_newer_entries', (database) =>
  database
    .select()
    .from(changeLog)
    .where(
      and(
        IS_REQUESTED_ENTRY,
        gt(changeLog.version, sql.placeholder('baseVersion')),
        eq(changeLog.isDeleted, false),
      ),
    ),
);

/**
 * Returns the ids of the `changes` that would alter a row written after `baseVersion`. A deletion is
 * never stale.
 */
export async function getStaleIds(
  { transaction, playerId }: PlayerWrite,
  changes: RowChange[],
  baseVersion: number,
): Promise<string[]> {
  const upserts = changes.filter(({ row }) => row !== null);
  const pushedRowsById = new Map(upserts.map(({ id, row }) => [id, row]));
  const rowIds = [...pushedRowsById.keys()];
  const newerEntries = await selectNewerEntries(transaction, { playerId, rowIds, baseVersion });
  return (await loadChanges(transaction, newerEntries))
    .filter(({ id, row }) => !isDeepStrictEqual(row, pushedRowsById.get(id)))
    .map(({ id }) => id);
}
