import { randomBytes, randomUUID } from 'node:crypto';
import { saveCoach } from '../../app/src/database/coach';
import { saveShare, sharesTable } from '../../app/src/database/shares';
import { videosTable } from '../../app/src/database/videoTables';
import { insertVideo } from '../../app/src/database/videoWrites';
import { CHUNK_BYTE_COUNT } from '../../app/src/features/sharing/upload/uploadVideo';
import { VideoUploader } from '../../app/src/features/sharing/upload/VideoUploader';
import { createMediaApi } from '../../app/src/services/MediaApi';
import { TestPhone } from './TestPhone';

/** Three chunks. */
const FILE = new Blob([randomBytes(2 * CHUNK_BYTE_COUNT + 1)]);

/** A `TestPhone` with one recording and a running uploader. */
export class SharingPhone extends TestPhone {
  screenLockCount = 0;

  constructor({ backend, media }) {
    super(backend);
    this.mediaTransport = media.createTransport(async () => FILE);
    /** A test can replace the implementation to fail or delay a chunk. */
    this.sendChunk = jest.fn(this.mediaTransport.sendChunk);
  }

  async restartApp() {
    this.subscription?.unsubscribe();
    await super.restartApp();
    const playerId = this.user.id;
    const acquireLock = () => {
      this.screenLockCount += 1;
      return () => (this.screenLockCount -= 1);
    };
    this.api = createMediaApi({ apiTransport: this, mediaTransport: this }, (operation) =>
      this.auth.runWithAccessToken(playerId, operation),
    );
    this.uploader = new VideoUploader({
      playerId,
      api: this.api,
      database: this.database,
      network: this.network,
      keepAwake: { acquireLock },
      requestSync: () => this.requestSync(),
    });
    this.subscription = this.uploader.watchShares();
  }

  async recordVideo() {
    const { session } = await this.recordSession({ shotCount: 1 });
    this.videoId = randomUUID();
    await insertVideo(this.database, {
      id: this.videoId,
      sessionId: session.id,
      localPath: 'recording.mp4',
      remoteKey: null,
      uploadState: 'local',
      startedAt: session.startedAt,
      durationMs: 60_000,
      fps: 60,
      byteCount: FILE.size,
      isFinished: true,
    });
  }

  saveLink(link) {
    this.linkId = link.id;
    return saveCoach(this.database, { id: link.coachId, displayName: 'Meera', linkId: link.id });
  }

  shareVideo({ isMobileDataAllowed = false } = {}) {
    return saveShare(this.database, { id: this.videoId, linkId: this.linkId, isMobileDataAllowed });
  }

  /** Delivers the next chunk, and holds the one after it until it is aborted. */
  stallSecondChunk() {
    this.sendChunk
      .mockImplementationOnce(this.mediaTransport.sendChunk)
      .mockImplementationOnce(
        ({ signal }) =>
          new Promise((_, reject) =>
            signal.addEventListener('abort', () => reject(new Error('aborted'))),
          ),
      );
  }

  getChunkIndexes() {
    return this.sendChunk.mock.calls.map(([{ range }]) => range.start / CHUNK_BYTE_COUNT);
  }

  findVideo() {
    return videosTable.findRow(this.database, this.videoId);
  }

  findShare() {
    return sharesTable.findRow(this.database, this.videoId);
  }

  async getServerVideos() {
    return (await this.api.listVideos({ params: { playerId: this.user.id } })).videos;
  }
}
