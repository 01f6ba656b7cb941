import { createRollbackError } from '@cricket/core/contracts/sync';
import { and, eq, lte, max, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { defineQuery } from '../database/defineQuery';
import { versionHistory } from './tables';

const selectRetainedVersion = defineQuery('select_retained_version', (database) =>
  database
    .select({ version: max(versionHistory.version) })
    .from(versionHistory)
    .where(
      and(
        eq(versionHistory.playerId, sql.placeholder('playerId')),
        lte(versionHistory.version, sql.placeholder('baseVersion')),
      ),
    ),
);

/** Returns the latest version up to `baseVersion` that the database holds, or 0. */
export async function getRetainedVersion(
  database: QueryExecutor,
  playerId: string,
  baseVersion: number,
): Promise<number> {
  const [{ version }] = await selectRetainedVersion(database, { playerId, baseVersion });
  return version ?? 0;
}

/** Throws `conflict` if the database lacks the write of `baseVersion`. */
export async function requireBaseVersion(
  database: QueryExecutor,
  playerId: string,
  baseVersion: number,
): Promise<void> {
  const retainedVersion = await getRetainedVersion(database, playerId, baseVersion);
  if (retainedVersion !== baseVersion) throw createRollbackError();
}
