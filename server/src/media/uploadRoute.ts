import { ApiError, STATUS_BY_ERROR_CODE } from '@cricket/core/contracts/ApiError';
import { idSchema } from '@cricket/core/contracts/fields';
import { UPLOADS_PATH } from '@cricket/core/contracts/media';
import { Server as TusServer } from '@tus/server';
import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { authenticateUser } from '../auth/tokens';
import type { Dependencies } from '../dependencies';
import { getBearerToken } from '../http/registerEndpoints';
import { requireSharedVideo } from './queries';
import { videos } from './tables';
import { reconcileUpload } from './uploads';

const IDLE_TIMEOUT_MS = 60_000;

/**
 * tus locks an upload within one process only, which is enough: a request writes at its own offset,
 * which cannot exceed the file's size, so requests that overlap write the same bytes to the same positions.
 */
function createTusServer({ log }: FastifyInstance, dependencies: Dependencies): TusServer {
  return new TusServer({
    path: UPLOADS_PATH,
    datastore: dependencies.media.files.uploadStore,
    allowedOrigins: [],
    async onUploadFinish(_, { id }) {
      await reconcileUpload(dependencies, id);
      return {};
    },
    onResponseError(_, error) {
      if (error instanceof ApiError)
        return { status_code: STATUS_BY_ERROR_CODE[error.code], body: error.message };
      if ('status_code' in error && error.status_code < 500) return error;
      // tus would send the error's message, which can hold a path or a query.
      log.error(error, 'upload failed');
      return { status_code: 500, body: 'The upload could not be stored.' };
    },
  });
}

/** Serves the core tus protocol. `server` must be a plugin scope, because its body parsers are replaced. */
export function registerUploadRoute(server: FastifyInstance, dependencies: Dependencies): void {
  const tusServer = createTusServer(server, dependencies);
  server.removeAllContentTypeParsers();
  // Leaves the body unread, for tus to stream.
  server.addContentTypeParser('application/offset+octet-stream', async () => undefined);

  server.route<{ Params: { uploadId: string } }>({
    method: ['HEAD', 'PATCH'],
    url: `${UPLOADS_PATH}/:uploadId`,
    schema: {
      summary: 'Get the offset of an upload, or append to it, as in tus 1.0.0',
      params: z.object({ uploadId: idSchema }),
    },
    async handler(request, reply) {
      const userId = await authenticateUser(dependencies, getBearerToken(request));
      const { uploadId } = await requireSharedVideo(
        dependencies.database,
        and(eq(videos.uploadId, request.params.uploadId), eq(videos.playerId, userId)),
      );
      // tus reads the id from the end of the URL, where a query string could name another upload.
      request.raw.url = `${UPLOADS_PATH}/${uploadId}`;
      request.raw.setTimeout(IDLE_TIMEOUT_MS);
      reply.hijack();
      await tusServer.handle(request.raw, reply.raw);
    },
  });
}
