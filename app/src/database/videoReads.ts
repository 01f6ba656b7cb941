import { linkShotsToVideos, type ShotVideoLink } from '@cricket/core/clips/videoClock';
import { sumBy } from '@cricket/core/math/sumBy';
import { Q, type Database } from '@nozbe/watermelondb';
import { distinct, EMPTY, map, merge, mergeAll, mergeMap, switchMap, type Observable } from 'rxjs';
import { recordingsTable } from './recordings';
import { sessionsTable, shotsTable } from './sessionTables';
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

/** Emits the newest `rowCount` finished videos, oldest first. */
export function observeNewestVideos(database: Database, rowCount: number): Observable<Video[]> {
  return observeVideos(database, Q.sortBy('startedAt', Q.desc), Q.take(rowCount));
}

export function observeVideoByteCount(database: Database): Observable<number> {
  return observeVideos(database).pipe(map((videos) => sumBy(videos, ({ byteCount }) => byteCount)));
}

export function getUnfinishedVideos(database: Database): Promise<Video[]> {
  return videosTable.getRows(database, Q.where('isFinished', false));
}

export function getSessionIds(videos: Video[]): string[] {
  return [...new Set(videos.map(({ sessionId }) => sessionId))];
}

function observeSessionLinks(database: Database, sessionId: string): Observable<ShotVideoLink[]> {
  return observeSessionVideos(database, sessionId).pipe(
    switchMap((videos) => {
      if (videos.length === 0) return EMPTY;
      return shotsTable
        .observeRows(database, Q.where('sessionId', sessionId), Q.where('videoId', null))
        .pipe(map((shots) => linkShotsToVideos(shots, videos)));
    }),
  );
}

/**
 * Emits the links of the shots that lie within a finished video and do not name it yet. A link is
 * missing only after a video finishes or a shot arrives, so this observes only the sessions that
 * have the newest video, an unfinished video or an open recording.
 */
export function observeMissingShotLinks(database: Database): Observable<ShotVideoLink[]> {
  return merge(
    observeNewestVideos(database, 1).pipe(map(getSessionIds)),
    videosTable.observeRows(database, Q.where('isFinished', false)).pipe(map(getSessionIds)),
    recordingsTable
      .observeRows(database, Q.where('isOpen', true))
      .pipe(map((recordings) => recordings.map(({ id }) => id))),
  ).pipe(
    mergeAll(),
    distinct(),
    mergeMap((sessionId) => observeSessionLinks(database, sessionId)),
  );
}

export function observeVideosOfDeletedSessions(database: Database): Observable<Video[]> {
  return tombstonesTable
    .observeRows(database, Q.where('tableName', sessionsTable.schema.name))
    .pipe(
      map((tombstones) => tombstones.map(({ id }) => id)),
      switchMap((sessionIds) => observeVideos(database, Q.where('sessionId', Q.oneOf(sessionIds)))),
    );
}
