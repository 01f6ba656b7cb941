import { ApiError } from '../contracts/ApiError';
import type { Session } from '../contracts/session';

export const COACH_LINK_STATES = ['pending', 'active', 'revoked'] as const;

export interface CoachLink {
  id: string;
  coachId: string;
  /** Null until a player accepts the invite. */
  playerId: string | null;
  inviteCode: string;
  state: (typeof COACH_LINK_STATES)[number];
  createdAt: number;
  /** Applies to the invite. An active link does not expire. */
  expiresAt: number;
}

export type Access = { role: 'owner' } | { role: 'coach'; linkId: string };

/** The answer both for a missing row and for a row that the caller may not see. */
export function createNotFoundError(): ApiError {
  return new ApiError('notFound', 'This has been deleted, or is no longer shared with you.');
}

/** Returns how `userId` may read the data of `playerId`, or throws `notFound`. */
export function decideAccess(userId: string, playerId: string, links: CoachLink[]): Access {
  if (userId === playerId) return { role: 'owner' };
  const activeLink = links.find(
    (link) => link.state === 'active' && link.coachId === userId && link.playerId === playerId,
  );
  if (activeLink) return { role: 'coach', linkId: activeLink.id };
  throw createNotFoundError();
}

type SessionSharing = Pick<Session, 'state' | 'sharedLive'>;

/** A session that is not shared live stays hidden from the coach until it ends. */
export function isVisibleToCoach({ state, sharedLive }: SessionSharing): boolean {
  return state !== 'live' || sharedLive;
}

export function canViewSession(access: Access, session: SessionSharing): boolean {
  return access.role === 'owner' || isVisibleToCoach(session);
}

/** True unless `pushed`, or the `stored` row that has its id, belongs to another player. */
export function isOwnRow(
  playerId: string,
  pushed: { playerId: string },
  stored: { playerId: string } = pushed,
): boolean {
  return pushed.playerId === playerId && stored.playerId === playerId;
}
