import { randomInt } from 'node:crypto';
import { createNotFoundError, type CoachLink } from '@cricket/core/access/access';
import {
  checkCanInvite,
  createInviteCode,
  INVITE_LIFETIME_MS,
  isOpenInvite,
  requireAcceptableInvite,
} from '@cricket/core/coaching/invites';
import type { Coach } from '@cricket/core/contracts/coaching';
import type { Role } from '@cricket/core/contracts/user';
import { and, desc, eq, ne } from 'drizzle-orm';
import { coachLinks } from '../access/tables';
import { users } from '../auth/tables';
import type { QueryExecutor } from '../database/database';
import { notifyLinkChange } from '../live/notifications';
import { findCoach } from './linkQueries';

/** Serialises the transactions that change the links of one user. */
async function lockUser(transaction: QueryExecutor, userId: string): Promise<{ role: Role }> {
  const [user] = await transaction
    .select({ role: users.role })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw createNotFoundError();
  return user;
}

function getUnrevokedLinks(database: QueryExecutor, coachId: string): Promise<CoachLink[]> {
  return database
    .select()
    .from(coachLinks)
    .where(and(eq(coachLinks.coachId, coachId), ne(coachLinks.state, 'revoked')))
    .orderBy(desc(coachLinks.createdAt));
}

export async function getOpenInvites(
  database: QueryExecutor,
  coachId: string,
  time: number,
): Promise<CoachLink[]> {
  return (await getUnrevokedLinks(database, coachId)).filter((link) => isOpenInvite(link, time));
}

export function createInvite(
  database: QueryExecutor,
  coachId: string,
  time: number,
): Promise<CoachLink> {
  return database.transaction(async (transaction) => {
    const { role } = await lockUser(transaction, coachId);
    checkCanInvite(role, await getUnrevokedLinks(transaction, coachId), time);
    return insertInvite(transaction, coachId, time);
  });
}

/** Draws another code if the first is taken. */
async function insertInvite(
  transaction: QueryExecutor,
  coachId: string,
  time: number,
): Promise<CoachLink> {
  const [link] = await transaction
    .insert(coachLinks)
    .values({
      coachId,
      inviteCode: createInviteCode(randomInt),
      state: 'pending',
      createdAt: time,
      expiresAt: time + INVITE_LIFETIME_MS,
    })
    .onConflictDoNothing({ target: coachLinks.inviteCode })
    .returning();
  return link ?? insertInvite(transaction, coachId, time);
}

export async function deleteInvite(
  database: QueryExecutor,
  coachId: string,
  inviteId: string,
): Promise<void> {
  const deletedRows = await database
    .delete(coachLinks)
    .where(
      and(
        eq(coachLinks.id, inviteId),
        eq(coachLinks.coachId, coachId),
        eq(coachLinks.state, 'pending'),
      ),
    )
    .returning({ id: coachLinks.id });
  if (deletedRows.length === 0) throw createNotFoundError();
}

interface Redemption {
  userId: string;
  inviteCode: string;
  time: number;
}

/** Throws unless `userId` can accept the invite. In a transaction, the invite stays locked. */
export async function requireInvitingCoach(
  database: QueryExecutor,
  { userId, inviteCode, time }: Redemption,
): Promise<Coach> {
  const [row] = await database
    .select({ link: coachLinks, displayName: users.displayName })
    .from(coachLinks)
    .innerJoin(users, eq(users.id, coachLinks.coachId))
    .where(eq(coachLinks.inviteCode, inviteCode))
    .for('update', { of: coachLinks });
  const hasCoach = (await findCoach(database, userId)) !== undefined;
  const link = requireAcceptableInvite(row?.link, { userId, hasCoach }, time);
  return { id: link.coachId, linkId: link.id, displayName: row.displayName };
}

export function acceptInvite(database: QueryExecutor, redemption: Redemption): Promise<Coach> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, redemption.userId);
    const coach = await requireInvitingCoach(transaction, redemption);
    await transaction
      .update(coachLinks)
      .set({ state: 'active', playerId: redemption.userId })
      .where(eq(coachLinks.id, coach.linkId));
    await notifyLinkChange(transaction, [coach.linkId], 'links');
    return coach;
  });
}
