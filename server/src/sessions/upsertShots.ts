import { isVisibleToCoach } from '@cricket/core/access/access';
import type { Session } from '@cricket/core/contracts/session';
import type { Shot, ShotWithMotion } from '@cricket/core/contracts/shot';
import { SYNC_MESSAGES, type Rejection } from '@cricket/core/contracts/sync';
import { MAX_SHOTS_PER_SESSION } from '@cricket/core/limits';
import { addShotsToSummary } from '@cricket/core/sessions/addShotsToSummary';
import { getShotPriority } from '@cricket/core/sync/priority';
import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { defineQuery } from '../database/defineQuery';
import { selectExcluded } from '../database/selectExcluded';
import { selectUnnested, toColumnArrays } from '../database/selectUnnested';
import { getDeletedIds, raiseVersions, recordChanges } from '../sync/changeLog';
import type { PlayerWrite } from '../sync/writePlayerData';
import { findSession, getLatestShots, updateSummary } from './queries';
import { shotMotions, shots } from './tables';

type VideoLink = Pick<Shot, 'videoId' | 'videoOffsetMs'>;

interface UpsertOptions {
  /** Leaves stored shots unchanged. For a caller whose copy can be older than the one that sync sent. */
  isInsertOnly?: boolean;
}

const insertShotRows = defineQuery('insert_shots', (database) =>
  database
    .insert(shots)
    .select(selectUnnested(shots))
    .onConflictDoNothing()
    .returning({ id: shots.id }),
);

const insertMotionRows = defineQuery('insert_shot_motions', (database) =>
  database.insert(shotMotions).select(selectUnnested(shotMotions)),
);

const updateVideoColumns = defineQuery('update_video_links', (database) =>
  database
    .insert(shots)
    .select(selectUnnested(shots))
    .onConflictDoUpdate({ target: shots.id, set: selectExcluded(['videoId', 'videoOffsetMs']) }),
);

const selectVideoLinks = defineQuery('select_video_links', (database) =>
  database
    .select({ id: shots.id, videoId: shots.videoId, videoOffsetMs: shots.videoOffsetMs })
    .from(shots)
    .where(
      and(
        sql`${shots.id} = ANY(${sql.placeholder('shotIds')})`,
        eq(shots.sessionId, sql.placeholder('sessionId')),
      ),
    ),
);

/**
 * Stores shots of `write.playerId` with their sessions' new summaries. Of a stored shot only the video
 * link can change. A shot that was deleted, alone or with its session, is ignored without a rejection.
 */
export async function upsertShots(
  write: PlayerWrite,
  uploads: ShotWithMotion[],
  options: UpsertOptions = {},
): Promise<Rejection[]> {
  const sessionIds = [...new Set(uploads.map(({ shot }) => shot.sessionId))];
  const deletedIds = await getDeletedIds(write, [...sessionIds, ...getShotIds(uploads)]);
  const rejections: Rejection[] = [];
  for (const sessionId of sessionIds.filter((id) => !deletedIds.has(id))) {
    const sessionUploads = uploads.filter(
      ({ shot }) => shot.sessionId === sessionId && !deletedIds.has(shot.id),
    );
    const session = await findSession(write.transaction, sessionId);
    if (session?.playerId === write.playerId) {
      rejections.push(...(await upsertSessionShots(write, session, sessionUploads, options)));
    } else {
      rejections.push(...rejectUploads(sessionUploads, SYNC_MESSAGES.sessionMissing));
    }
  }
  return rejections;
}

async function upsertSessionShots(
  write: PlayerWrite,
  session: Session,
  uploads: ShotWithMotion[],
  { isInsertOnly }: UpsertOptions,
): Promise<Rejection[]> {
  const { transaction } = write;
  const storedLinks = await getStoredVideoLinks(transaction, session.id, getShotIds(uploads));
  const updatedIds = isInsertOnly ? [] : await updateVideoLinks(write, uploads, storedLinks);

  const newUploads = uploads.filter(({ shot }) => !storedLinks.has(shot.id));
  const remainingShotCount = MAX_SHOTS_PER_SESSION - session.summary.shotCount;
  const inserts = newUploads.slice(0, remainingShotCount);
  const insertedIds = await insertShots(transaction, session, inserts);

  const priority = getShotPriority(session);
  const changedRows = [...updatedIds, ...insertedIds].map((id) => ({ id, priority }));
  const shouldNotifyCoach = isVisibleToCoach(session);
  await recordChanges({ ...write, shouldNotifyCoach }, 'shots', changedRows);

  const conflicts = inserts.filter(({ shot }) => !insertedIds.has(shot.id));
  return [
    ...rejectUploads(conflicts, SYNC_MESSAGES.notOwner),
    ...rejectUploads(newUploads.slice(remainingShotCount), SYNC_MESSAGES.sessionFull),
  ];
}

/** Returns the inserted ids, which exclude each id that another session uses. */
async function insertShots(
  transaction: QueryExecutor,
  session: Session,
  uploads: ShotWithMotion[],
): Promise<Set<string>> {
  if (uploads.length === 0) return new Set();
  const latestShots = await getLatestShots(transaction, session.id);
  const insertedRows = await insertShotRows(transaction, toShotColumns(uploads));
  const insertedIds = new Set(insertedRows.map(({ id }) => id));
  if (insertedIds.size === 0) return insertedIds;

  const inserted = uploads.filter(({ shot }) => insertedIds.has(shot.id));
  const motionRows = inserted.map(({ shot, motion }) => ({ ...motion, shotId: shot.id }));
  await insertMotionRows(transaction, toColumnArrays(shotMotions, motionRows));
  const newShots = inserted.map(({ shot }) => shot);
  await updateSummary(
    transaction,
    session.id,
    addShotsToSummary(session.summary, latestShots, newShots),
  );
  return insertedIds;
}

/** Returns the ids of the stored shots whose link has changed. */
async function updateVideoLinks(
  write: PlayerWrite,
  uploads: ShotWithMotion[],
  storedLinks: Map<string, VideoLink>,
): Promise<string[]> {
  const storedUploads = uploads.filter(({ shot }) => storedLinks.has(shot.id));
  const isUnchanged = ({ shot }: ShotWithMotion): boolean => {
    const storedLink = storedLinks.get(shot.id);
    return storedLink?.videoId === shot.videoId && storedLink.videoOffsetMs === shot.videoOffsetMs;
  };
  await raiseVersions(write, getShotIds(storedUploads.filter(isUnchanged)));
  const updates = storedUploads.filter((upload) => !isUnchanged(upload));
  if (updates.length === 0) return [];
  await updateVideoColumns(write.transaction, toShotColumns(updates));
  return getShotIds(updates);
}

/** Returns an entry, by shot id, for each of `shotIds` that the session holds. */
async function getStoredVideoLinks(
  transaction: QueryExecutor,
  sessionId: string,
  shotIds: string[],
): Promise<Map<string, VideoLink>> {
  const rows = await selectVideoLinks(transaction, { sessionId, shotIds });
  return new Map(rows.map((row) => [row.id, row]));
}

function toShotColumns(uploads: ShotWithMotion[]): Record<string, unknown[]> {
  const rows = uploads.map(({ shot }) => shot);
  return toColumnArrays(shots, rows);
}

function getShotIds(uploads: ShotWithMotion[]): string[] {
  return uploads.map(({ shot }) => shot.id);
}

function rejectUploads(uploads: ShotWithMotion[], message: string): Rejection[] {
  return uploads.map(({ shot }) => ({ id: shot.id, message }));
}
