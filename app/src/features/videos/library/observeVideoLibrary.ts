import type { Database } from '@nozbe/watermelondb';
import { combineLatest, defaultIfEmpty, map, switchMap, type Observable } from 'rxjs';
import { observeSession, observeShots } from '../../../database/sessionReads';
import {
  getSessionIds,
  observeNewestVideos,
  observeSessionVideos,
} from '../../../database/videoReads';
import type { Video } from '../../../database/videoTables';
import { createFootage, type Footage } from '../clips';

interface VideoLibrary {
  /** Newest first. */
  sessions: Footage<Video>[];
  hasNextPage: boolean;
}

function observeFootage(database: Database, sessionId: string): Observable<Footage<Video> | null> {
  return combineLatest([
    observeSession(database, sessionId),
    observeShots(database, sessionId),
    observeSessionVideos(database, sessionId),
  ]).pipe(
    map(([session, shots, videos]) =>
      session && videos.length > 0 ? createFootage(session, shots, videos) : null,
    ),
  );
}

/** Observes the sessions of the newest `videoCount` videos, each with all of its videos. */
export function observeVideoLibrary(
  database: Database,
  videoCount: number,
): Observable<VideoLibrary> {
  // The additional row tells whether there is a next page.
  return observeNewestVideos(database, videoCount + 1).pipe(
    switchMap((videos) => {
      const sessionIds = getSessionIds(videos.slice(-videoCount)).reverse();
      return combineLatest(sessionIds.map((id) => observeFootage(database, id))).pipe(
        defaultIfEmpty([]),
        map((sessions) => ({
          sessions: sessions.flatMap((session) => session ?? []),
          hasNextPage: videos.length > videoCount,
        })),
      );
    }),
  );
}
