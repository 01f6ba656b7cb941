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
      async upsertRow(row) {
        const { rowCount } = await write.transaction
          .insert(goals)
          .values(row)
          .onConflictDoUpdate({
            target: goals.id,
            set: row,
            setWhere: eq(goals.playerId, row.playerId),
          });
        return rowCount === 1;
      },
    }),

  deleteRows: async (_, ids) => ids.map((id) => ({ id, message: SYNC_MESSAGES.notDeletable })),
};
