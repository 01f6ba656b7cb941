import { scheduleItemSchema, type ScheduleItem } from '@cricket/core/contracts/schedule';
import { SYNC_MESSAGES } from '@cricket/core/contracts/sync';
import { getEditorId } from '@cricket/core/goals/getEditorId';
import { mergePushedItem } from '@cricket/core/schedule/mergePushedItem';
import { rejectRows } from '@cricket/core/sync/parseChanges';
import { inArray } from 'drizzle-orm';
import { findCoach } from '../coaching/linkQueries';
import { upsertMergedRows } from '../goals/upsertMergedRows';
import type { SyncedTable } from '../sync/SyncedTable';
import { deleteItems, upsertItems } from './queries';
import { scheduleItems } from './tables';

export const syncedScheduleItems: SyncedTable<ScheduleItem> = {
  name: 'scheduleItems',
  rowSchema: scheduleItemSchema,

  getRows: (database, ids) =>
    database.select().from(scheduleItems).where(inArray(scheduleItems.id, ids)),

  upsertRows: (write, rows) =>
    upsertMergedRows(write, rows, {
      table: syncedScheduleItems,
      mergeRow: mergePushedItem,
      upsertRow: async (row) => (await upsertItems(write, [row])) === 1,
    }),

  async deleteRows(write, ids) {
    const coach = await findCoach(write.transaction, write.playerId);
    const items = await syncedScheduleItems.getRows(write.transaction, ids);
    const readOnlyItems = items.filter((item) => getEditorId(item, coach?.id) !== write.playerId);
    await deleteItems(
      write,
      ids.filter((id) => !readOnlyItems.some((item) => item.id === id)),
    );
    return rejectRows(readOnlyItems, SYNC_MESSAGES.notDeletable);
  },
};
