import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { sensorsTable } from './sensors';
import { sessionsTable, shotMotionsTable, shotsTable } from './sessionTables';
import { usersTable } from './users';

export const ACCOUNT_TABLES = [
  usersTable,
  sensorsTable,
  sessionsTable,
  shotsTable,
  shotMotionsTable,
];

export const ACCOUNT_MIGRATIONS = schemaMigrations({ migrations: [] });

/** Derived from the migrations, because WatermelonDB erases a database whose version has none. */
export const ACCOUNT_SCHEMA_VERSION = ACCOUNT_MIGRATIONS.maxVersion;
