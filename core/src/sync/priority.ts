// Rows are pushed and pulled in descending order of priority: the newest session first, and each
// session directly before its shots.
import type { Session } from '../contracts/session';

/** For deletions and for rows outside a session. Exceeds the priority of any valid `startedAt`. */
export const TOP_PRIORITY = 10 ** 14;

export function getShotPriority({ startedAt }: Pick<Session, 'startedAt'>): number {
  return 2 * startedAt;
}

export function getSessionPriority(session: Pick<Session, 'startedAt'>): number {
  return getShotPriority(session) + 1;
}
