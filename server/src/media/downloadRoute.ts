import { videoReferenceSchema, type VideoReference } from '@cricket/core/contracts/media';
import { getRemoteKey } from '@cricket/core/media/sharingRules';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { handleError } from '../http/handleError';
import { matchVideo, requireSharedVideo } from './queries';
import { signedQuerySchema, verifySignedQuery, type SignedQuery } from './signedUrls';

const RANGE_NOT_SATISFIABLE = 416;

/** Serves the paths that `issueSignedPath` returns. Each request checks that the video is still shared. */
export async function registerDownloadRoute(
  server: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  const { database, media } = dependencies;
  await server.register(fastifyStatic, {
    root: media.files.directory,
    serve: false,
    cacheControl: false,
  });

  server.route<{ Params: VideoReference; Querystring: SignedQuery }>({
    method: 'GET',
    url: '/videos/:playerId/:videoId.mp4',
    schema: {
      summary: 'Download a video, or a range of it, from a signed URL',
      security: [],
      params: videoReferenceSchema,
      querystring: signedQuerySchema,
    },
    async handler({ params, query }, reply) {
      const video = await requireSharedVideo(database, matchVideo(params));
      verifySignedQuery(dependencies, video, query);
      return reply.header('Cache-Control', 'private, no-store').sendFile(getRemoteKey(video));
    },
    errorHandler(error, request, reply) {
      if (error.statusCode === RANGE_NOT_SATISFIABLE) reply.status(RANGE_NOT_SATISFIABLE).send();
      else handleError(error, request, reply);
    },
  });
}
