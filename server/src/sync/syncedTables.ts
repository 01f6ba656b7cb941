import { syncedGoals } from '../goals/syncedGoals';
import { syncedScheduleItems } from '../schedule/syncedScheduleItems';
import { syncedSessions } from '../sessions/syncedSessions';
import { syncedShots } from '../sessions/syncedShots';
import type { SyncedTable } from './SyncedTable';
import { syncedUsers } from './syncedUsers';

/** A parent table comes before its children. */
export const SYNCED_TABLES: SyncedTable[] = [
  syncedUsers,
  syncedSessions,
  syncedShots,
  syncedGoals,
  syncedScheduleItems,
];
