import { linkShotsToVideos, type ShotVideoLink } from '@cricket/core/clips/videoClock';
import { Q, type Database } from '@nozbe/watermelondb';
import { map, switchMap, type Observable } from 'rxjs';
import { shotsTable } from './sessionTables';
import { tombstonesTable } from './syncTables';
import { videosTable, type Video } from './videoTables';

/** Emits the finished videos, oldest first. */
export function observeVideos(database: Database, ...clauses: Q.Clause[]): Observable<Video[]> {
  return videosTable
    .observeRows(database, Q.where('isFinished', true), ...clauses)
    .pipe(map((videos) => videos.sort((a, b) => a.startedAt - b.startedAt)));
}

export function observeSessionVideos(database: Database, sessionId: string): Observable<Video[]> {
  return observeVideos(database, Q.where('sessionId', sessionId));
}

export function getUnfinishedVideos(database: Database): Promise<Video[]> {
  return videosTable.getRows(database, Q.where('isFinished', false));
}

export function getSessionIds(videos: Video[]): string[] {
  return [...new Set(videos.map(({ sessionId }) => sessionId))];
}

/** Emits the links of the shots that lie within a finished video and do not name it yet. */
export function observeMissingShotLinks(database: Database): Observable<ShotVideoLink[]> {
  return observeVideos(database).pipe(
    switchMap((videos) =>
      shotsTable
        .observeRows(
          database,
          Q.where('sessionId', Q.oneOf(getSessionIds(videos))),
          Q.where('videoId', null),
        )
        .pipe(map((shots) => linkShotsToVideos(shots, videos))),
    ),
  );
}

export function observeVideosOfDeletedSessions(database: Database): Observable<Video[]> {
  return observeVideos(database).pipe(
    switchMap((videos) =>
      tombstonesTable
        .observeRows(database, Q.where('id', Q.oneOf(getSessionIds(videos))))
        .pipe(
          map((tombstones) =>
            videos.filter(({ sessionId }) => tombstones.some(({ id }) => id === sessionId)),
          ),
        ),
    ),
  );
}
