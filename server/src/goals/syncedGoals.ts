import { goalSchema, type Goal } from '@cricket/core/contracts/goal';
import { SYNC_MESSAGES } from '@cricket/core/contracts/sync';
import { mergePushedGoal } from '@cricket/core/goals/mergePushedGoal';
import { eq, inArray } from 'drizzle-orm';
import type { SyncedTable } from '../sync/SyncedTable';
import { goals } from './tables';
import { upsertMergedRows } from './upsertMergedRows';

export const syncedGoals: SyncedTable<Goal> = {
  name: 'goals',
  rowSchema: goalSchema,

  getRows: (database, ids) => database.select().from(goals).where(inArray(goals.id, ids)),

  upsertRows: (write, rows) =>
    upsertMergedRows(write, rows, {
      table: syncedGoals,
      mergeRow: mergePushedGoal,
      upsertRow: (row) =>
        write.transaction
          .insert(goals)
          .values(row)
          .onConflictDoUpdate({
            target: goals.id,
            set: row,
            setWhere: eq(goals.playerId, row.playerId),
          }),
    }),

  deleteRows: async (_, ids) => ids.map((id) => ({ id, message: SYNC_MESSAGES.notDeletable })),
};
