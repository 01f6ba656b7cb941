import { goalSchema } from '@cricket/core/contracts/goal';
import { scheduleItemSchema } from '@cricket/core/contracts/schedule';
import { userSchema } from '@cricket/core/contracts/user';
import { goalsTable } from '../database/goals';
import { scheduleItemsTable } from '../database/scheduleItems';
import { usersTable } from '../database/users';
import { syncedSessions } from './syncedSessions';
import { syncedShots } from './syncedShots';
import { createSyncedTable, type SyncedTable } from './SyncedTable';

/** A parent table comes before its children. */
export const SYNCED_TABLES: SyncedTable[] = [
  createSyncedTable(usersTable, userSchema),
  syncedSessions,
  syncedShots,
  createSyncedTable(goalsTable, goalSchema),
  createSyncedTable(scheduleItemsTable, scheduleItemSchema),
];
