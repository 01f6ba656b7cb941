import { and, eq, lte, not, or } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { IS_SHARED } from './queries';
import { videos } from './tables';

const PURGE_INTERVAL_MS = 60_000;

/**
 * Deletes the videos that are no longer shared and the expired uploads, of `playerId` or of every
 * player. A row is deleted only together with its files, so the next purge repeats an interrupted one.
 */
export async function purgeVideos(
  { database, getTime, media }: Dependencies,
  playerId?: string,
): Promise<void> {
  const isDue = and(
    playerId ? eq(videos.playerId, playerId) : undefined,
    or(not(IS_SHARED), lte(videos.uploadExpiresAt, getTime())),
  );
  for (const { uploadId } of await database.select().from(videos).where(isDue)) {
    await database.transaction(async (transaction) => {
      const [video] = await transaction
        .delete(videos)
        .where(and(eq(videos.uploadId, uploadId), isDue))
        .returning();
      if (video) await media.files.deleteFiles(video);
    });
  }
}

/** Purges at start-up and then every `PURGE_INTERVAL_MS`. Several processes can do so at once. */
export function scheduleVideoPurge(server: FastifyInstance, dependencies: Dependencies): void {
  const runPurge = (): Promise<void> =>
    purgeVideos(dependencies).catch((error) => server.log.error(error, 'purge of videos failed'));
  const interval = setInterval(runPurge, PURGE_INTERVAL_MS).unref();
  server.addHook('onReady', runPurge);
  server.addHook('onClose', async () => clearInterval(interval));
}
