import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import type { Database } from '@nozbe/watermelondb';
import { combineLatest, map, type Observable } from 'rxjs';
import { observeSession, observeShots } from '../../database/sessionReads';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import type { QueryState } from '../../ui/QueryView';
import { useSharedSession } from '../coaching/sharedSessionQueries';

export interface SessionWithShots {
  session: Session;
  /** In the order played. */
  shots: Shot[];
}

function observeSessionWithShots(
  database: Database,
  sessionId: string,
): Observable<SessionWithShots | null> {
  return combineLatest([
    observeSession(database, sessionId),
    observeShots(database, sessionId),
  ]).pipe(map(([session, shots]) => session && { session, shots }));
}

interface SessionSource {
  sessionId: string;
  /** The linked player whose session a coach is viewing. Undefined for the user's own session. */
  playerId?: string;
}

/** `data` is null for a session that has been deleted or is no longer shared. */
export function useSessionWithShots({
  sessionId,
  playerId,
}: SessionSource): QueryState<SessionWithShots | null> {
  const ownQuery = useDatabaseQuery(observeSessionWithShots, sessionId);
  const sharedQuery = useSharedSession(playerId, sessionId);
  return playerId ? sharedQuery : ownQuery;
}
