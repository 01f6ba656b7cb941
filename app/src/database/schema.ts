import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { coachTable } from './coach';
import { goalsTable } from './goals';
import { scheduleItemsTable } from './scheduleItems';
import { SENSOR_TABLES } from './sensors';
import { sessionsTable, shotMotionsTable, shotsTable } from './sessionTables';
import { sharesTable } from './shares';
import { SYNC_TABLES } from './syncTables';
import { usersTable } from './users';
import { VIDEO_TABLES } from './videoTables';

export const ACCOUNT_TABLES = [
  usersTable,
  coachTable,
  sessionsTable,
  shotsTable,
  shotMotionsTable,
  goalsTable,
  scheduleItemsTable,
  ...SENSOR_TABLES,
  ...SYNC_TABLES,
  ...VIDEO_TABLES,
  sharesTable,
];

export const ACCOUNT_MIGRATIONS = schemaMigrations({ migrations: [] });

/** Derived from the migrations, because WatermelonDB erases a database whose version has none. */
export const ACCOUNT_SCHEMA_VERSION = ACCOUNT_MIGRATIONS.maxVersion;
