import { Q, type Database } from '@nozbe/watermelondb';
import { withdrawShare } from '../../../database/shares';
import { videosTable } from '../../../database/videoTables';
import type { MediaApi } from '../../../services/MediaApi';

/** Marks as `local` the uploaded videos that another phone of `playerId` has unshared. */
export async function withdrawUnlistedShares(
  database: Database,
  api: MediaApi,
  playerId: string,
): Promise<void> {
  // Read before the request, so that an upload that completes meanwhile is not withdrawn.
  const uploadedVideos = await videosTable.getRows(database, Q.where('uploadState', 'uploaded'));
  if (uploadedVideos.length === 0) return;
  const { videos: listedVideos } = await api.listVideos({ params: { playerId } });
  const listedIds = new Set(listedVideos.map(({ id }) => id));
  for (const { id } of uploadedVideos) {
    if (!listedIds.has(id)) await withdrawShare(database, id);
  }
}
