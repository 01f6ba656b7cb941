import { existsSync, mkdirSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { getRemoteKey } from '@cricket/core/media/sharingRules';
import { FileStore } from '@tus/file-store';
import { ERRORS, Upload } from '@tus/server';
import type { VideoRow } from './tables';

const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

/** The media directory: incomplete files in `uploads/`, and complete ones in `videos/`. */
export class VideoFileStore {
  readonly directory: string;
  readonly uploadStore: FileStore;

  constructor(directory: string) {
    this.directory = path.resolve(directory);
    const uploadDirectory = path.join(this.directory, 'uploads');
    // FileStore would create it asynchronously, and readable by every user of the host.
    mkdirSync(uploadDirectory, DIRECTORY_OPTIONS);
    this.uploadStore = new FileStore({ directory: uploadDirectory });
  }

  /** Returns the number of bytes received, after creating the upload if it does not exist. */
  async openUpload(video: VideoRow): Promise<number> {
    if (existsSync(this.getVideoPath(video))) return video.byteCount;
    try {
      return (await this.uploadStore.getUpload(video.uploadId)).offset;
    } catch (error) {
      if (error !== ERRORS.FILE_NOT_FOUND && error !== ERRORS.FILE_NO_LONGER_EXISTS) throw error;
    }
    const upload = new Upload({ id: video.uploadId, size: video.byteCount, offset: 0 });
    return (await this.uploadStore.create(upload)).offset;
  }

  /** Moves a complete upload to `videos/`. Can be repeated after a crash. */
  async publishUpload(video: VideoRow): Promise<void> {
    const videoPath = this.getVideoPath(video);
    if (!existsSync(videoPath)) {
      const file = await open(this.getUploadPath(video), 'r+');
      await file.sync().finally(() => file.close());
      await mkdir(path.dirname(videoPath), DIRECTORY_OPTIONS);
      await rename(this.getUploadPath(video), videoPath);
    }
    await this.uploadStore.configstore.delete(video.uploadId);
  }

  /** Can be repeated after a crash. */
  async deleteFiles(video: VideoRow): Promise<void> {
    await rm(this.getVideoPath(video), { force: true });
    await rm(this.getUploadPath(video), { force: true });
    await this.uploadStore.configstore.delete(video.uploadId);
  }

  private getVideoPath(video: VideoRow): string {
    return path.join(this.directory, getRemoteKey(video));
  }

  private getUploadPath({ uploadId }: VideoRow): string {
    return path.join(this.uploadStore.directory, uploadId);
  }
}
