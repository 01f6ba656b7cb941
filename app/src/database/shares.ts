import { Q, type Database } from '@nozbe/watermelondb';
import { commitChanges, Table } from './Table';
import { videosTable, type Video } from './videoTables';
import { updateVideo } from './videoWrites';

/**
 * Exists for as long as the server may hold a copy of the video with the same `id`. A share whose
 * video is deleted or `local` is a deletion that the server has yet to confirm.
 */
export interface Share {
  id: string;
  linkId: string;
  isMobileDataAllowed: boolean;
  /** Why the upload is `failed`, in the user's words. */
  failureMessage: string | null;
}

export const sharesTable = new Table<Share>('shares', {
  linkId: { type: 'string' },
  isMobileDataAllowed: { type: 'boolean' },
  failureMessage: { type: 'string', isOptional: true },
});

/** Queues the upload, or queues it again. Does nothing for a deleted video. */
export function saveShare(database: Database, share: Omit<Share, 'failureMessage'>): Promise<void> {
  return database.write(async () => {
    const video = await videosTable.findRow(database, share.id);
    if (!video) return;
    await commitChanges(
      database,
      videosTable.prepareUpsert(database, [{ ...video, uploadState: 'uploading' }]),
      sharesTable.prepareUpsert(database, [{ ...share, failureMessage: null }]),
    );
  });
}

export type UploadResult = Pick<Video, 'uploadState' | 'remoteKey'> & Pick<Share, 'failureMessage'>;

/** Does nothing when the upload has been cancelled meanwhile. */
export function saveUploadResult(
  database: Database,
  share: Share,
  { failureMessage, ...videoFields }: UploadResult,
): Promise<void> {
  return database.write(async () => {
    const video = await videosTable.findRow(database, share.id);
    if (video?.uploadState !== 'uploading') return;
    await commitChanges(
      database,
      videosTable.prepareUpsert(database, [{ ...video, ...videoFields }]),
      sharesTable.prepareUpsert(database, [{ ...share, failureMessage }]),
    );
  });
}

/** Cancels the upload, and queues the deletion of the server's copy. */
export function withdrawShare(database: Database, videoId: string): Promise<void> {
  return updateVideo(database, videoId, { uploadState: 'local', remoteKey: null });
}

export function isWithdrawn(video: Video | null | undefined): boolean {
  return !video || video.uploadState === 'local';
}

/** Does nothing when the video has been shared again meanwhile. */
export function deleteWithdrawnShare(database: Database, videoId: string): Promise<void> {
  return database.write(async () => {
    if (!isWithdrawn(await videosTable.findRow(database, videoId))) return;
    await commitChanges(database, sharesTable.prepareDelete(database, Q.where('id', videoId)));
  });
}
