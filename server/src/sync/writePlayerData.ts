import { eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { defineQuery } from '../database/defineQuery';
import { playerVersions, versionHistory } from './tables';

/** One transaction on the synced rows of one player. */
export interface PlayerWrite {
  transaction: QueryExecutor;
  playerId: string;
  version: number;
  /** The client that will not pull these changes. Null sends them to every client. */
  clientId: string | null;
  /** False for rows that are hidden from the coach, because a notification tells when they changed. */
  shouldNotifyCoach?: boolean;
}

/** Versions follow the clock, so that one lost in the restore of a backup is not issued again. */
export const CLOCK_VERSION = sql`(extract(epoch FROM clock_timestamp()) * 1000)::bigint`;

const selectVersion = defineQuery('select_player_version', (database) =>
  database
    .select()
    .from(playerVersions)
    .where(eq(playerVersions.playerId, sql.placeholder('playerId'))),
);

/** For a cursor, call before reading the rows: a write that commits in between has a later version. */
export async function getPlayerVersion(database: QueryExecutor, playerId: string): Promise<number> {
  const [row] = await selectVersion(database, { playerId });
  return row?.version ?? 0;
}

const advanceVersion = defineQuery('advance_player_version', (database) => {
  const advanced = database.$with('advanced').as(
    database
      .insert(playerVersions)
      .values({ playerId: sql.placeholder('playerId'), version: CLOCK_VERSION })
      .onConflictDoUpdate({
        target: playerVersions.playerId,
        set: { version: sql`greatest(${playerVersions.version} + 1, ${CLOCK_VERSION})` },
      })
      .returning(),
  );
  return database
    .with(advanced)
    .insert(versionHistory)
    .select(database.select().from(advanced))
    .returning();
});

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
    const [{ version }] = await advanceVersion(transaction, { playerId });
    return writeRows({ transaction, playerId, version, clientId });
  });
}
