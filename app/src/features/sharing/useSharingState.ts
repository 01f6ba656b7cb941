import type { Coach } from '@cricket/core/contracts/coaching';
import type { Database } from '@nozbe/watermelondb';
import { combineLatest, map, type Observable } from 'rxjs';
import { observeCoach } from '../../database/coach';
import { sharesTable, type Share } from '../../database/shares';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { videosTable, type Video } from '../../database/videoTables';

export interface SharingState {
  video: Video;
  share: Share | null;
  coach: Coach | null;
}

function observeSharingState(database: Database, videoId: string): Observable<SharingState | null> {
  return combineLatest([
    videosTable.observeRow(database, videoId),
    sharesTable.observeRow(database, videoId),
    observeCoach(database),
  ]).pipe(map(([video, share, coach]) => video && { video, share, coach }));
}

/** Null while it is read, and for a video that this phone does not hold. */
export function useSharingState(videoId: string): SharingState | null {
  const { data } = useDatabaseQuery(observeSharingState, videoId);
  return data?.video.id === videoId ? data : null;
}
