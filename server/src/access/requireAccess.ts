import { decideAccess, type Access } from '@cricket/core/access/access';
import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { coachLinks } from './tables';

/** Throws `notFound` unless `userId` is the player or the player's linked coach. */
export async function requireAccess(
  database: QueryExecutor,
  userId: string,
  playerId: string,
): Promise<Access> {
  const links = await database
    .select()
    .from(coachLinks)
    .where(and(eq(coachLinks.playerId, playerId), eq(coachLinks.coachId, userId)));
  return decideAccess(userId, playerId, links);
}
