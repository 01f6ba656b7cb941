import { Q, type Database } from '@nozbe/watermelondb';
import { shotsTable } from './sessionTables';
import { updateShotVideos } from './shotWrites';
import { commitChanges } from './Table';
import { videosTable, type Video } from './videoTables';

export function insertVideo(database: Database, video: Video): Promise<void> {
  return database.write(() =>
    commitChanges(database, videosTable.prepareUpsert(database, [video])),
  );
}

/** Does nothing for a video that has been deleted. */
export function updateVideo(
  database: Database,
  videoId: string,
  fields: Partial<Omit<Video, 'id'>>,
): Promise<void> {
  return database.write(async () => {
    const video = await videosTable.findRow(database, videoId);
    if (!video) return;
    await commitChanges(database, videosTable.prepareUpsert(database, [{ ...video, ...fields }]));
  });
}

/** The video's shots stay, without a link to it. */
export async function deleteVideoRow(database: Database, videoId: string): Promise<void> {
  const video = await videosTable.findRow(database, videoId);
  if (!video) return;
  await database.write(() =>
    commitChanges(database, videosTable.prepareDelete(database, Q.where('id', videoId))),
  );
  // `sessionId` is indexed, and `videoId` is not.
  const shots = await shotsTable.getRows(
    database,
    Q.where('sessionId', video.sessionId),
    Q.where('videoId', videoId),
  );
  await updateShotVideos(
    database,
    shots.map(({ id }) => ({ id, videoId: null, videoOffsetMs: null })),
  );
}
