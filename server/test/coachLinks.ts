import { randomBytes, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { coachLinks } from '../src/access/tables';

export function createCoachLink({ coach, player, state, createdAt }) {
  return {
    id: randomUUID(),
    coachId: coach.user.id,
    playerId: player.user.id,
    inviteCode: randomBytes(3).toString('hex').toUpperCase(),
    state,
    createdAt,
    expiresAt: createdAt,
  };
}

/** Links a coach, by default a new one, to `player`. Returns the coach's credentials with `linkId`. */
export async function linkCoach(testServer, player, { coach, state = 'active' } = {}) {
  const linkedCoach =
    coach ?? (await testServer.signUpUser({ role: 'coach', displayName: 'Meera Nair' }));
  const { database, getTime } = testServer.dependencies;
  const link = createCoachLink({ coach: linkedCoach, player, state, createdAt: getTime() });
  await database.insert(coachLinks).values(link);
  return { ...linkedCoach, linkId: link.id };
}

/** `coach` is a result of `linkCoach`. */
export async function revokeCoach(testServer, coach) {
  await testServer.dependencies.database
    .update(coachLinks)
    .set({ state: 'revoked' })
    .where(eq(coachLinks.id, coach.linkId));
}

/** Returns one caller of each kind that a route on the data of `owner` must be tested with. */
export async function createCallers(testServer) {
  const owner = await testServer.signUpUser();
  return {
    owner,
    linkedCoach: await linkCoach(testServer, owner),
    revokedCoach: await linkCoach(testServer, owner, { state: 'revoked' }),
    stranger: await testServer.signUpUser({ role: 'coach' }),
    signedOut: null,
  };
}
