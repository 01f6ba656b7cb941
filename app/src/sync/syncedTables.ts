import { userSchema } from '@cricket/core/contracts/user';
import { usersTable } from '../database/users';
import { syncedSessions } from './syncedSessions';
import { syncedShots } from './syncedShots';
import { createSyncedTable, type SyncedTable } from './SyncedTable';

/** A parent table comes before its children. */
export const SYNCED_TABLES: SyncedTable[] = [
  createSyncedTable(usersTable, userSchema),
  syncedSessions,
  syncedShots,
];
