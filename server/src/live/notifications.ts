import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { coachLinks } from '../access/tables';
import type { QueryExecutor } from '../database/database';

export const NOTIFICATION_CHANNEL = 'player_changes';

/**
 * Sends a `PlayerChange` for each active link that matches `condition`. In a transaction, PostgreSQL
 * delivers it at the commit, so a change that ends a link is announced before it is made.
 */
async function notifyActiveLinks(
  database: QueryExecutor,
  condition: SQL | undefined,
  topic: string,
): Promise<void> {
  const { playerId, coachId, state } = coachLinks;
  const payload = sql`json_build_object('playerId', ${playerId}, 'coachId', ${coachId}, 'topic', ${topic}::text)`;
  await database
    .select({ result: sql`pg_notify(${NOTIFICATION_CHANNEL}, ${payload}::text)` })
    .from(coachLinks)
    .where(and(eq(state, 'active'), condition));
}

/** Tells every server process that data of `playerId` has changed. Sends nothing for a player without a coach. */
export function notifyPlayerChange(
  database: QueryExecutor,
  playerId: string,
  topic: string,
): Promise<void> {
  return notifyActiveLinks(database, eq(coachLinks.playerId, playerId), topic);
}

export function notifyLinkChange(
  database: QueryExecutor,
  linkIds: string[],
  topic: string,
): Promise<void> {
  return notifyActiveLinks(database, inArray(coachLinks.id, linkIds), topic);
}

/** Call in the transaction that deletes the user, before the deletion. */
export function notifyUserDeletion(transaction: QueryExecutor, userId: string): Promise<void> {
  const isOwnLink = or(eq(coachLinks.playerId, userId), eq(coachLinks.coachId, userId));
  return notifyActiveLinks(transaction, isOwnLink, 'links');
}
