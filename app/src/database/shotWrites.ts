import type { Session } from '@cricket/core/contracts/session';
import type { Shot, ShotWithMotion } from '@cricket/core/contracts/shot';
import type { SessionSummary } from '@cricket/core/contracts/summary';
import { MAX_SHOTS_PER_SESSION } from '@cricket/core/limits';
import { getShotPriority } from '@cricket/core/sync/priority';
import type { Database } from '@nozbe/watermelondb';
import { prepareSyncedDelete, prepareSyncedUpsert, type OutboxOptions } from './outbox';
import { getSessionsOfShots } from './sessionReads';
import { summarizeWithoutShots, summarizeWithShots } from './sessionSummaries';
import { sessionsTable, shotMotionsTable, shotsTable, toMotionRow } from './sessionTables';
import { toUnsyncedSession } from './sessionWrites';
import { tombstonesTable } from './syncTables';
import { combineChanges, commitChanges, matchIds, type Change } from './Table';

type InsertShotResult = 'inserted' | 'duplicate' | 'deleted' | 'sessionFull';

function getOutboxOptions(session: Session): OutboxOptions {
  return { sessionId: session.id, priority: getShotPriority(session) };
}

function prepareSessionUpdate(
  database: Database,
  session: Session,
  summary: SessionSummary,
): Promise<Change[]> {
  return sessionsTable.prepareUpsert(database, [toUnsyncedSession({ ...session, summary })]);
}

/** Stores the shot, its outbox entry and its session's new summary in one transaction. */
export function insertShot(
  database: Database,
  { shot, motion }: ShotWithMotion,
): Promise<InsertShotResult> {
  return database.write(async () => {
    const session = await sessionsTable.findRow(database, shot.sessionId);
    if (!session || (await tombstonesTable.findRow(database, shot.id))) return 'deleted';
    if (await shotsTable.findRow(database, shot.id)) return 'duplicate';
    if (session.summary.shotCount >= MAX_SHOTS_PER_SESSION) return 'sessionFull';
    const summary = await summarizeWithShots(database, session, [shot]);
    await commitChanges(
      database,
      prepareSyncedUpsert(database, shotsTable, [shot], getOutboxOptions(session)),
      shotMotionsTable.prepareUpsert(database, [toMotionRow({ shot, motion })]),
      prepareSessionUpdate(database, session, summary),
    );
    return 'inserted';
  });
}

export function deleteShot(
  database: Database,
  { id, sessionId }: Pick<Shot, 'id' | 'sessionId'>,
): Promise<void> {
  return database.write(async () => {
    const session = await sessionsTable.findRow(database, sessionId);
    if (!session) return;
    const summary = await summarizeWithoutShots(database, session, [id]);
    await commitChanges(
      database,
      prepareSyncedDelete(database, shotsTable, [id], getOutboxOptions(session)),
      shotMotionsTable.prepareDeleteByIds(database, [id]),
      prepareSessionUpdate(database, session, summary),
    );
  });
}

/** Prepares stored `shots` with their outbox entries. Summaries do not change. */
export async function prepareShotUpdates(
  database: Database,
  shots: Shot[],
  options?: OutboxOptions,
): Promise<Change[]> {
  const sessions = await getSessionsOfShots(database, shots);
  const changes = sessions.flatMap((session) => {
    const sessionShots = shots.filter(({ sessionId }) => sessionId === session.id);
    const outboxOptions = { ...getOutboxOptions(session), ...options };
    return [
      prepareSyncedUpsert(database, shotsTable, sessionShots, outboxOptions),
      prepareSessionUpdate(database, session, session.summary),
    ];
  });
  return combineChanges(...changes);
}

export function updateShotVideos(
  database: Database,
  links: Pick<Shot, 'id' | 'videoId' | 'videoOffsetMs'>[],
): Promise<void> {
  return database.write(async () => {
    const linksById = new Map(links.map((link) => [link.id, link]));
    const storedShots = await shotsTable.getRows(database, matchIds([...linksById.keys()]));
    const shots = storedShots.map((shot) => ({ ...shot, ...linksById.get(shot.id) }));
    await commitChanges(database, prepareShotUpdates(database, shots));
  });
}
