import type { Session } from '@cricket/core/contracts/session';
import { getSessionPriority } from '@cricket/core/sync/priority';
import { Q, type Database } from '@nozbe/watermelondb';
import { prepareSyncedDelete, prepareSyncedUpsert } from './outbox';
import { sessionsTable, shotMotionsTable, shotsTable } from './sessionTables';
import { outboxTable } from './syncTables';
import { combineChanges, commitChanges, type Change } from './Table';

function commitSession(database: Database, session: Session): Promise<void> {
  const outboxOptions = { sessionId: session.id, priority: getSessionPriority(session) };
  return commitChanges(
    database,
    prepareSyncedUpsert(database, sessionsTable, [session], outboxOptions),
  );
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
    await commitSession(database, { ...session, state: 'ended', endedAt });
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

/** Prepares the deletion of the sessions' shots, with their motions and outbox entries. */
export function prepareSessionCascade(database: Database, sessionIds: string[]): Promise<Change[]> {
  const isInSessions = Q.where('sessionId', Q.oneOf(sessionIds));
  return combineChanges(
    shotsTable.prepareDelete(database, isInSessions),
    shotMotionsTable.prepareDelete(database, isInSessions),
    outboxTable.prepareDelete(database, isInSessions, Q.where('tableName', 'shots')),
  );
}
