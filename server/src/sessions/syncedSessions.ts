import { isDeepStrictEqual } from 'node:util';
import { isOwnRow, isVisibleToCoach } from '@cricket/core/access/access';
import {
  SYNC_MESSAGES,
  syncedSessionSchema,
  toSyncedSession,
  type SyncedSession,
} from '@cricket/core/contracts/sync';
import { EMPTY_SUMMARY } from '@cricket/core/sessions/summarizeSession';
import { mergePushedSession } from '@cricket/core/sync/mergePushedSession';
import { rejectRows } from '@cricket/core/sync/parseChanges';
import { getSessionPriority } from '@cricket/core/sync/priority';
import { and, eq, inArray } from 'drizzle-orm';
import { recordChanges, recordDeletions } from '../sync/changeLog';
import type { SyncedTable } from '../sync/SyncedTable';
import { changeLog } from '../sync/tables';
import type { PlayerWrite } from '../sync/writePlayerData';
import { findSession } from './queries';
import { sessions, shots } from './tables';

/** Returns false when `pushed`, or the stored session that has its id, belongs to another player. */
async function upsertSession(write: PlayerWrite, pushed: SyncedSession): Promise<boolean> {
  const { transaction, playerId } = write;
  const stored = await findSession(transaction, pushed.id);
  if (!isOwnRow(playerId, pushed, stored)) return false;
  const merged = mergePushedSession(pushed, stored && toSyncedSession(stored));
  const { rowCount } = await transaction
    .insert(sessions)
    .values({ ...merged, summary: EMPTY_SUMMARY })
    .onConflictDoUpdate({
      target: sessions.id,
      set: merged,
      setWhere: eq(sessions.playerId, playerId),
    });
  // A concurrent push has given the id to another player.
  if (rowCount === 0) return false;
  // The pushing phone pulls a merged row that differs from its own.
  const clientId = isDeepStrictEqual(merged, pushed) ? write.clientId : null;
  const shouldNotifyCoach = isVisibleToCoach(merged) || isVisibleToCoach(stored ?? merged);
  await recordChanges({ ...write, clientId, shouldNotifyCoach }, 'sessions', [
    { id: merged.id, priority: getSessionPriority(merged) },
  ]);
  return true;
}

export const syncedSessions: SyncedTable<SyncedSession> = {
  name: 'sessions',
  rowSchema: syncedSessionSchema,

  async getRows(database, ids) {
    const rows = await database.select().from(sessions).where(inArray(sessions.id, ids));
    return rows.map(toSyncedSession);
  },

  async upsertRows(write, rows) {
    const rejectedRows: SyncedSession[] = [];
    for (const row of rows) {
      if (!(await upsertSession(write, row))) rejectedRows.push(row);
    }
    return rejectRows(rejectedRows, SYNC_MESSAGES.notOwner);
  },

  async deleteRows(write, ids) {
    const { transaction, playerId } = write;
    const isDeletedSession = and(inArray(sessions.id, ids), eq(sessions.playerId, playerId));
    const shotIds = transaction
      .select({ id: shots.id })
      .from(shots)
      .innerJoin(sessions, eq(sessions.id, shots.sessionId))
      .where(isDeletedSession);
    // The session's tombstone covers its shots.
    await transaction
      .delete(changeLog)
      .where(and(eq(changeLog.playerId, playerId), inArray(changeLog.rowId, shotIds)));
    const deletedSessions = await transaction.delete(sessions).where(isDeletedSession).returning();
    const shouldNotifyCoach = deletedSessions.some(isVisibleToCoach);
    await recordDeletions({ ...write, shouldNotifyCoach }, 'sessions', ids);
    return [];
  },
};
