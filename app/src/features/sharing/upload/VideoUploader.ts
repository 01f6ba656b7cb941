import { ApiError } from '@cricket/core/contracts/ApiError';
import { getRemoteKey } from '@cricket/core/media/sharingRules';
import type { Database } from '@nozbe/watermelondb';
import {
  combineLatest,
  distinctUntilChanged,
  map,
  Observable,
  retry,
  switchMap,
  timer,
  EMPTY,
  type Subscription,
} from 'rxjs';
import { createStore } from 'zustand/vanilla';
import {
  deleteWithdrawnShare,
  saveUploadResult,
  withdrawShare,
  type UploadResult,
} from '../../../database/shares';
import type { KeepAwake } from '../../../services/KeepAwake';
import type { MediaApi } from '../../../services/MediaApi';
import type { Network, NetworkState } from '../../../services/Network';
import { getBackoffDelayMs } from '../../../sync/backoff';
import { canRunTask, observeTasks, type SharingTask, type UploadTask } from './uploadQueue';
import { uploadVideo } from './uploadVideo';
import { withdrawUnlistedShares } from './withdrawUnlistedShares';

/** Consecutive attempts that may send nothing before an upload is `failed`. */
const MAX_ATTEMPT_COUNT = 5;
const UNREADABLE_FILE_MESSAGE = 'The video couldn’t be read. Check that the phone has free space.';

interface UploaderDependencies {
  playerId: string;
  database: Database;
  api: MediaApi;
  network: Network;
  keepAwake: KeepAwake;
  requestSync: () => Promise<void>;
}

interface UploaderState {
  /** The video that is being uploaded, or whose upload is about to be retried. */
  activeVideoId: string | null;
  /** The number of bytes that the server is known to hold of the active video. */
  offset: number;
}

function isRetryable(error: unknown): boolean {
  // An upload that a sign-out interrupts resumes at the next sign-in.
  return error instanceof ApiError && (error.isTemporary || error.code === 'unauthorized');
}

function isSameTask(a: SharingTask | undefined, b: SharingTask | undefined): boolean {
  return a?.type === b?.type && a?.share === b?.share;
}

function observeNetwork(network: Network): Observable<NetworkState> {
  return new Observable((subscriber) => {
    subscriber.next(network.getState());
    return network.subscribe((state) => subscriber.next(state));
  });
}

/** Makes the server's videos match the phone's shares, one task at a time. */
export class VideoUploader {
  readonly store = createStore<UploaderState>(() => ({ activeVideoId: null, offset: 0 }));
  private latestAttempt: Promise<unknown> = Promise.resolve();
  private failureCount = 0;

  constructor(private readonly dependencies: UploaderDependencies) {}

  /** Runs until unsubscribed. A task is aborted as soon as it is no longer the first that can run. */
  watchShares(): Subscription {
    const { playerId, database, api, network } = this.dependencies;
    // If this fails, the next launch repeats it.
    withdrawUnlistedShares(database, api, playerId).catch(() => undefined);
    return combineLatest([observeTasks(database), observeNetwork(network)])
      .pipe(
        map(([tasks, networkState]) => tasks.find((task) => canRunTask(task, networkState))),
        distinctUntilChanged(isSameTask),
        switchMap((task) => this.startTask(task)),
      )
      .subscribe();
  }

  private startTask(task: SharingTask | undefined): Observable<never> {
    this.failureCount = 0;
    const activeVideoId = task?.type === 'upload' ? task.video.id : null;
    this.store.setState({ activeVideoId, offset: 0 });
    if (!task) return EMPTY;
    return this.queueAttempt(task).pipe(
      retry({
        delay: () => {
          this.failureCount += 1;
          return timer(getBackoffDelayMs(this.failureCount, Math.random()));
        },
      }),
    );
  }

  /** Waits for the aborted attempt, so that a deletion never overtakes the request that it undoes. */
  private queueAttempt(task: SharingTask): Observable<never> {
    return new Observable((subscriber) => {
      const controller = new AbortController();
      this.latestAttempt = this.latestAttempt
        .then(() => this.runTask(task, controller.signal))
        .catch((error) => subscriber.error(error));
      return () => controller.abort();
    });
  }

  private async runTask(task: SharingTask, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const { playerId, database, api } = this.dependencies;
    const videoId = task.share.id;
    if (task.type === 'upload') {
      const result = await this.attemptUpload(task, signal);
      if (!signal.aborted) await saveUploadResult(database, task.share, result);
    } else if (task.type === 'unshare') {
      await api.unshareVideo({ params: { playerId, videoId } });
      if (!signal.aborted) await deleteWithdrawnShare(database, videoId);
    } else {
      await withdrawShare(database, videoId);
    }
  }

  /** Rejects when the upload is to be retried. */
  private async attemptUpload(
    { share, video }: UploadTask,
    signal: AbortSignal,
  ): Promise<UploadResult> {
    const { playerId, api, keepAwake, requestSync } = this.dependencies;
    const { sessionId, startedAt, durationMs, fps, byteCount, localPath } = video;
    const request = { sessionId, startedAt, durationMs, fps, byteCount, linkId: share.linkId };
    const reference = { playerId, videoId: video.id };
    // The system suspends the app when the screen locks.
    const releaseLock = keepAwake.acquireLock();
    try {
      // The server accepts a video only for a session that it holds.
      await requestSync();
      const onProgress = (offset: number): void => this.recordProgress(offset, signal);
      await uploadVideo(api, { reference, request, localPath, signal, onProgress });
      return { uploadState: 'uploaded', remoteKey: getRemoteKey(reference), failureMessage: null };
    } catch (error) {
      if (isRetryable(error) && this.failureCount + 1 < MAX_ATTEMPT_COUNT) throw error;
      const failureMessage = error instanceof ApiError ? error.message : UNREADABLE_FILE_MESSAGE;
      return { uploadState: 'failed', remoteKey: null, failureMessage };
    } finally {
      releaseLock();
    }
  }

  private recordProgress(offset: number, signal: AbortSignal): void {
    if (signal.aborted) return;
    if (offset > this.store.getState().offset) this.failureCount = 0;
    this.store.setState({ offset });
  }
}
