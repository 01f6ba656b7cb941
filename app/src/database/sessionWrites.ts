import type { Session } from '@cricket/core/contracts/session';
import type { ShotWithMotion } from '@cricket/core/contracts/shot';
import { appendShotToSummary } from '@cricket/core/sessions/summarizeSession';
import { Q, type Database } from '@nozbe/watermelondb';
import { sessionsTable, shotMotionsTable, shotsTable } from './sessionTables';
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

/** Stores the shot and its session's new summary in one transaction. */
export function insertShot(database: Database, { shot, motion }: ShotWithMotion): Promise<void> {
  return database.write(async () => {
    const session = await sessionsTable.findRow(database, shot.sessionId);
    if (!session) return;
    await commitChanges(
      database,
      shotsTable.prepareUpsert(database, [shot]),
      shotMotionsTable.prepareUpsert(database, [{ ...motion, id: shot.id, sessionId: session.id }]),
      sessionsTable.prepareUpsert(database, [
        { ...session, summary: appendShotToSummary(session.summary, shot) },
      ]),
    );
  });
}

export function deleteSession(database: Database, sessionId: string): Promise<void> {
  return database.write(() =>
    commitChanges(
      database,
      sessionsTable.prepareDelete(database, Q.where('id', sessionId)),
      shotsTable.prepareDelete(database, Q.where('sessionId', sessionId)),
      shotMotionsTable.prepareDelete(database, Q.where('sessionId', sessionId)),
    ),
  );
}
