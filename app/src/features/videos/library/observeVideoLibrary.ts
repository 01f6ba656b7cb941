import type { Session } from '@cricket/core/contracts/session';
import type { Database } from '@nozbe/watermelondb';
import { combineLatest, defaultIfEmpty, map, switchMap, type Observable } from 'rxjs';
import { observeSession, observeShots } from '../../../database/sessionReads';
import {
  getSessionIds,
  observeNewestVideos,
  observeSessionVideos,
} from '../../../database/videoReads';
import type { Video } from '../../../database/videoTables';
import { getAutoCutClips, getFullClip, type Clip } from '../clips';

export interface SessionVideos {
  session: Session;
  /** Each video in full, oldest first. */
  recordings: Clip<Video>[];
  clips: Clip<Video>[];
}

export interface VideoLibrary {
  /** Newest first. */
  sessions: SessionVideos[];
  hasNextPage: boolean;
}

function observeSessionClips(
  database: Database,
  sessionId: string,
): Observable<SessionVideos | null> {
  return combineLatest([
    observeSession(database, sessionId),
    observeShots(database, sessionId),
    observeSessionVideos(database, sessionId),
  ]).pipe(
    map(([session, shots, videos]) => {
      if (!session || videos.length === 0) return null;
      const recordings = videos.map((video) => getFullClip(video, shots));
      return { session, recordings, clips: recordings.flatMap(getAutoCutClips) };
    }),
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
      return combineLatest(sessionIds.map((id) => observeSessionClips(database, id))).pipe(
        defaultIfEmpty([]),
        map((sessions) => ({
          sessions: sessions.flatMap((session) => session ?? []),
          hasNextPage: videos.length > videoCount,
        })),
      );
    }),
  );
}
