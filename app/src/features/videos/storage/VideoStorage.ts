import type { Database } from '@nozbe/watermelondb';
import { concatMap, filter, merge, mergeAll, retry, type Subscription } from 'rxjs';
import { v4 as createUuid } from 'uuid';
import { updateShotVideos } from '../../../database/shotWrites';
import {
  getUnfinishedVideos,
  observeMissingShotLinks,
  observeVideosOfDeletedSessions,
} from '../../../database/videoReads';
import type { Video } from '../../../database/videoTables';
import { deleteVideoRow, insertVideo, updateVideo } from '../../../database/videoWrites';
import type { VideoFiles } from '../../../services/VideoFiles';

const RETRY_DELAY_MS = 10_000;

function getAccountDirectory(userId: string): string {
  return `videos/${userId}`;
}

export function eraseAccountVideos(files: VideoFiles, userId: string): Promise<void> {
  return files.deleteDirectory(getAccountDirectory(userId));
}

/** Keeps one account's video rows, video files and shot links consistent. A file never lacks a row. */
export class VideoStorage {
  constructor(
    readonly database: Database,
    readonly files: VideoFiles,
    private readonly userId: string,
  ) {}

  /** Links shots to videos, and deletes the videos of deleted sessions, until unsubscribed. */
  watchDatabase(): Subscription {
    const { database } = this;
    return merge(
      observeMissingShotLinks(database).pipe(
        filter((links) => links.length > 0),
        concatMap((links) => updateShotVideos(database, links)),
        retry({ delay: RETRY_DELAY_MS }),
      ),
      observeVideosOfDeletedSessions(database).pipe(
        mergeAll(),
        concatMap((video) => this.deleteVideo(video)),
        retry({ delay: RETRY_DELAY_MS }),
      ),
    ).subscribe();
  }

  /** Creates the row and the directory of a video that is about to be recorded. */
  async createVideo(sessionId: string, fps: number): Promise<Video> {
    const id = createUuid();
    const video: Video = {
      id,
      sessionId,
      localPath: `${this.getVideoDirectory(id)}/recording.mp4`,
      remoteKey: null,
      uploadState: 'local',
      startedAt: Date.now(),
      durationMs: 0,
      byteCount: 0,
      fps,
      isFinished: false,
    };
    await insertVideo(this.database, video);
    await this.files.createDirectory(this.getVideoDirectory(id));
    return video;
  }

  /**
   * Finishes each unfinished video whose file is playable, and deletes the others. Returns the
   * duration that was lost. The camera must not be writing a file.
   */
  async finishVideos(): Promise<{ lostMs: number }> {
    let lostMs = 0;
    for (const video of await getUnfinishedVideos(this.database)) {
      const byteCount = await this.files.getPlayableByteCount(video.localPath);
      if (byteCount !== null && video.durationMs > 0) {
        await updateVideo(this.database, video.id, { byteCount, isFinished: true });
      } else {
        await this.deleteVideo(video);
        lostMs += video.durationMs;
      }
    }
    return { lostMs };
  }

  async deleteVideo({ id }: Video): Promise<void> {
    await this.files.deleteDirectory(this.getVideoDirectory(id));
    await deleteVideoRow(this.database, id);
  }

  private getVideoDirectory(videoId: string): string {
    return `${getAccountDirectory(this.userId)}/${videoId}`;
  }
}
