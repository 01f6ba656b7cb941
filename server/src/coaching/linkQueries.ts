import { createNotFoundError } from '@cricket/core/access/access';
import type { Coach, Player } from '@cricket/core/contracts/coaching';
import { and, eq, max, ne, or, sql } from 'drizzle-orm';
import { coachLinks } from '../access/tables';
import { users } from '../auth/tables';
import type { QueryExecutor } from '../database/database';
import { defineQuery } from '../database/defineQuery';
import { notifyLinkChange } from '../live/notifications';
import { sessions } from '../sessions/tables';

export async function findCoach(
  database: QueryExecutor,
  playerId: string,
): Promise<Coach | undefined> {
  const [coach] = await database
    .select({ id: users.id, displayName: users.displayName, linkId: coachLinks.id })
    .from(coachLinks)
    .innerJoin(users, eq(users.id, coachLinks.coachId))
    .where(and(eq(coachLinks.playerId, playerId), eq(coachLinks.state, 'active')));
  return coach;
}

const selectPlayers = defineQuery('select_players', (database) => {
  // The SQL form of core's `isVisibleToCoach`.
  const isVisibleToCoach = or(ne(sessions.state, 'live'), eq(sessions.sharedLive, true));
  const lastSessionDate = database
    .select({ localDate: max(sessions.localDate) })
    .from(sessions)
    .where(and(eq(sessions.playerId, users.id), isVisibleToCoach));
  return database
    .select({
      id: users.id,
      displayName: users.displayName,
      battingHand: users.battingHand,
      linkId: coachLinks.id,
      lastSessionDate: sql<string | null>`(${lastSessionDate})`,
    })
    .from(coachLinks)
    .innerJoin(users, eq(users.id, coachLinks.playerId))
    .where(and(eq(coachLinks.coachId, sql.placeholder('coachId')), eq(coachLinks.state, 'active')));
});

export function getPlayers(database: QueryExecutor, coachId: string): Promise<Player[]> {
  return selectPlayers(database, { coachId });
}

/** Succeeds for a link that is already revoked, so either side can repeat the request. */
export function revokeLink(database: QueryExecutor, userId: string, linkId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await notifyLinkChange(transaction, [linkId], 'links');
    const [link] = await transaction
      .update(coachLinks)
      .set({ state: 'revoked' })
      .where(
        and(
          eq(coachLinks.id, linkId),
          ne(coachLinks.state, 'pending'),
          or(eq(coachLinks.coachId, userId), eq(coachLinks.playerId, userId)),
        ),
      )
      .returning();
    if (!link) throw createNotFoundError();
  });
}
