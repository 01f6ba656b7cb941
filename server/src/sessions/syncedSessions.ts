import {
  SYNC_MESSAGES,
  syncedSessionSchema,
  toSyncedSession,
  type SyncedSession,
} from '@cricket/core/contracts/sync';
import { EMPTY_SUMMARY } from '@cricket/core/sessions/summarizeSession';
import { rejectRows } from '@cricket/core/sync/parseChanges';
import { getSessionPriority } from '@cricket/core/sync/priority';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { selectExcluded } from '../database/selectExcluded';
import { recordChanges, recordDeletions } from '../sync/changeLog';
import type { SyncedTable } from '../sync/SyncedTable';
import { changeLog } from '../sync/tables';
import { sessions, shots } from './tables';

/** The other columns are fixed when the session starts. A late copy never reopens an ended session. */
const SESSION_UPDATE = {
  ...selectExcluded(['name', 'videoOn', 'sharedLive']),
  state: sql`greatest(${sessions.state}, excluded.state)`,
  endedAt: sql`greatest(${sessions.endedAt}, excluded.ended_at)`,
};

export const syncedSessions: SyncedTable<SyncedSession> = {
  name: 'sessions',
  rowSchema: syncedSessionSchema,

  async getRows(database, ids) {
    const rows = await database.select().from(sessions).where(inArray(sessions.id, ids));
    return rows.map(toSyncedSession);
  },

  async upsertRows(write, rows) {
    const ownRows = rows.filter(({ playerId }) => playerId === write.playerId);
    if (ownRows.length === 0) return rejectRows(rows, SYNC_MESSAGES.notOwner);
    const storedRows = await write.transaction
      .insert(sessions)
      .values(ownRows.map((row) => ({ ...row, summary: EMPTY_SUMMARY })))
      .onConflictDoUpdate({
        target: sessions.id,
        set: SESSION_UPDATE,
        setWhere: eq(sessions.playerId, write.playerId),
      })
      .returning({ id: sessions.id, startedAt: sessions.startedAt });
    await recordChanges(
      write,
      'sessions',
      storedRows.map((row) => ({ id: row.id, priority: getSessionPriority(row) })),
    );
    const storedIds = new Set(storedRows.map(({ id }) => id));
    return rejectRows(
      rows.filter(({ id }) => !storedIds.has(id)),
      SYNC_MESSAGES.notOwner,
    );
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
    await transaction.delete(sessions).where(isDeletedSession);
    await recordDeletions(write, 'sessions', ids);
    return [];
  },
};
