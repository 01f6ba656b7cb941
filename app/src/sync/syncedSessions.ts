import type { Session } from '@cricket/core/contracts/session';
import {
  syncedSessionSchema,
  toSyncedSession,
  type SyncedSession,
} from '@cricket/core/contracts/sync';
import { EMPTY_SUMMARY } from '@cricket/core/sessions/summarizeSession';
import { Q, type Database } from '@nozbe/watermelondb';
import { recordingsTable } from '../database/recordings';
import { sessionsTable } from '../database/sessionTables';
import { prepareSessionCascade, prepareSessionUpsert } from '../database/sessionWrites';
import { outboxTable } from '../database/syncTables';
import { combineChanges, matchIds } from '../database/Table';
import type { SyncedTable } from './SyncedTable';

async function getLocalState(
  database: Database,
  { id, state }: SyncedSession,
): Promise<Session['state']> {
  // The recording phone resumes or ends its session whatever the server has marked.
  if (state === 'interrupted' && (await recordingsTable.findRow(database, id))) return 'live';
  const unsentCount = await outboxTable.countRows(database, Q.where('sessionId', id));
  return state === 'ended' && unsentCount === 0 ? 'synced' : state;
}

async function toLocalSession(database: Database, row: SyncedSession): Promise<Session> {
  const storedSession = await sessionsTable.findRow(database, row.id);
  const state = await getLocalState(database, row);
  return { ...row, state, summary: storedSession?.summary ?? EMPTY_SUMMARY };
}

export const syncedSessions: SyncedTable<SyncedSession> = {
  name: 'sessions',
  rowSchema: syncedSessionSchema,

  async getRows(database, ids) {
    return (await sessionsTable.getRows(database, matchIds(ids))).map(toSyncedSession);
  },

  async preparePulledRows(database, rows) {
    const sessions = await Promise.all(rows.map((row) => toLocalSession(database, row)));
    return sessionsTable.prepareUpsert(database, sessions);
  },

  preparePulledDeletions: (database, ids) =>
    combineChanges(
      sessionsTable.prepareDelete(database, matchIds(ids)),
      prepareSessionCascade(database, ids),
    ),

  /** Never insert-only, because the server's merge lets a copy only advance a session. */
  async prepareRequeuedRows(database, ids) {
    const sessions = await sessionsTable.getRows(database, matchIds(ids));
    return combineChanges(...sessions.map((session) => prepareSessionUpsert(database, session)));
  },
};
