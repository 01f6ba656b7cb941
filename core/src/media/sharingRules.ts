import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { createNotFoundError } from '../access/access';
import { ApiError } from '../contracts/ApiError';
import type { VideoReference } from '../contracts/media';
import { MAX_VIDEO_BYTE_COUNT } from '../limits';
import { sumBy } from '../math/sumBy';

export const BYTES_PER_GB = 1000 ** 3;
export const DEFAULT_VIDEO_QUOTA_GB = 20;
/** Counts from the latest `signVideoUrl` request. */
export const SIGNED_URL_LIFETIME_MS = 15 * millisecondsInMinute;
/** Counts from the latest `shareVideo` request. */
export const UPLOAD_LIFETIME_MS = millisecondsInWeek;
const MAX_SHARED_VIDEO_COUNT = 1000;

export const SHARING_MESSAGES = {
  sessionMissing: 'This video’s session hasn’t synced yet. Try again once it has.',
  linkEnded: 'You’re no longer linked to that coach.',
  sizeChanged: 'This video differs from the one you shared. Stop sharing it, then share it again.',
  chunkRefused: 'The server couldn’t take the video. Try again later.',
  notUploaded: 'Video not yet uploaded',
};

/** Returns the path of the video's file, relative to the server's media directory. */
export function getRemoteKey({ playerId, videoId }: VideoReference): string {
  return `videos/${playerId}/${videoId}.mp4`;
}

export function requireOwner(userId: string, { playerId }: VideoReference): void {
  if (userId !== playerId) throw createNotFoundError();
}

/** Throws `limitExceeded` unless a video of `byteCount` may join the player's `sharedVideos`. */
export function enforceVideoLimits(
  byteCount: number,
  sharedVideos: { byteCount: number }[],
  quotaByteCount: number,
): void {
  if (byteCount > MAX_VIDEO_BYTE_COUNT) {
    const limit = `${MAX_VIDEO_BYTE_COUNT / BYTES_PER_GB} GB`;
    throw new ApiError('limitExceeded', `A shared video can be at most ${limit}.`);
  }
  if (sharedVideos.length >= MAX_SHARED_VIDEO_COUNT)
    throw createQuotaError(`${MAX_SHARED_VIDEO_COUNT} videos`);
  const usedByteCount = sumBy(sharedVideos, (video) => video.byteCount);
  if (usedByteCount + byteCount > quotaByteCount)
    throw createQuotaError(`${quotaByteCount / BYTES_PER_GB} GB of video`);
}

function createQuotaError(limit: string): ApiError {
  return new ApiError(
    'limitExceeded',
    `You can share up to ${limit}. Stop sharing an older video to make room.`,
  );
}
