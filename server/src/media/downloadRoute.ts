import { createHmac, timingSafeEqual } from 'node:crypto';
import { createNotFoundError } from '@cricket/core/access/access';
import { ApiError } from '@cricket/core/contracts/ApiError';
import { videoReferenceSchema, type VideoReference } from '@cricket/core/contracts/media';
import { getRemoteKey, SIGNED_URL_LIFETIME_MS } from '@cricket/core/media/sharingRules';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { handleError } from '../http/handleError';
import { matchVideo, requireSharedVideo } from './queries';
import type { VideoRow } from './tables';

const RANGE_NOT_SATISFIABLE = 416;

const signedQuerySchema = z.object({ expiresAt: z.coerce.number(), signature: z.hash('sha256') });

/** Covers `uploadId`, so a URL stays invalid when its video is unshared and shared again. */
function computeSignature(secret: string, { uploadId }: VideoRow, expiresAt: number): Buffer {
  return createHmac('sha256', secret).update(`${uploadId}:${expiresAt}`).digest();
}

export function createSignedPath({ getTime, media }: Dependencies, video: VideoRow): string {
  const expiresAt = getTime() + SIGNED_URL_LIFETIME_MS;
  const signature = computeSignature(media.signingSecret, video, expiresAt).toString('hex');
  return `/${getRemoteKey(video)}?expiresAt=${expiresAt}&signature=${signature}`;
}

/** Serves the paths that `createSignedPath` returns. Each request checks that the video is still shared. */
export async function registerDownloadRoute(
  server: FastifyInstance,
  { database, getTime, media }: Dependencies,
): Promise<void> {
  await server.register(fastifyStatic, {
    root: media.files.directory,
    serve: false,
    cacheControl: false,
  });

  server.route<{ Params: VideoReference; Querystring: z.infer<typeof signedQuerySchema> }>({
    method: 'GET',
    url: '/videos/:playerId/:videoId.mp4',
    schema: {
      summary: 'Download a video, or a range of it, from a signed URL',
      security: [],
      params: videoReferenceSchema,
      querystring: signedQuerySchema,
    },
    async handler({ params, query: { expiresAt, signature } }, reply) {
      const video = await requireSharedVideo(database, matchVideo(params));
      const expectedSignature = computeSignature(media.signingSecret, video, expiresAt);
      if (!timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature))
        throw createNotFoundError();
      if (getTime() >= expiresAt) throw new ApiError('expired', 'This video link has expired.');
      return reply.header('Cache-Control', 'private, no-store').sendFile(getRemoteKey(video));
    },
    errorHandler(error, request, reply) {
      if (error.statusCode === RANGE_NOT_SATISFIABLE) reply.status(RANGE_NOT_SATISFIABLE).send();
      else handleError(error, request, reply);
    },
  });
}
