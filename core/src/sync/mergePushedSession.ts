import type { SyncedSession } from '../contracts/sync';

const STATE_ORDER: SyncedSession['state'][] = ['live', 'interrupted', 'ended'];

function compareProgress(a: SyncedSession, b: SyncedSession): number {
  return (
    STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state) ||
    (a.endedAt ?? 0) - (b.endedAt ?? 0)
  );
}

/**
 * Returns the session to store when its player pushes `pushed`. `state` and `endedAt` only advance, so
 * a late copy never reopens a session. The fields that are not named here are fixed at its start.
 */
export function mergePushedSession(
  pushed: SyncedSession,
  stored: SyncedSession = pushed,
): SyncedSession {
  const { name, videoOn, sharedLive } = pushed;
  const { state, endedAt } = compareProgress(pushed, stored) > 0 ? pushed : stored;
  return { ...stored, name, videoOn, sharedLive, state, endedAt };
}
