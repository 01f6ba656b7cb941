import type { FeedState } from '../channel/SessionFeed';

function getLostShotId({ connection, unconfirmedShotId }: FeedState): string | null {
  return connection === 'joined' ? null : unconfirmedShotId;
}

/**
 * True if the change of a player's feed from `previous` to `state` calls for a sync run. A rejoin
 * alone does not, because every client of a stopped server process rejoins at once.
 */
export function isSyncRequired(
  state: FeedState,
  previous: FeedState,
  hasSyncFailed: boolean,
): boolean {
  const lostShotId = getLostShotId(state);
  const hasLostShot = lostShotId !== null && lostShotId !== getLostShotId(previous);
  // The server refuses a join until sync has pushed the session.
  const wasRefused = state.refusal !== null && state.refusal !== previous.refusal;
  // A join shows that the server is reachable, so sync can end its backoff.
  const hasJoined = state.connection === 'joined' && previous.connection !== 'joined';
  return hasLostShot || wasRefused || (hasJoined && hasSyncFailed);
}
