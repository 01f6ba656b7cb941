import { getSessionPriority } from '@cricket/core/sync/priority';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { recordChanges } from '../sync/changeLog';
import { changeLog } from '../sync/tables';
import { CLOCK_VERSION, writePlayerData } from '../sync/writePlayerData';
import { sessions } from './tables';

export const LIVE_SESSION_TIMEOUT_MS = 12 * 60 * 60_000;

/**
 * Marks each session that is still live `LIVE_SESSION_TIMEOUT_MS` after its push. The push is timed
 * by its version, because `startedAt` comes from the phone's clock.
 */
export async function markInterruptedSessions(database: QueryExecutor): Promise<void> {
  const isLive = eq(sessions.state, 'live');
  const overdueSessions = await database
    .select({ id: sessions.id, playerId: sessions.playerId, startedAt: sessions.startedAt })
    .from(sessions)
    .innerJoin(
      changeLog,
      and(eq(changeLog.rowId, sessions.id), eq(changeLog.playerId, sessions.playerId)),
    )
    .where(and(isLive, lt(changeLog.version, sql`${CLOCK_VERSION} - ${LIVE_SESSION_TIMEOUT_MS}`)));
  for (const session of overdueSessions) {
    await writePlayerData(database, session, async (write) => {
      const { rowCount } = await write.transaction
        .update(sessions)
        .set({ state: 'interrupted' })
        .where(and(isLive, eq(sessions.id, session.id)));
      // A concurrent push has ended or deleted the session.
      if (rowCount === 0) return;
      await recordChanges(write, 'sessions', [
        { id: session.id, priority: getSessionPriority(session) },
      ]);
    });
  }
}
