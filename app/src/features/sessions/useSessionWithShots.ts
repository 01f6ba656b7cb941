import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import type { Database } from '@nozbe/watermelondb';
import { combineLatest, map, type Observable } from 'rxjs';
import { observeSession, observeShots } from '../../database/sessionReads';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import type { QueryState } from '../../ui/QueryView';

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

/** `data` is null for a session that has been deleted. */
export function useSessionWithShots({
  sessionId,
}: {
  sessionId: string;
}): QueryState<SessionWithShots | null> {
  return useDatabaseQuery(observeSessionWithShots, sessionId);
}
