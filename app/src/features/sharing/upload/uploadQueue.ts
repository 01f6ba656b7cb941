import type { Database } from '@nozbe/watermelondb';
import { combineLatest, debounceTime, map, switchMap, type Observable } from 'rxjs';
import { observeCoach } from '../../../database/coach';
import { isWithdrawn, sharesTable, type Share } from '../../../database/shares';
import { matchIds } from '../../../database/Table';
import { observeVideos } from '../../../database/videoReads';
import type { Video } from '../../../database/videoTables';
import type { NetworkState } from '../../../services/Network';

export interface UploadTask {
  type: 'upload';
  share: Share;
  video: Video;
}

/** `withdraw` ends a share whose link has ended. `unshare` deletes the server's copy. */
export type SharingTask = UploadTask | { type: 'withdraw' | 'unshare'; share: Share };

const TASK_ORDER: SharingTask['type'][] = ['withdraw', 'unshare', 'upload'];

function getTask(share: Share, video: Video | undefined, linkId?: string): SharingTask | null {
  if (isWithdrawn(video)) return { type: 'unshare', share };
  if (share.linkId !== linkId) return { type: 'withdraw', share };
  return video?.uploadState === 'uploading' ? { type: 'upload', share, video } : null;
}

function observeTasksOfShares(database: Database, shares: Share[]): Observable<SharingTask[]> {
  return combineLatest([
    observeVideos(database, matchIds(shares.map(({ id }) => id))),
    observeCoach(database),
  ]).pipe(
    // One commit to two tables emits twice, and the first emission is inconsistent.
    debounceTime(0),
    map(([videos, coach]) => {
      const videosById = new Map(videos.map((video) => [video.id, video]));
      return shares
        .flatMap((share) => getTask(share, videosById.get(share.id), coach?.linkId) ?? [])
        .sort((a, b) => TASK_ORDER.indexOf(a.type) - TASK_ORDER.indexOf(b.type));
    }),
  );
}

/** Emits the outstanding tasks. Deletions come first, because they end access and free the quota. */
export function observeTasks(database: Database): Observable<SharingTask[]> {
  return sharesTable
    .observeRows(database)
    .pipe(switchMap((shares) => observeTasksOfShares(database, shares)));
}

export function canUpload(share: Share, { isOnline, isWifi }: NetworkState): boolean {
  return isOnline && (isWifi || share.isMobileDataAllowed);
}

export function canRunTask({ type, share }: SharingTask, network: NetworkState): boolean {
  return type === 'upload' ? canUpload(share, network) : type === 'withdraw' || network.isOnline;
}
