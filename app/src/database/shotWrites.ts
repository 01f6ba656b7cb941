import type { Shot, ShotWithMotion } from '@cricket/core/contracts/shot';
import { MAX_SHOTS_PER_SESSION } from '@cricket/core/limits';
import { appendShotToSummary, summarizeSession } from '@cricket/core/sessions/summarizeSession';
import { Q, type Database } from '@nozbe/watermelondb';
import { getShots } from './sessionReads';
import { sessionsTable, shotMotionsTable, shotsTable } from './sessionTables';
import { tombstonesTable } from './syncTables';
import { commitChanges } from './Table';

export type InsertShotResult = 'inserted' | 'duplicate' | 'deleted' | 'sessionFull';

/** Stores the shot and its session's new summary in one transaction. */
export function insertShot(
  database: Database,
  { shot, motion }: ShotWithMotion,
): Promise<InsertShotResult> {
  return database.write(async () => {
    const session = await sessionsTable.findRow(database, shot.sessionId);
    if (!session || (await tombstonesTable.findRow(database, shot.id))) return 'deleted';
    if (await shotsTable.findRow(database, shot.id)) return 'duplicate';
    if (session.summary.shotCount >= MAX_SHOTS_PER_SESSION) return 'sessionFull';
    await commitChanges(
      database,
      shotsTable.prepareUpsert(database, [shot]),
      shotMotionsTable.prepareUpsert(database, [{ ...motion, id: shot.id, sessionId: session.id }]),
      sessionsTable.prepareUpsert(database, [
        { ...session, summary: appendShotToSummary(session.summary, shot) },
      ]),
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
    const remainingShots = (await getShots(database, sessionId)).filter((shot) => shot.id !== id);
    await commitChanges(
      database,
      shotsTable.prepareDelete(database, Q.where('id', id)),
      shotMotionsTable.prepareDelete(database, Q.where('id', id)),
      tombstonesTable.prepareUpsert(database, [{ id, tableName: 'shots' }]),
      sessionsTable.prepareUpsert(database, [
        { ...session, summary: summarizeSession(remainingShots) },
      ]),
    );
  });
}

export function updateShotVideos(
  database: Database,
  links: Pick<Shot, 'id' | 'videoId' | 'videoOffsetMs'>[],
): Promise<void> {
  return database.write(async () => {
    const linksById = new Map(links.map((link) => [link.id, link]));
    const shots = await shotsTable.getRows(database, Q.where('id', Q.oneOf([...linksById.keys()])));
    await commitChanges(
      database,
      shotsTable.prepareUpsert(
        database,
        shots.map((shot) => ({ ...shot, ...linksById.get(shot.id) })),
      ),
    );
  });
}
