import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import { sortShots } from '@cricket/core/sessions/sortShots';
import { Q, type Database } from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';
import { sessionsTable, shotsTable } from './sessionTables';
import { matchIds } from './Table';

export function observeSession(database: Database, sessionId: string): Observable<Session | null> {
  return sessionsTable.observeRow(database, sessionId);
}

export function observeNewestSessions(database: Database, rowCount: number): Observable<Session[]> {
  return sessionsTable.observeRows(database, Q.sortBy('startedAt', Q.desc), Q.take(rowCount));
}

/** Both dates are included. */
export function observeSessionsBetween(
  database: Database,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Observable<Session[]> {
  return sessionsTable.observeRows(
    database,
    Q.where('localDate', Q.gte(firstDate)),
    Q.where('localDate', Q.lte(lastDate)),
  );
}

/** Observes the session that holds the player's highest bat speed. */
export function observeFastestSession(database: Database): Observable<Session | null> {
  return sessionsTable
    .observeRows(database, Q.where('bestSpeed', Q.gt(0)), Q.sortBy('bestSpeed', Q.desc), Q.take(1))
    .pipe(map(([session]) => session ?? null));
}

export function getSessionsOfShots(database: Database, shots: Shot[]): Promise<Session[]> {
  const sessionIds = new Set(shots.map(({ sessionId }) => sessionId));
  return sessionsTable.getRows(database, matchIds([...sessionIds]));
}

/** Emits the shots in the order played. */
export function observeShots(database: Database, sessionId: string): Observable<Shot[]> {
  // Without Q.sortBy, WatermelonDB updates the result in memory and does not query again for each shot.
  return shotsTable.observeRows(database, Q.where('sessionId', sessionId)).pipe(map(sortShots));
}

/** Returns the shots in the order played. */
export async function getShots(database: Database, sessionId: string): Promise<Shot[]> {
  return sortShots(await shotsTable.getRows(database, Q.where('sessionId', sessionId)));
}
