import { createNotFoundError } from '@cricket/core/access/access';
import { getNextSequence } from '@cricket/core/coaching/liveRules';
import type { ChannelScope, NewMessage } from '@cricket/core/coaching/LiveStore';
import type { Message } from '@cricket/core/contracts/live';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import { coachLinks } from '../access/tables';
import { users } from '../auth/tables';
import type { QueryExecutor } from '../database/database';
import { defineQuery } from '../database/defineQuery';
import { notifyLinkChange } from './notifications';
import { messages } from './tables';

interface MessageFilter {
  sessionId: string;
  /** Null selects the messages of every link. */
  linkId: string | null;
}

const selectMessages = defineQuery('select_messages', (database) => {
  const { id, senderId, text, sentAt, sequence } = messages;
  const linkId = sql.placeholder('linkId');
  return database
    .select({ id, senderId, senderName: users.displayName, text, sentAt, sequence })
    .from(messages)
    .innerJoin(users, eq(users.id, senderId))
    .innerJoin(coachLinks, eq(coachLinks.id, messages.linkId))
    .where(
      and(
        eq(messages.sessionId, sql.placeholder('sessionId')),
        or(sql`${linkId}::uuid IS NULL`, eq(messages.linkId, linkId)),
        gt(sequence, sql.placeholder('afterSequence')),
      ),
    )
    .orderBy(coachLinks.createdAt, sequence);
});

export function getMessages(
  database: QueryExecutor,
  { sessionId, linkId }: MessageFilter,
  afterSequence = 0,
): Promise<Message[]> {
  return selectMessages(database, { sessionId, linkId, afterSequence });
}

export function insertMessage(
  database: QueryExecutor,
  { sessionId, linkId }: ChannelScope,
  message: NewMessage & { sentAt: number },
): Promise<void> {
  return database.transaction(async (transaction) => {
    // The lock makes messages commit in sequence order, so a reader's cursor cannot skip one.
    const [activeLink] = await transaction
      .select({ id: coachLinks.id })
      .from(coachLinks)
      .where(and(eq(coachLinks.id, linkId), eq(coachLinks.state, 'active')))
      .for('no key update');
    if (!activeLink) throw createNotFoundError();

    const isInScope = and(eq(messages.sessionId, sessionId), eq(messages.linkId, linkId));
    const sequence = getNextSequence(await transaction.$count(messages, isInScope));
    await transaction
      .insert(messages)
      .values({ ...message, sessionId, linkId, sequence })
      .onConflictDoNothing({ target: messages.id });
    await notifyLinkChange(transaction, [linkId], 'messages');
  });
}
