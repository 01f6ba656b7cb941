import { isVisibleToCoach } from '@cricket/core/access/access';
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
    const sessionIds = deletedShots.map(({ sessionId }) => sessionId);
    const changedSessions = await transaction
      .select()
      .from(sessions)
      .where(inArray(sessions.id, sessionIds));
    for (const { id } of changedSessions) {
      await updateSummary(transaction, id, summarizeSession(await getShots(transaction, id)));
    }
    const shouldNotifyCoach = changedSessions.some(isVisibleToCoach);
    await recordDeletions({ ...write, shouldNotifyCoach }, 'shots', ids);
    return [];
  },
};
