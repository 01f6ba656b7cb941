import type { SimulatedSession } from '@cricket/core/dev/simulateSession';
import { toRowChanges } from '@cricket/core/dev/toRowChanges';
import type { QueryExecutor } from '../src/database/database';
import { pushChanges } from '../src/sync/pushChanges';
import { writePlayerData } from '../src/sync/writePlayerData';

/** Stores a session as if another phone of its player had pushed it. */
export async function storeSession(
  database: QueryExecutor,
  simulated: SimulatedSession,
): Promise<void> {
  const [rejection] = await writePlayerData(
    database,
    { playerId: simulated.session.playerId },
    (write) => pushChanges(write, toRowChanges(simulated)),
  );
  if (rejection) throw new Error(`row ${rejection.id} was rejected: ${rejection.message}`);
}

/** Stores different players' sessions concurrently. One player's writes would only queue for a lock. */
export async function storeSessions(
  database: QueryExecutor,
  simulatedSessions: SimulatedSession[],
): Promise<void> {
  const playerIds = new Set(simulatedSessions.map(({ session }) => session.playerId));
  await Promise.all(
    [...playerIds].map(async (playerId) => {
      const playerSessions = simulatedSessions.filter(
        ({ session }) => session.playerId === playerId,
      );
      for (const simulated of playerSessions) await storeSession(database, simulated);
    }),
  );
}
