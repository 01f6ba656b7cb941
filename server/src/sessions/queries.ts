import { canViewSession, createNotFoundError, type Access } from '@cricket/core/access/access';
import {
  SESSION_PAGE_ROW_COUNT,
  type Session,
  type SessionCursor,
} from '@cricket/core/contracts/session';
import type { Shot, ShotWithMotion } from '@cricket/core/contracts/shot';
import { MAX_RECENT_SCORE_COUNT, type SessionSummary } from '@cricket/core/contracts/summary';
import { parseSessionCursor } from '@cricket/core/sessions/createSessionPage';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { requireAccess } from '../access/requireAccess';
import type { QueryExecutor } from '../database/database';
import { createPlaceholder, defineQuery } from '../database/defineQuery';
import { upsertSessionTotals } from '../reports/queries';
import { sessions, shotMotions, shots } from './tables';

const selectSession = defineQuery('select_session', (database) =>
  database
    .select()
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

export async function findSession(
  database: QueryExecutor,
  sessionId: string,
): Promise<Session | undefined> {
  const [session] = await selectSession(database, { sessionId });
  return session;
}

/** Throws `notFound` unless the session exists and `userId` may view it. */
export async function requireSession(
  database: QueryExecutor,
  userId: string,
  sessionId: string,
): Promise<{ session: Session; access: Access }> {
  const session = await findSession(database, sessionId);
  if (!session) throw createNotFoundError();
  const access = await requireAccess(database, userId, session.playerId);
  if (!canViewSession(access, session)) throw createNotFoundError();
  return { session, access };
}

function matchOlderSessions(cursor: SessionCursor): SQL {
  const { startedAt, id } = parseSessionCursor(cursor);
  return sql`(${sessions.startedAt}, ${sessions.id}) < (${sql.param(startedAt, sessions.startedAt)}, ${id})`;
}

/** Returns one page and the first row of the next, newest first. */
export function getSessionsAfterCursor(
  database: QueryExecutor,
  playerId: string,
  cursor: SessionCursor | undefined,
): Promise<Session[]> {
  return database
    .select()
    .from(sessions)
    .where(and(eq(sessions.playerId, playerId), cursor && matchOlderSessions(cursor)))
    .orderBy(desc(sessions.startedAt), desc(sessions.id))
    .limit(SESSION_PAGE_ROW_COUNT + 1);
}

const updateSummaryColumn = defineQuery('update_summary', (database) =>
  database
    .update(sessions)
    .set({ summary: createPlaceholder('summary', sessions.summary) })
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

export async function updateSummary(
  database: QueryExecutor,
  sessionId: string,
  summary: SessionSummary,
): Promise<void> {
  await updateSummaryColumn(database, { sessionId, summary });
  await upsertSessionTotals(database, sessionId, summary);
}

const selectShots = defineQuery('select_shots', (database) =>
  database
    .select()
    .from(shots)
    .where(eq(shots.sessionId, sql.placeholder('sessionId')))
    .orderBy(shots.timestamp, shots.seq),
);

/** Returns the shots in the order played. */
export function getShots(database: QueryExecutor, sessionId: string): Promise<Shot[]> {
  return selectShots(database, { sessionId });
}

const selectLatestShots = defineQuery('select_latest_shots', (database) =>
  database
    .select()
    .from(shots)
    .where(eq(shots.sessionId, sql.placeholder('sessionId')))
    .orderBy(desc(shots.timestamp), desc(shots.seq))
    .limit(MAX_RECENT_SCORE_COUNT),
);

export function getLatestShots(database: QueryExecutor, sessionId: string): Promise<Shot[]> {
  return selectLatestShots(database, { sessionId });
}

const selectShotsWithMotions = defineQuery('select_shots_with_motions', (database) => {
  const { path, events, rawMessage } = shotMotions;
  return database
    .select({ shot: shots, motion: { path, events, rawMessage } })
    .from(shots)
    .innerJoin(shotMotions, eq(shotMotions.shotId, shots.id))
    .where(sql`${shots.id} = ANY(${sql.placeholder('shotIds')})`)
    .orderBy(shots.timestamp, shots.seq);
});

/** Returns the shots in the order played. */
export function getShotsWithMotions(
  database: QueryExecutor,
  shotIds: string[],
): Promise<ShotWithMotion[]> {
  return selectShotsWithMotions(database, { shotIds });
}
