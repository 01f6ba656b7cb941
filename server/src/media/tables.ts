import {
  bigint,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { coachLinks } from '../access/tables';
import { epochTime } from '../database/columns';
import { sessions } from '../sessions/tables';

/**
 * A row must outlive its files, so no deletion cascades to it. Deleting a session, a link or an
 * account sets a reference to null, and `purgeVideos` then removes the files and the row.
 */
export const videos = pgTable(
  'videos',
  {
    playerId: uuid().notNull(),
    videoId: uuid().notNull(),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    linkId: uuid().references(() => coachLinks.id, { onDelete: 'set null' }),
    startedAt: epochTime().notNull(),
    durationMs: integer().notNull(),
    fps: doublePrecision().notNull(),
    byteCount: bigint({ mode: 'number' }).notNull(),
    /** Differs each time that the video is shared. */
    uploadId: uuid().notNull().defaultRandom().unique('videos_upload_id_unique'),
    /** Null once the upload is complete. */
    uploadExpiresAt: epochTime(),
    /** Of the latest signed URL. Both are null until one is requested. */
    urlIssuedAt: epochTime(),
    urlExpiresAt: epochTime(),
  },
  (table) => [
    primaryKey({ columns: [table.playerId, table.videoId] }),
    index().on(table.sessionId),
    index().on(table.linkId),
  ],
);

export type VideoRow = typeof videos.$inferSelect;
