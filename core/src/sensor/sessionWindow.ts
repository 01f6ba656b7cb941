import type { Session } from '../contracts/session';

const IDLE_TIMEOUT_MS = 10 * 60_000;
/** Covers the uncertainty of a shot's time at either end of a session. */
const BOUNDARY_TOLERANCE_MS = 100;

interface SessionWindow {
  session: Pick<Session, 'startedAt' | 'endedAt'>;
  /** True for a session that ended by `IDLE_TIMEOUT_MS`. Its `endedAt` is then its last activity. */
  hasTimedOut: boolean;
}

/** A session whose sensor is lost ends once this is true. Its last activity is its last shot, or its start. */
export function hasIdleTimeoutElapsed(lastActivityAt: number, now: number): boolean {
  return now - lastActivityAt >= IDLE_TIMEOUT_MS;
}

/** True if a shot played between the epoch times `from` and `to` can belong to the session. */
export function overlapsSession(
  { session: { startedAt, endedAt }, hasTimedOut }: SessionWindow,
  from: number,
  to = from,
): boolean {
  if (to < startedAt - BOUNDARY_TOLERANCE_MS) return false;
  if (endedAt === null) return true;
  // A shot within the timeout proves that the player was still batting while the sensor was lost.
  if (hasTimedOut) return !hasIdleTimeoutElapsed(endedAt, from);
  return from <= endedAt + BOUNDARY_TOLERANCE_MS;
}
