import { requireLinkedPlayers } from '@cricket/core/goals/requireLinkedPlayers';
import { and, eq } from 'drizzle-orm';
import { coachLinks } from '../access/tables';
import type { QueryExecutor } from '../database/database';
import { writePlayerData, type PlayerWrite } from '../sync/writePlayerData';

export async function getLinkedPlayerIds(
  database: QueryExecutor,
  coachId: string,
): Promise<string[]> {
  const links = await database
    .select({ playerId: coachLinks.playerId })
    .from(coachLinks)
    .where(and(eq(coachLinks.coachId, coachId), eq(coachLinks.state, 'active')));
  return links.flatMap(({ playerId }) => playerId ?? []);
}

/** Runs `writeRows` for every player in one transaction. Throws `notFound` unless all are linked to the coach. */
export function writeLinkedPlayers(
  database: QueryExecutor,
  { coachId, playerIds }: { coachId: string; playerIds: string[] },
  writeRows: (write: PlayerWrite) => Promise<void>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    requireLinkedPlayers(playerIds, await getLinkedPlayerIds(transaction, coachId));
    // A fixed lock order prevents a deadlock between two requests.
    for (const playerId of [...new Set(playerIds)].sort()) {
      await writePlayerData(transaction, { playerId }, writeRows);
    }
  });
}
