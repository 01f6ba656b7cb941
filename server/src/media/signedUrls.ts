import { createHmac, timingSafeEqual } from 'node:crypto';
import { createNotFoundError } from '@cricket/core/access/access';
import { ApiError } from '@cricket/core/contracts/ApiError';
import { getRemoteKey, SIGNED_URL_LIFETIME_MS } from '@cricket/core/media/sharingRules';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { lockVideo } from './queries';
import { videos, type VideoRow } from './tables';

export const signedQuerySchema = z.object({
  issuedAt: z.coerce.number(),
  signature: z.hash('sha256'),
});
export type SignedQuery = z.infer<typeof signedQuerySchema>;

/** Covers `uploadId`, so a URL stays invalid when its video is unshared and shared again. */
function computeSignature(secret: string, { uploadId }: VideoRow, issuedAt: number): Buffer {
  return createHmac('sha256', secret).update(`${uploadId}:${issuedAt}`).digest();
}

/** Returns the `issuedAt` of the video's URL that is valid at `time`, or null when none is. */
function getValidIssueTime({ urlIssuedAt, urlExpiresAt }: VideoRow, time: number): number | null {
  return urlExpiresAt !== null && time < urlExpiresAt ? urlIssuedAt : null;
}

/**
 * Returns a path that is valid for `SIGNED_URL_LIFETIME_MS`. A path that has not expired is extended
 * and returned again, because a video player reloads when its URL changes.
 */
export function issueSignedPath(
  { database, getTime, media }: Dependencies,
  uploadId: string,
): Promise<string> {
  return database.transaction(async (transaction) => {
    const video = await lockVideo(transaction, uploadId);
    const time = getTime();
    const issuedAt = getValidIssueTime(video, time) ?? time;
    await transaction
      .update(videos)
      .set({ urlIssuedAt: issuedAt, urlExpiresAt: time + SIGNED_URL_LIFETIME_MS })
      .where(eq(videos.uploadId, uploadId));
    const signature = computeSignature(media.signingSecret, video, issuedAt).toString('hex');
    return `/${getRemoteKey(video)}?issuedAt=${issuedAt}&signature=${signature}`;
  });
}

/** Throws `notFound` for a wrong signature, and `expired` for a URL that was not extended in time. */
export function verifySignedQuery(
  { getTime, media }: Dependencies,
  video: VideoRow,
  { issuedAt, signature }: SignedQuery,
): void {
  const expectedSignature = computeSignature(media.signingSecret, video, issuedAt);
  if (!timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature))
    throw createNotFoundError();
  if (issuedAt !== getValidIssueTime(video, getTime()))
    throw new ApiError('expired', 'This video link has expired.');
}
