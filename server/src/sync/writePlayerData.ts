import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { playerVersions } from './tables';

/** One transaction on the synced rows of one player. */
export interface PlayerWrite {
  transaction: QueryExecutor;
  playerId: string;
  version: number;
  /** The client that will not pull these changes. Null sends them to every client. */
  clientId: string | null;
}

/** Versions follow the clock, so they still exceed the clients' cursors after a backup is restored. */
export const CLOCK_VERSION = sql`(extract(epoch FROM clock_timestamp()) * 1000)::bigint`;

/**
 * Runs `writeRows` in a transaction that holds the lock on the player's version row. Writers of one
 * player therefore commit in version order, and a pull cursor cannot pass an uncommitted change.
 */
export function writePlayerData<Result>(
  database: QueryExecutor,
  { playerId, clientId = null }: { playerId: string; clientId?: string | null },
  writeRows: (write: PlayerWrite) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const [{ version }] = await transaction
      .insert(playerVersions)
      .values({ playerId, version: CLOCK_VERSION })
      .onConflictDoUpdate({
        target: playerVersions.playerId,
        set: { version: sql`greatest(${playerVersions.version} + 1, ${CLOCK_VERSION})` },
      })
      .returning();
    return writeRows({ transaction, playerId, version, clientId });
  });
}
