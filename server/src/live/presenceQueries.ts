import { toPresence } from '@cricket/core/coaching/liveRules';
import type { ChannelScope, PresenceEntry } from '@cricket/core/coaching/LiveStore';
import {
  HEARTBEAT_TIMEOUT_MS,
  type LiveSession,
  type Presence,
} from '@cricket/core/contracts/live';
import { and, desc, eq, gt, inArray, isNotNull, lte, sql } from 'drizzle-orm';
import { coachLinks } from '../access/tables';
import type { QueryExecutor } from '../database/database';
import { createPlaceholder, defineQuery } from '../database/defineQuery';
import { selectExcluded } from '../database/selectExcluded';
import { selectUnnested, toColumnArrays } from '../database/selectUnnested';
import { sessions, shots } from '../sessions/tables';
import { notifyLinkChange } from './notifications';
import { presenceEntries } from './tables';

const IS_UNEXPIRED = gt(
  presenceEntries.expiresAt,
  createPlaceholder('time', presenceEntries.expiresAt),
);

const selectEntries = defineQuery('select_presence', (database) =>
  database
    .select({ sensorStatus: presenceEntries.sensorStatus })
    .from(presenceEntries)
    .where(
      and(
        eq(presenceEntries.sessionId, sql.placeholder('sessionId')),
        eq(presenceEntries.linkId, sql.placeholder('linkId')),
        IS_UNEXPIRED,
      ),
    )
    .orderBy(desc(presenceEntries.createdAt)),
);

export async function getPresence(
  database: QueryExecutor,
  { sessionId, linkId }: ChannelScope,
  time: number,
): Promise<Presence> {
  return toPresence(await selectEntries(database, { sessionId, linkId, time }));
}

const upsertEntries = defineQuery('upsert_presence', (database) =>
  database
    .insert(presenceEntries)
    .select(selectUnnested(presenceEntries))
    .onConflictDoUpdate({
      target: presenceEntries.connectionId,
      set: selectExcluded(['sensorStatus']),
    }),
);

export async function upsertPresence(
  database: QueryExecutor,
  entry: ChannelScope & PresenceEntry,
  time: number,
): Promise<void> {
  const row = { ...entry, createdAt: time, expiresAt: time + HEARTBEAT_TIMEOUT_MS };
  await upsertEntries(database, toColumnArrays(presenceEntries, [row]));
  await notifyLinkChange(database, [entry.linkId], 'presence');
}

export async function deletePresence(
  database: QueryExecutor,
  { linkId }: ChannelScope,
  connectionId: string,
): Promise<void> {
  await database.delete(presenceEntries).where(eq(presenceEntries.connectionId, connectionId));
  await notifyLinkChange(database, [linkId], 'presence');
}

/** Returns the renewed ids. Also deletes the entries that a stopped process has left behind. */
export async function renewPresence(
  database: QueryExecutor,
  connectionIds: string[],
  time: number,
): Promise<string[]> {
  const { connectionId, linkId, expiresAt } = presenceEntries;
  const renewedRows = await database
    .update(presenceEntries)
    .set({ expiresAt: time + HEARTBEAT_TIMEOUT_MS })
    .where(sql`${connectionId} = ANY(${sql.param(connectionIds)})`)
    .returning({ connectionId });
  const expiredRows = await database
    .delete(presenceEntries)
    .where(lte(expiresAt, time))
    .returning({ linkId });
  const expiredLinkIds = expiredRows.map((row) => row.linkId);
  if (expiredLinkIds.length > 0) await notifyLinkChange(database, expiredLinkIds, 'presence');
  return renewedRows.map((row) => row.connectionId);
}

const selectLiveSessions = defineQuery('select_live_sessions', (database) => {
  const recordedSessionIds = database
    .select({ id: presenceEntries.sessionId })
    .from(presenceEntries)
    .innerJoin(coachLinks, eq(coachLinks.id, presenceEntries.linkId))
    .where(
      and(
        eq(coachLinks.coachId, sql.placeholder('coachId')),
        eq(coachLinks.state, 'active'),
        isNotNull(presenceEntries.sensorStatus),
        IS_UNEXPIRED,
      ),
    );
  const latestShotId = database
    .select({ id: shots.id })
    .from(shots)
    .where(eq(shots.sessionId, sessions.id))
    .orderBy(desc(shots.timestamp), desc(shots.seq))
    .limit(1);
  return database
    .select({ session: sessions, latestShot: shots })
    .from(sessions)
    .leftJoin(shots, eq(shots.id, latestShotId))
    .where(
      and(
        inArray(sessions.id, recordedSessionIds),
        eq(sessions.state, 'live'),
        eq(sessions.sharedLive, true),
      ),
    )
    .orderBy(sessions.startedAt);
});

export function getLiveSessions(
  database: QueryExecutor,
  coachId: string,
  time: number,
): Promise<LiveSession[]> {
  return selectLiveSessions(database, { coachId, time });
}
