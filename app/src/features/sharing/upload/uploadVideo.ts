import type { ShareRequest, VideoReference } from '@cricket/core/contracts/media';
import type { MediaApi } from '../../../services/MediaApi';

/** Bounds the memory and the temporary storage that an upload takes. */
export const CHUNK_BYTE_COUNT = 4_000_000;

interface UploadOptions {
  reference: VideoReference;
  request: ShareRequest;
  localPath: string;
  signal: AbortSignal;
  /** Receives the number of bytes that the server holds. */
  onProgress: (offset: number) => void;
}

/** Makes one attempt to send the bytes that the server lacks. Resolves when it holds them all. */
export async function uploadVideo(
  api: MediaApi,
  { reference, request, localPath, signal, onProgress }: UploadOptions,
): Promise<void> {
  const { uploadId, offset: resumeOffset } = await api.shareVideo({
    params: reference,
    body: request,
  });
  let offset = resumeOffset;
  while (offset < request.byteCount) {
    onProgress(offset);
    const end = Math.min(offset + CHUNK_BYTE_COUNT, request.byteCount);
    offset = await api.sendChunk({ uploadId, range: { localPath, start: offset, end }, signal });
  }
}
