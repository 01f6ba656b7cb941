import type { SensorStatus } from '@cricket/core/contracts/live';
import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { coachLinks } from '../access/tables';
import { users } from '../auth/tables';
import { epochTime } from '../database/columns';
import { sessions } from '../sessions/tables';

const scopeColumns = {
  sessionId: uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  linkId: uuid()
    .notNull()
    .references(() => coachLinks.id, { onDelete: 'cascade' }),
};

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    ...scopeColumns,
    senderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    sentAt: epochTime().notNull(),
    sequence: integer().notNull(),
  },
  (table) => [
    unique('messages_sequence_unique').on(table.sessionId, table.linkId, table.sequence),
    index().on(table.linkId),
    index().on(table.senderId),
    check('messages_text_length', sql`length(${table.text}) BETWEEN 1 AND 500`),
  ],
);

/** One row for each recording phone and each watching coach, on any server process. */
export const presenceEntries = pgTable(
  'presence_entries',
  {
    connectionId: uuid().primaryKey(),
    ...scopeColumns,
    /** Null for a coach. */
    sensorStatus: jsonb().$type<SensorStatus>(),
    createdAt: epochTime().notNull(),
    /** Passes only if the connection's process has stopped renewing the row. */
    expiresAt: epochTime().notNull(),
  },
  (table) => [index().on(table.sessionId), index().on(table.linkId)],
);
