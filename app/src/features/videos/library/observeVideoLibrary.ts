import type { Session } from '@cricket/core/contracts/session';
import type { Database } from '@nozbe/watermelondb';
import { combineLatest, defaultIfEmpty, map, switchMap, type Observable } from 'rxjs';
import { observeSession, observeShots } from '../../../database/sessionReads';
import { getSessionIds, observeVideos } from '../../../database/videoReads';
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
  /** Of every video, also on later pages. */
  byteCount: number;
}

function observeSessionClips(
  database: Database,
  sessionId: string,
  videos: Video[],
): Observable<SessionVideos | null> {
  const sessionVideos = videos.filter((video) => video.sessionId === sessionId);
  return combineLatest([
    observeSession(database, sessionId),
    observeShots(database, sessionId),
  ]).pipe(
    map(([session, shots]) => {
      const recordings = sessionVideos.map((video) => getFullClip(video, shots));
      return session && { session, recordings, clips: recordings.flatMap(getAutoCutClips) };
    }),
  );
}

/** Observes the newest `sessionCount` sessions that have a video. */
export function observeVideoLibrary(
  database: Database,
  sessionCount: number,
): Observable<VideoLibrary> {
  return observeVideos(database).pipe(
    switchMap((videos) => {
      const sessionIds = getSessionIds(videos).reverse();
      return combineLatest(
        sessionIds.slice(0, sessionCount).map((id) => observeSessionClips(database, id, videos)),
      ).pipe(
        defaultIfEmpty([]),
        map((sessions) => ({
          sessions: sessions.flatMap((session) => session ?? []),
          hasNextPage: sessionIds.length > sessionCount,
          byteCount: videos.reduce((sum, { byteCount }) => sum + byteCount, 0),
        })),
      );
    }),
  );
}
