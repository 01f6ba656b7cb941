import { isDeepStrictEqual } from 'node:util';
import type { RowChange } from '@cricket/core/contracts/sync';
import { and, eq, gt } from 'drizzle-orm';
import { matchEntries } from './changeLog';
import { loadChanges } from './pullChanges';
import { changeLog } from './tables';
import type { PlayerWrite } from './writePlayerData';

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
  const newerEntries = await transaction
    .select()
    .from(changeLog)
    .where(
      and(
        matchEntries(playerId, [...pushedRowsById.keys()]),
        gt(changeLog.version, baseVersion),
        eq(changeLog.isDeleted, false),
      ),
    );
  return (await loadChanges(transaction, newerEntries))
    .filter(({ id, row }) => !isDeepStrictEqual(row, pushedRowsById.get(id)))
    .map(({ id }) => id);
}
