import { ApiError, STATUS_BY_ERROR_CODE } from '@cricket/core/contracts/ApiError';
import { AUTH_MESSAGES } from '@cricket/core/contracts/auth';
import { UPLOADS_PATH } from '@cricket/core/contracts/media';
import { SHARING_MESSAGES } from '@cricket/core/media/sharingRules';
import { createUnavailableError } from '../services/ApiTransport';
import type { FileRangeSender } from '../services/FileRangeSender';
import type { MediaTransport } from '../services/MediaTransport';

/** Android requests have no write timeout. The server keeps the part of a chunk that has arrived. */
export const CHUNK_TIMEOUT_MS = 120_000;

/** The client of the tus 1.0.0 PATCH request. */
export function createTusTransport(
  serverUrl: string,
  sendFileRange: FileRangeSender,
): MediaTransport {
  return {
    async sendChunk({ uploadId, range, signal }, accessToken) {
      const response = await runWithTimeout(signal, (requestSignal) =>
        sendFileRange({
          url: `${serverUrl}${UPLOADS_PATH}/${uploadId}`,
          headers: {
            Authorization: `Bearer ${accessToken}`,
            'Content-Type': 'application/offset+octet-stream',
            'Tus-Resumable': '1.0.0',
            'Upload-Offset': String(range.start),
          },
          range,
          signal: requestSignal,
        }),
      );
      if (!response) throw createUnavailableError();
      if (response.status === STATUS_BY_ERROR_CODE.unauthorized)
        throw new ApiError('unauthorized', AUTH_MESSAGES.signedOut);

      const offset = Number(response.headers.get('Upload-Offset'));
      if (offset > range.start) return offset;
      // The next attempt starts with `shareVideo`, which corrects the offset or names the refusal.
      throw new ApiError('serverError', SHARING_MESSAGES.chunkRefused);
    },

    resolveSignedPath: (signedPath) => serverUrl + signedPath,
  };
}

/** React Native has neither `AbortSignal.any` nor `AbortSignal.timeout`. */
async function runWithTimeout<Result>(
  signal: AbortSignal,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  const timeout = setTimeout(abortOperation, CHUNK_TIMEOUT_MS);
  signal.addEventListener('abort', abortOperation);
  if (signal.aborted) abortOperation();
  try {
    return await operation(controller.signal);
  } finally {
    clearTimeout(timeout);
    signal.removeEventListener('abort', abortOperation);
  }
}
