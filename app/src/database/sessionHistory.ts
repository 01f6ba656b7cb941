import type { SessionSummary } from '@cricket/core/contracts/summary';
import { Q, type Database } from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';
import { sessionsTable } from './sessionTables';

/** Leaves out sessions without shots. */
function observeSummaries(
  database: Database,
  ...clauses: Q.Clause[]
): Observable<SessionSummary[]> {
  return sessionsTable
    .observeRows(database, Q.where('bestSpeed', Q.gt(0)), ...clauses)
    .pipe(map((sessions) => sessions.map(({ summary }) => summary)));
}

/** Emits the player's newest `rowCount` summaries from before `startedAt`. */
export function observeSummariesBefore(
  database: Database,
  playerId: string,
  startedAt: number,
  rowCount: number,
): Observable<SessionSummary[]> {
  return observeSummaries(
    database,
    Q.where('playerId', playerId),
    Q.where('startedAt', Q.lt(startedAt)),
    Q.sortBy('startedAt', Q.desc),
    Q.take(rowCount),
  );
}

/** Emits the newest `rowCount` summaries of score games against the field. */
export function observeSummariesOnField(
  database: Database,
  fieldSetupId: number,
  rowCount: number,
): Observable<SessionSummary[]> {
  return observeSummaries(
    database,
    Q.where('fieldSetupId', fieldSetupId),
    Q.where('scoringOn', true),
    Q.sortBy('startedAt', Q.desc),
    Q.take(rowCount),
  );
}

/** Emits the `rowCount` summaries with the highest bat speeds. */
export function observeFastestSummaries(
  database: Database,
  excludedSessionId: string,
  rowCount: number,
): Observable<SessionSummary[]> {
  return observeSummaries(
    database,
    Q.where('id', Q.notEq(excludedSessionId)),
    Q.sortBy('bestSpeed', Q.desc),
    Q.take(rowCount),
  );
}
