import type { Session } from '@cricket/core/contracts/session';
import { Q, type Database } from '@nozbe/watermelondb';
import { sessionsTable, shotMotionsTable, shotsTable } from './sessionTables';
import { tombstonesTable } from './syncTables';
import { commitChanges } from './Table';

export function insertSession(database: Database, session: Session): Promise<void> {
  return database.write(() =>
    commitChanges(database, sessionsTable.prepareUpsert(database, [session])),
  );
}

export function endSession(database: Database, sessionId: string, endedAt: number): Promise<void> {
  return database.write(async () => {
    const session = await sessionsTable.findRow(database, sessionId);
    if (session?.state !== 'live') return;
    await commitChanges(
      database,
      sessionsTable.prepareUpsert(database, [{ ...session, state: 'ended', endedAt }]),
    );
  });
}

export function deleteSession(database: Database, sessionId: string): Promise<void> {
  return database.write(() =>
    commitChanges(
      database,
      sessionsTable.prepareDelete(database, Q.where('id', sessionId)),
      shotsTable.prepareDelete(database, Q.where('sessionId', sessionId)),
      tombstonesTable.prepareUpsert(database, [{ id: sessionId, tableName: 'sessions' }]),
      shotMotionsTable.prepareDelete(database, Q.where('sessionId', sessionId)),
    ),
  );
}
