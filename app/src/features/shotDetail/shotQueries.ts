import type { Session } from '@cricket/core/contracts/session';
import type { Shot, ShotWithMotion } from '@cricket/core/contracts/shot';
import type { Database } from '@nozbe/watermelondb';
import { combineLatest, map, of, switchMap, type Observable } from 'rxjs';
import { observeFastestSession, observeShots } from '../../database/sessionReads';
import { shotMotionsTable, shotsTable } from '../../database/sessionTables';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import type { QueryState } from '../../ui/QueryView';

export interface SessionShot {
  session: Session;
  shot: Shot;
}

function observeShotWithMotion(
  database: Database,
  shotId: string | null,
): Observable<ShotWithMotion | null> {
  if (shotId === null) return of(null);
  return combineLatest([
    shotsTable.observeRow(database, shotId),
    shotMotionsTable.observeRow(database, shotId),
  ]).pipe(map(([shot, motion]) => shot && motion && { shot, motion }));
}

function observeFastestShot(database: Database, session: Session): Observable<SessionShot | null> {
  const bestSpeed = session.summary.parameters.maxBatSpeed.best;
  return observeShots(database, session.id).pipe(
    map((shots) => shots.find(({ params }) => params.maxBatSpeed === bestSpeed)),
    map((shot) => (shot ? { session, shot } : null)),
  );
}

function observePersonalBest(database: Database): Observable<SessionShot | null> {
  return observeFastestSession(database).pipe(
    switchMap((session) => (session ? observeFastestShot(database, session) : of(null))),
  );
}

/** `data` is null for a deleted shot, and for a null `shotId`. */
export function useShotWithMotion({
  shotId,
}: {
  shotId: string | null;
}): QueryState<ShotWithMotion | null> {
  return useDatabaseQuery(observeShotWithMotion, shotId);
}

/** The signed-in user's shot with the highest bat speed. */
export function usePersonalBest(): SessionShot | null {
  return useDatabaseQuery(observePersonalBest).data ?? null;
}
