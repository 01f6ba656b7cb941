import { createNotFoundError } from '../access/access';
import { ApiError } from '../contracts/ApiError';
import { MAX_MESSAGES_PER_SESSION, type Presence } from '../contracts/live';
import type { ChannelScope, PresenceEntry, SessionState } from './LiveStore';

export const MAX_CONNECTIONS_PER_USER = 32;

export const LIVE_MESSAGES = {
  notShared: 'This session isn’t shared with a coach.',
  notPlayer: 'Only the player of this session can send its shots and sensor status.',
  unexpectedEvent: 'The server didn’t expect that. Update the app and try again.',
  tooManyEvents: 'Too much was sent at once. Try again in a moment.',
  tooManyConnections: `You can have at most ${MAX_CONNECTIONS_PER_USER} live views open.`,
  conversationFull: `A session can hold at most ${MAX_MESSAGES_PER_SESSION} messages.`,
  interrupted: 'The live connection was interrupted.',
};

/** Returns the scope of the session's channel, or throws unless `userId` may be in it. */
export function requireChannelScope(
  userId: string,
  { session, activeLink }: SessionState,
): ChannelScope {
  const { id: sessionId, playerId, sharedLive } = session;
  if (sharedLive && activeLink && [playerId, activeLink.coachId].includes(userId))
    return { sessionId, playerId, linkId: activeLink.id };
  throw userId === playerId
    ? new ApiError('forbidden', LIVE_MESSAGES.notShared)
    : createNotFoundError();
}

/** Throws `limitExceeded` when a session with `messageCount` messages is full. */
export function getNextSequence(messageCount: number): number {
  if (messageCount >= MAX_MESSAGES_PER_SESSION)
    throw new ApiError('limitExceeded', LIVE_MESSAGES.conversationFull);
  return messageCount + 1;
}

/** `entries` must be newest first, because a phone that reconnects has two until the old one times out. */
export function toPresence(entries: Pick<PresenceEntry, 'sensorStatus'>[]): Presence {
  return {
    isCoachWatching: entries.some(({ sensorStatus }) => sensorStatus === null),
    sensorStatus: entries.find(({ sensorStatus }) => sensorStatus)?.sensorStatus ?? null,
  };
}
