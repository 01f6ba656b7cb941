import BlobUtil from 'react-native-blob-util';
import type { FileRangeSender } from '../services/FileRangeSender';
import { toAbsolutePath } from './video/blobUtilVideoFiles';

const { fs } = BlobUtil;

/** blob-util sends whole files only, and on iOS from memory, so the range is copied to a file of its own. */
export const sendRangeWithBlobUtil: FileRangeSender = async ({ url, headers, range, signal }) => {
  const videoPath = toAbsolutePath(range.localPath);
  // If the app is killed, the next attempt overwrites this copy, or it is deleted with the video.
  const slicePath = `${videoPath}.slice`;
  try {
    await fs.slice(videoPath, slicePath, range.start, range.end);
    return signal.aborted ? null : await sendFile(url, headers, slicePath, signal);
  } finally {
    // On Android, unlink rejects for a missing path.
    if (await fs.exists(slicePath)) await fs.unlink(slicePath);
  }
};

async function sendFile(
  url: string,
  headers: Record<string, string>,
  path: string,
  signal: AbortSignal,
): ReturnType<FileRangeSender> {
  const task = BlobUtil.fetch('PATCH', url, headers, BlobUtil.wrap(path));
  const cancelTask = (): void => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    const info = (await task).info();
    // Header names arrive in whichever case the platform or a proxy gave them.
    return { status: info.status, headers: new Headers(info.headers) };
  } catch {
    return null;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}
