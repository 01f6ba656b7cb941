import type { Session } from '@cricket/core/contracts/session';
import type { Shot, ShotWithMotion } from '@cricket/core/contracts/shot';
import type { Database } from '@nozbe/watermelondb';
import { useState } from 'react';
import { combineLatest, map, of, switchMap, type Observable } from 'rxjs';
import { observeFastestSession, observeShots } from '../../database/sessionReads';
import { shotMotionsTable, shotsTable } from '../../database/sessionTables';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import type { QueryState } from '../../ui/QueryView';
import { useSharedMotion, useSharedSession } from '../coaching/sharedSessionQueries';

interface ShotSource {
  sessionId: string;
  shotId: string | null;
  /** The linked player whose shot a coach is viewing. Undefined for the user's own shot. */
  playerId?: string;
}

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

/** Like the database query, keeps the previous shot until the motion of the next one arrives. */
function useSharedShot({
  sessionId,
  playerId,
  shotId,
}: ShotSource): QueryState<ShotWithMotion | null> {
  const shots = useSharedSession(playerId, sessionId).data?.shots;
  const { data: motion, error, refetch, isPlaceholderData } = useSharedMotion(playerId, shotId);
  const [loadedShotId, setLoadedShotId] = useState(shotId);
  if (!isPlaceholderData && loadedShotId !== shotId) setLoadedShotId(shotId);
  const shot = shots?.find(({ id }) => id === loadedShotId) ?? null;
  return { data: motion && shot && { shot, motion }, error, refetch };
}

/** `data` is null for a deleted shot, and for a null `shotId`. */
export function useShotWithMotion(source: ShotSource): QueryState<ShotWithMotion | null> {
  const ownQuery = useDatabaseQuery(observeShotWithMotion, source.shotId);
  const sharedQuery = useSharedShot(source);
  return source.playerId ? sharedQuery : ownQuery;
}

/** The signed-in user's shot with the highest bat speed. */
export function usePersonalBest(): SessionShot | null {
  return useDatabaseQuery(observePersonalBest).data ?? null;
}
