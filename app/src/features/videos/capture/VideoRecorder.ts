import { BehaviorSubject, filter, firstValueFrom, merge, timer, type Observable } from 'rxjs';
import { createStore } from 'zustand/vanilla';
import type { CameraOutput } from '../../../services/Camera';
import type { VideoStorage } from '../storage/VideoStorage';
import { hasSpaceToRecord, observeLowStorage } from './freeSpace';
import { recordVideoFile } from './recordVideoFile';

export const CAMERA_RETRY_DELAY_MS = 3000;
const PROBLEM_DISPLAY_MS = 6000;

export type VideoProblem = 'interrupted' | 'failed' | 'storageFull' | 'fileLost';

interface VideoRecorderState {
  isRecording: boolean;
  /** Stays for a few seconds after recording resumes, so that the player learns of the gap. */
  problem: VideoProblem | null;
}

/** Records a live session as a series of files, and starts another whenever one ends. */
export class VideoRecorder {
  readonly store = createStore<VideoRecorderState>(() => ({ isRecording: false, problem: null }));
  /** Runs one task at a time, because a camera writes one file at a time. */
  private queue = Promise.resolve();
  private problemTimeout?: ReturnType<typeof setTimeout>;

  constructor(private readonly storage: VideoStorage) {}

  /** Keeps what is playable of the files that were open when the app was killed. */
  recoverVideos(): void {
    this.queue = this.queue.then(() => this.finishVideos());
  }

  /** Records from `output` until the returned function is called. */
  startRecording(sessionId: string, output: CameraOutput): () => void {
    const isStopped = new BehaviorSubject(false);
    const stopRequest = isStopped.pipe(filter(Boolean));
    this.queue = this.queue.then(async () => {
      while (!isStopped.value) {
        const problem = await this.recordVideo(sessionId, output, stopRequest);
        if (problem && !isStopped.value) this.setProblem(problem);
        await this.finishVideos();
        if (problem) await firstValueFrom(merge(stopRequest, timer(CAMERA_RETRY_DELAY_MS)));
      }
    });
    return () => isStopped.next(true);
  }

  setProblem(problem: VideoProblem | null): void {
    clearTimeout(this.problemTimeout);
    this.store.setState({ problem });
  }

  /** Records one file. Returns the problem that prevented or ended it. */
  private async recordVideo(
    sessionId: string,
    output: CameraOutput,
    stopRequest: Observable<unknown>,
  ): Promise<VideoProblem | null> {
    const { database, files } = this.storage;
    try {
      if (!(await hasSpaceToRecord(files))) return 'storageFull';
      const video = await this.storage.createVideo(sessionId, output.fps);
      const recording = await output.startRecording(video.localPath);
      this.store.setState({ isRecording: true });
      this.problemTimeout = setTimeout(() => this.setProblem(null), PROBLEM_DISPLAY_MS);
      const stopCause = merge(stopRequest, observeLowStorage(files));
      const outcome = await recordVideoFile(database, video, recording, stopCause);
      return outcome === 'stopped' ? null : outcome;
    } catch {
      return 'failed';
    } finally {
      clearTimeout(this.problemTimeout);
      this.store.setState({ isRecording: false });
    }
  }

  /** After a failure the videos stay unfinished, and the next call tries them again. */
  private async finishVideos(): Promise<void> {
    try {
      const { lostMs } = await this.storage.finishVideos();
      if (lostMs > 0) this.setProblem('fileLost');
    } catch {
      this.setProblem('failed');
    }
  }
}
