import { millisecondsInDay } from 'date-fns/constants';
import type { CoachLink } from '../access/access';
import { ApiError } from '../contracts/ApiError';
import type { Role } from '../contracts/user';
import { MAX_PLAYERS_PER_COACH } from '../limits';

export const INVITE_CODE_LENGTH = 6;
export const INVITE_LIFETIME_DAYS = 7;
export const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * millisecondsInDay;

/** Omits 0, O, 1, I and L, and the digits that resemble Z, S and B. */
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ34679';

export const INVITE_MESSAGES = {
  wrongCode: 'We don’t know that code. Check it with your coach.',
  expiredCode: 'That code has expired. Ask your coach for a new one.',
  usedCode: 'That code has already been used. Ask your coach for a new one.',
  ownCode: 'That’s one of your own codes. Send it to a player.',
  alreadyCoached: 'You already have a coach. Unlink first, then enter this code.',
  notCoach: 'Only a coach can invite players.',
  squadFull: `You can have at most ${MAX_PLAYERS_PER_COACH} players and open invites.`,
};

/** `getRandomIndex(count)` must return an integer from 0 to `count - 1`. */
export function createInviteCode(getRandomIndex: (count: number) => number): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[getRandomIndex(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

export function isOpenInvite({ state, expiresAt }: CoachLink, time: number): boolean {
  return state === 'pending' && time < expiresAt;
}

/** Open invites count towards the player limit, so accepting one can never exceed it. */
export function checkCanInvite(role: Role, ownLinks: CoachLink[], time: number): void {
  if (role !== 'coach') throw new ApiError('forbidden', INVITE_MESSAGES.notCoach);
  const countedLinks = ownLinks.filter(
    (link) => link.state === 'active' || isOpenInvite(link, time),
  );
  if (countedLinks.length >= MAX_PLAYERS_PER_COACH)
    throw new ApiError('limitExceeded', INVITE_MESSAGES.squadFull);
}

interface Invitee {
  userId: string;
  hasCoach: boolean;
}

/** Returns `link` if the invitee can accept it at `time`, and throws the reason otherwise. */
export function requireAcceptableInvite(
  link: CoachLink | undefined,
  { userId, hasCoach }: Invitee,
  time: number,
): CoachLink {
  if (!link) throw new ApiError('notFound', INVITE_MESSAGES.wrongCode);
  if (link.coachId === userId) throw new ApiError('forbidden', INVITE_MESSAGES.ownCode);
  if (link.state !== 'pending') throw new ApiError('conflict', INVITE_MESSAGES.usedCode);
  if (!isOpenInvite(link, time)) throw new ApiError('expired', INVITE_MESSAGES.expiredCode);
  if (hasCoach) throw new ApiError('conflict', INVITE_MESSAGES.alreadyCoached);
  return link;
}
