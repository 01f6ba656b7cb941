import { ApiError } from '@cricket/core/contracts/ApiError';
import { mediaEndpoints } from '@cricket/core/contracts/media';
import { requireOwner, SHARING_MESSAGES } from '@cricket/core/media/sharingRules';
import type { FastifyInstance } from 'fastify';
import { requireAccess } from '../access/requireAccess';
import type { Dependencies } from '../dependencies';
import { registerEndpoints } from '../http/registerEndpoints';
import { notifyPlayerChange } from '../live/notifications';
import { requireSession } from '../sessions/queries';
import { registerDownloadRoute } from './downloadRoute';
import { purgeVideos, scheduleVideoPurge } from './purgeVideos';
import { detachVideo, getSharedVideos, matchVideo, requireSharedVideo } from './queries';
import { issueSignedPath } from './signedUrls';
import { registerUploadRoute } from './uploadRoute';
import { reconcileUpload, reserveUpload } from './uploads';

export async function registerMediaRoutes(
  server: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  const { database } = dependencies;

  registerEndpoints(server, dependencies, mediaEndpoints, {
    async shareVideo({ userId, params, body }) {
      requireOwner(userId, params);
      // Frees the quota, and the video's own path, of copies that are no longer shared.
      await purgeVideos(dependencies, userId);
      return reconcileUpload(dependencies, await reserveUpload(dependencies, params, body));
    },

    async unshareVideo({ userId, params }) {
      requireOwner(userId, params);
      await detachVideo(database, params);
      await notifyPlayerChange(database, userId, 'videos');
      await purgeVideos(dependencies, userId);
      return {};
    },

    async listVideos({ userId, params: { playerId } }) {
      const access = await requireAccess(database, userId, playerId);
      return { videos: await getSharedVideos(database, playerId, access) };
    },

    async signVideoUrl({ userId, params }) {
      const video = await requireSharedVideo(database, matchVideo(params));
      await requireSession(database, userId, video.sessionId);
      if (video.uploadExpiresAt !== null)
        throw new ApiError('conflict', SHARING_MESSAGES.notUploaded);
      return { signedPath: await issueSignedPath(dependencies, video.uploadId) };
    },
  });

  await server.register(async (scope) => registerUploadRoute(scope, dependencies));
  await registerDownloadRoute(server, dependencies);
  scheduleVideoPurge(server, dependencies);
}
