import type { Coach } from '@cricket/core/contracts/coaching';
import { Q, type Database } from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';
import { commitChanges, Table } from './Table';

/** Holds at most one row: the account's coach, as the server last reported. */
export const coachTable = new Table<Coach>('coach', {
  displayName: { type: 'string' },
  linkId: { type: 'string' },
});

export function observeCoach(database: Database): Observable<Coach | null> {
  return coachTable.observeRows(database).pipe(map(([coach]) => coach ?? null));
}

export function saveCoach(database: Database, coach: Coach | null): Promise<void> {
  const rows = coach ? [coach] : [];
  return database.write(() =>
    commitChanges(
      database,
      coachTable.prepareDelete(database, Q.where('id', Q.notIn(rows.map(({ id }) => id)))),
      coachTable.prepareUpsert(database, rows),
    ),
  );
}
