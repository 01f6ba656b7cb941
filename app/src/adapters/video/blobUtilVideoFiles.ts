import { hasMovieBox } from '@cricket/core/clips/hasMovieBox';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createThumbnail } from 'react-native-create-thumbnail';
import { Images } from 'react-native-nitro-image';
import { v4 as createUuid } from 'uuid';
import type { VideoFiles } from '../../services/VideoFiles';

const { fs } = BlobUtil;
const FILE_SCHEME = 'file://';
const THUMBNAIL = { maxSize: 720, jpegQuality: 80 };

export function toAbsolutePath(path: string): string {
  return `${fs.dirs.DocumentDir}/${path}`;
}

/** blob-util reads whole files only, so the range is copied to a temporary file first. */
async function readBytes(absolutePath: string, start: number, end: number): Promise<Uint8Array> {
  const slicePath = `${fs.dirs.CacheDir}/${createUuid()}`;
  await fs.slice(absolutePath, slicePath, start, end);
  try {
    return toByteArray(await fs.readFile(slicePath, 'base64'));
  } finally {
    await fs.unlink(slicePath);
  }
}

async function writeThumbnail(
  videoPath: string,
  timeMs: number,
  outputPath: string,
): Promise<void> {
  // On Android, createThumbnail crashes the app for a missing file.
  if (!(await fs.exists(videoPath))) throw new Error(`videoPath ${videoPath} does not exist`);
  const frame = await createThumbnail({
    // Android takes a bare path for a network address, and iOS takes a URI for a path.
    url: Platform.OS === 'android' ? FILE_SCHEME + videoPath : videoPath,
    timeStamp: timeMs,
    maxWidth: THUMBNAIL.maxSize,
    maxHeight: THUMBNAIL.maxSize,
  });
  const framePath = frame.path.replace(FILE_SCHEME, '');
  try {
    // iOS ignores maxWidth and maxHeight for a local file.
    const scale = THUMBNAIL.maxSize / Math.max(frame.width, frame.height);
    const image = await Images.loadFromFileAsync(framePath);
    const resizedImage = await image.resizeAsync(
      Math.round(frame.width * scale),
      Math.round(frame.height * scale),
    );
    await resizedImage.saveToFileAsync(outputPath, 'jpg', THUMBNAIL.jpegQuality);
  } finally {
    await fs.unlink(framePath);
  }
}

let thumbnailQueue: Promise<unknown> = Promise.resolve();

/** The native queue cannot be cancelled, so visible tiles would wait for those that scrolled past. */
function queueThumbnail(write: () => Promise<void>, signal: AbortSignal): Promise<void> {
  const result = thumbnailQueue.then(() => {
    if (signal.aborted) throw new Error('signal was aborted before the thumbnail was written');
    return write();
  });
  thumbnailQueue = result.catch(() => undefined);
  return result;
}

export const blobUtilVideoFiles: VideoFiles = {
  async createDirectory(path) {
    await fs.mkdir(toAbsolutePath(path));
    if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(toAbsolutePath(path));
  },

  async deleteDirectory(path) {
    // On Android, unlink rejects for a missing path.
    if (await fs.exists(toAbsolutePath(path))) await fs.unlink(toAbsolutePath(path));
  },

  async getFreeByteCount() {
    const usage = await fs.df();
    return Number(Platform.OS === 'android' ? usage.internal_free : usage.free);
  },

  async getPlayableByteCount(localPath) {
    const videoPath = toAbsolutePath(localPath);
    if (!(await fs.exists(videoPath))) return null;
    const { size } = await fs.stat(videoPath);
    const isPlayable = await hasMovieBox(size, (start, end) => readBytes(videoPath, start, end));
    return isPlayable ? size : null;
  },

  getPlaybackUri: async (localPath) => FILE_SCHEME + toAbsolutePath(localPath),

  async getThumbnailUri(localPath, timeMs, signal) {
    const videoPath = toAbsolutePath(localPath);
    const thumbnailPath = `${videoPath}.${timeMs}.jpg`;
    if (!(await fs.exists(thumbnailPath)))
      await queueThumbnail(() => writeThumbnail(videoPath, timeMs, thumbnailPath), signal);
    return FILE_SCHEME + thumbnailPath;
  },
};
