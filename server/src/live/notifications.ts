import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { coachLinks } from '../access/tables';
import type { QueryExecutor } from '../database/database';
import { defineQuery } from '../database/defineQuery';

export const NOTIFICATION_CHANNEL = 'player_changes';

/**
 * The query sends a `PlayerChange` for each active link that matches `condition`. In a transaction,
 * PostgreSQL delivers it at the commit, so a change that ends a link is announced before it is made.
 */
function defineNotification(
  name: string,
  condition: SQL | undefined,
): (database: QueryExecutor, values: Record<string, unknown>) => Promise<unknown> {
  const { playerId, coachId, state } = coachLinks;
  const payload = sql`json_build_object('playerId', ${playerId}, 'coachId', ${coachId}, 'topic', ${sql.placeholder('topic')}::text)`;
  return defineQuery(name, (database) =>
    database
      .select({ result: sql`pg_notify(${NOTIFICATION_CHANNEL}, ${payload}::text)` })
      .from(coachLinks)
      .where(and(eq(state, 'active'), condition)),
  );
}

const notifyByPlayer = defineNotification(
  'notify_by_player',
  eq(coachLinks.playerId, sql.placeholder('playerId')),
);

const notifyByLinks = defineNotification(
  'notify_by_links',
  sql`${coachLinks.id} = ANY(${sql.placeholder('linkIds')})`,
);

const notifyByUser = defineNotification(
  'notify_by_user',
  or(
    eq(coachLinks.playerId, sql.placeholder('userId')),
    eq(coachLinks.coachId, sql.placeholder('userId')),
  ),
);

/** Tells every server process that data of `playerId` has changed. Sends nothing for a player without a coach. */
export async function notifyPlayerChange(
  database: QueryExecutor,
  playerId: string,
  topic: string,
): Promise<void> {
  await notifyByPlayer(database, { playerId, topic });
}

export async function notifyLinkChange(
  database: QueryExecutor,
  linkIds: string[],
  topic: string,
): Promise<void> {
  await notifyByLinks(database, { linkIds, topic });
}

/** Call in the transaction that deletes the user, before the deletion. */
export async function notifyUserDeletion(
  transaction: QueryExecutor,
  userId: string,
): Promise<void> {
  await notifyByUser(transaction, { userId, topic: 'links' });
}
