import type { Session } from '@cricket/core/contracts/session';
import { getSessionPriority } from '@cricket/core/sync/priority';
import { Q, type Database } from '@nozbe/watermelondb';
import { prepareSyncedDelete, prepareSyncedUpsert } from './outbox';
import { sessionsTable, shotMotionsTable, shotsTable } from './sessionTables';
import { outboxTable } from './syncTables';
import { combineChanges, commitChanges, type Change } from './Table';
import { deleteUnsentChat } from './unsentChat';

/** A session that has an outbox entry is not `synced`. */
export function toUnsyncedSession(session: Session): Session {
  return session.state === 'synced' ? { ...session, state: 'ended' } : session;
}

export function prepareSessionUpsert(database: Database, session: Session): Promise<Change[]> {
  const outboxOptions = { sessionId: session.id, priority: getSessionPriority(session) };
  return prepareSyncedUpsert(database, sessionsTable, [toUnsyncedSession(session)], outboxOptions);
}

function commitSession(database: Database, session: Session): Promise<void> {
  return commitChanges(database, prepareSessionUpsert(database, session));
}

export function insertSession(database: Database, session: Session): Promise<void> {
  return database.write(() => commitSession(database, session));
}

export function endSession(database: Database, sessionId: string, endedAt: number): Promise<void> {
  return database.write(async () => {
    const session = await sessionsTable.findRow(database, sessionId);
    if (session?.state !== 'live') return;
    await commitSession(database, { ...session, state: 'ended', endedAt });
  });
}

/** Raises `endedAt` of a session that has ended. An earlier `endedAt` changes nothing. */
export function extendSession(
  database: Database,
  sessionId: string,
  endedAt: number,
): Promise<void> {
  return database.write(async () => {
    const session = await sessionsTable.findRow(database, sessionId);
    if (!session || session.endedAt === null || session.endedAt >= endedAt) return;
    await commitSession(database, { ...session, endedAt });
  });
}

export function deleteSession(database: Database, sessionId: string): Promise<void> {
  return database.write(() =>
    commitChanges(
      database,
      prepareSyncedDelete(database, sessionsTable, [sessionId]),
      prepareSessionCascade(database, [sessionId]),
    ),
  );
}

/**
 * Prepares the deletion of the sessions' shots, with their motions and outbox entries. Deletes their
 * unsent chat at once, because local storage cannot join a batch.
 */
export async function prepareSessionCascade(
  database: Database,
  sessionIds: string[],
): Promise<Change[]> {
  await Promise.all(sessionIds.map((sessionId) => deleteUnsentChat(database, sessionId)));
  const isInSessions = Q.where('sessionId', Q.oneOf(sessionIds));
  const shotIds = (await shotsTable.getRows(database, isInSessions)).map(({ id }) => id);
  return combineChanges(
    shotsTable.prepareDelete(database, isInSessions),
    shotMotionsTable.prepareDeleteByIds(database, shotIds),
    outboxTable.prepareDelete(database, isInSessions, Q.where('tableName', 'shots')),
  );
}
