import type { ApiOf } from '@cricket/core/contracts/endpoint';
import { mediaEndpoints, type VideoReference } from '@cricket/core/contracts/media';
import type { ApiTransport } from './ApiTransport';
import { createApi } from './createApi';
import type { MediaTransport, UploadChunk } from './MediaTransport';

export interface MediaApi extends ApiOf<typeof mediaEndpoints> {
  /** Resolves with the upload's new offset. */
  sendChunk(chunk: UploadChunk): Promise<number>;
  /** The result is valid for `SIGNED_URL_LIFETIME_MS`. */
  getPlaybackUri(reference: VideoReference): Promise<string>;
}

type RunWithAccessToken = <Result>(
  operation: (accessToken: string) => Promise<Result>,
) => Promise<Result>;

export function createMediaApi(
  { apiTransport, mediaTransport }: { apiTransport: ApiTransport; mediaTransport: MediaTransport },
  runWithAccessToken: RunWithAccessToken,
): MediaApi {
  const api = createApi(mediaEndpoints, (endpoint, request) =>
    runWithAccessToken((accessToken) => apiTransport.sendRequest(endpoint, request, accessToken)),
  );
  return {
    ...api,
    sendChunk: (chunk) =>
      runWithAccessToken((accessToken) => mediaTransport.sendChunk(chunk, accessToken)),
    async getPlaybackUri(params) {
      const { signedPath } = await api.signVideoUrl({ params });
      return mediaTransport.resolveSignedPath(signedPath);
    },
  };
}
