import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables';

/** The version of each player's latest write. */
export const playerVersions = pgTable('player_versions', {
  playerId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  version: bigint({ mode: 'number' }).notNull(),
});

/** The version of every write, so that a version which a restored backup lacks can be recognised. */
export const versionHistory = pgTable(
  'version_history',
  {
    playerId: uuid()
      .notNull()
      .references(() => playerVersions.playerId, { onDelete: 'cascade' }),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.playerId, table.version] })],
);

/** The latest change of each synced row. The entry of a deleted row is its tombstone. */
export const changeLog = pgTable(
  'change_log',
  {
    playerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tableName: text().notNull(),
    rowId: uuid().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    priority: bigint({ mode: 'number' }).notNull(),
    isDeleted: boolean().notNull(),
    /** The client that already has this change. */
    clientId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.rowId, table.playerId, table.tableName] }),
    index().on(table.playerId, table.version),
    index().on(table.playerId, table.priority, table.rowId),
  ],
);
