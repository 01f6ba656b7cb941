import { ApiError } from '@cricket/core/contracts/ApiError';
import type { ShareRequest, Upload, VideoReference } from '@cricket/core/contracts/media';
import {
  enforceVideoLimits,
  SHARING_MESSAGES,
  UPLOAD_LIFETIME_MS,
} from '@cricket/core/media/sharingRules';
import { eq, sql } from 'drizzle-orm';
import { findCoach } from '../coaching/linkQueries';
import type { Dependencies } from '../dependencies';
import { notifyPlayerChange } from '../live/notifications';
import { findSession } from '../sessions/queries';
import { lockVideo } from './queries';
import { videos } from './tables';

/** Inserts the video's row unless it exists, which reserves its size in the quota. Returns its `uploadId`. */
export function reserveUpload(
  { database, getTime, media }: Dependencies,
  { playerId, videoId }: VideoReference,
  request: ShareRequest,
): Promise<string> {
  return database.transaction(async (transaction) => {
    // Concurrent requests of one player must not each find the same free space.
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${`videos/${playerId}`}))`);
    const coach = await findCoach(transaction, playerId);
    if (coach?.linkId !== request.linkId)
      throw new ApiError('forbidden', SHARING_MESSAGES.linkEnded);
    const session = await findSession(transaction, request.sessionId);
    if (session?.playerId !== playerId)
      throw new ApiError('notFound', SHARING_MESSAGES.sessionMissing);

    const rows = await transaction.select().from(videos).where(eq(videos.playerId, playerId));
    const stored = rows.find((row) => row.videoId === videoId);
    if (stored?.byteCount === request.byteCount) return stored.uploadId;
    if (stored) throw new ApiError('invalidRequest', SHARING_MESSAGES.sizeChanged);

    enforceVideoLimits(request.byteCount, rows, media.quotaByteCount);
    const [{ uploadId }] = await transaction
      .insert(videos)
      .values({ ...request, playerId, videoId, uploadExpiresAt: getTime() + UPLOAD_LIFETIME_MS })
      .returning();
    await notifyPlayerChange(transaction, playerId, 'videos');
    return uploadId;
  });
}

/**
 * Publishes the upload if every byte has arrived, and otherwise postpones its expiry. The row lock
 * excludes other processes, and the purge, while the files change.
 */
export function reconcileUpload(
  { database, getTime, media }: Dependencies,
  uploadId: string,
): Promise<Upload> {
  return database.transaction(async (transaction) => {
    const video = await lockVideo(transaction, uploadId);
    const offset = await media.files.openUpload(video);
    const isComplete = offset === video.byteCount;
    if (isComplete) {
      await media.files.publishUpload(video);
      await notifyPlayerChange(transaction, video.playerId, 'videos');
    }
    const uploadExpiresAt = isComplete ? null : getTime() + UPLOAD_LIFETIME_MS;
    await transaction.update(videos).set({ uploadExpiresAt }).where(eq(videos.uploadId, uploadId));
    return { uploadId, offset };
  });
}
