import {
  fromSyncedShot,
  syncedShotSchema,
  toSyncedShot,
  type SyncedShot,
} from '@cricket/core/contracts/sync';
import { summarizeSession } from '@cricket/core/sessions/summarizeSession';
import { and, eq, inArray } from 'drizzle-orm';
import { recordDeletions } from '../sync/changeLog';
import type { SyncedTable } from '../sync/SyncedTable';
import { getShots, getShotsWithMotions, updateSummary } from './queries';
import { sessions, shots } from './tables';
import { upsertShots } from './upsertShots';

export const syncedShots: SyncedTable<SyncedShot> = {
  name: 'shots',
  rowSchema: syncedShotSchema,

  getRows: async (database, ids) => (await getShotsWithMotions(database, ids)).map(toSyncedShot),

  upsertRows: (write, rows) => upsertShots(write, rows.map(fromSyncedShot)),

  async deleteRows(write, ids) {
    const { transaction, playerId } = write;
    const ownSessionIds = transaction
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.playerId, playerId));
    const deletedShots = await transaction
      .delete(shots)
      .where(and(inArray(shots.id, ids), inArray(shots.sessionId, ownSessionIds)))
      .returning({ sessionId: shots.sessionId });
    for (const sessionId of new Set(deletedShots.map((shot) => shot.sessionId))) {
      const remainingShots = await getShots(transaction, sessionId);
      await updateSummary(transaction, sessionId, summarizeSession(remainingShots));
    }
    await recordDeletions(write, 'shots', ids);
    return [];
  },
};
