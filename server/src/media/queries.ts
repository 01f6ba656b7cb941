import { canViewSession, createNotFoundError, type Access } from '@cricket/core/access/access';
import type { SharedVideo, VideoReference } from '@cricket/core/contracts/media';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { coachLinks } from '../access/tables';
import type { QueryExecutor } from '../database/database';
import { sessions } from '../sessions/tables';
import { videos, type VideoRow } from './tables';

/** A video that does not match is visible to nobody, and is due to be purged. */
export const IS_SHARED = sql`(${videos.sessionId} IS NOT NULL AND EXISTS (
  SELECT FROM ${coachLinks} WHERE ${coachLinks.id} = ${videos.linkId} AND ${coachLinks.state} = 'active'
))`;

export function matchVideo({ playerId, videoId }: VideoReference): SQL | undefined {
  return and(eq(videos.playerId, playerId), eq(videos.videoId, videoId));
}

/** Throws `notFound` unless a shared video matches `condition`. */
export async function requireSharedVideo(
  database: QueryExecutor,
  condition: SQL | undefined,
): Promise<VideoRow & { sessionId: string }> {
  const [video] = await database.select().from(videos).where(and(condition, IS_SHARED));
  if (!video?.sessionId) throw createNotFoundError();
  return { ...video, sessionId: video.sessionId };
}

/** Locks the row of `uploadId` until `transaction` ends. Throws `notFound` when there is none. */
export async function lockVideo(transaction: QueryExecutor, uploadId: string): Promise<VideoRow> {
  const [video] = await transaction
    .select()
    .from(videos)
    .where(eq(videos.uploadId, uploadId))
    .for('update');
  if (!video) throw createNotFoundError();
  return video;
}

/** Returns the videos that `access` may view, newest first. */
export async function getSharedVideos(
  database: QueryExecutor,
  playerId: string,
  access: Access,
): Promise<SharedVideo[]> {
  const { id, state, sharedLive } = sessions;
  const rows = await database
    .select({ video: videos, session: { id, state, sharedLive } })
    .from(videos)
    .innerJoin(sessions, eq(sessions.id, videos.sessionId))
    .where(and(eq(videos.playerId, playerId), IS_SHARED))
    .orderBy(desc(videos.startedAt));
  return rows
    .filter(({ session }) => canViewSession(access, session))
    .map(({ video, session }) => ({
      ...video,
      id: video.videoId,
      sessionId: session.id,
      isUploaded: video.uploadExpiresAt === null,
    }));
}

export async function detachVideo(
  database: QueryExecutor,
  reference: VideoReference,
): Promise<void> {
  await database.update(videos).set({ linkId: null }).where(matchVideo(reference));
}
