import type { Session } from '@cricket/core/contracts/session';
import type { Database } from '@nozbe/watermelondb';
import {
  combineLatest,
  defaultIfEmpty,
  distinctUntilChanged,
  map,
  of,
  switchMap,
  type Observable,
} from 'rxjs';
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

function observeFootage(database: Database, session: Session): Observable<Footage<Video> | null> {
  return combineLatest([
    observeShots(database, session.id),
    observeSessionVideos(database, session.id),
  ]).pipe(
    map(([shots, videos]) => (videos.length > 0 ? createFootage(session, shots, videos) : null)),
  );
}

/**
 * Emits null while the session is live. The library is then hidden under the live screen, where it
 * would render for each shot and decode thumbnails while the camera records.
 */
function observeEndedFootage(
  database: Database,
  sessionId: string,
): Observable<Footage<Video> | null> {
  return observeSession(database, sessionId).pipe(
    map((session) => (session?.state === 'live' ? null : session)),
    distinctUntilChanged(),
    switchMap((session) => (session ? observeFootage(database, session) : of(null))),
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
      return combineLatest(sessionIds.map((id) => observeEndedFootage(database, id))).pipe(
        defaultIfEmpty([]),
        map((sessions) => ({
          sessions: sessions.flatMap((session) => session ?? []),
          hasNextPage: videos.length > videoCount,
        })),
      );
    }),
  );
}
