import { appSchema } from '@nozbe/watermelondb';
import {
  addColumns,
  createTable,
  schemaMigrations,
  unsafeExecuteSql,
} from '@nozbe/watermelondb/Schema/migrations';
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

/** WatermelonDB indexes single columns only, and SQLite would sort every match to take the latest. */
const COMPOUND_INDEXES_V2 =
  'create index "shots_in_order" on "shots" ("sessionId", "timestamp", "seq");' +
  'create index "sessions_on_field" on "sessions" ("fieldSetupId", "startedAt");';

export const ACCOUNT_MIGRATIONS = schemaMigrations({
  migrations: [
    {
      toVersion: 2,
      steps: [
        createTable({
          name: 'syncLog',
          columns: [
            { name: 'version', type: 'number', isIndexed: true },
            { name: 'editedIds', type: 'string' },
            { name: 'copiedIds', type: 'string' },
          ],
        }),
        addColumns({ table: 'outbox', columns: [{ name: 'isInsertOnly', type: 'boolean' }] }),
        unsafeExecuteSql(COMPOUND_INDEXES_V2),
      ],
    },
  ],
});

export const ACCOUNT_SCHEMA = appSchema({
  // Derived from the migrations, because WatermelonDB erases a database whose version has none.
  version: ACCOUNT_MIGRATIONS.maxVersion,
  tables: ACCOUNT_TABLES.map(({ schema }) => schema),
  // The other kinds drop and rebuild every index around a batch of 1,000 operations.
  unsafeSql: (sql, kind) => (kind === 'setup' ? sql + COMPOUND_INDEXES_V2 : ''),
});
