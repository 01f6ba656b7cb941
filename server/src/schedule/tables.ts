import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../auth/tables';
import { parameterEnum } from '../goals/tables';

export const scheduleItems = pgTable(
  'schedule_items',
  {
    id: uuid().primaryKey(),
    playerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    coachId: uuid().references(() => users.id, { onDelete: 'set null' }),
    seriesId: uuid().notNull(),
    weekIndex: smallint().notNull(),
    date: date().notNull(),
    drill: text().notNull(),
    targetShots: integer().notNull(),
    focusParameter: parameterEnum().notNull(),
    notes: text().notNull(),
    done: boolean().notNull(),
  },
  (table) => [
    index().on(table.playerId, table.date),
    index().on(table.seriesId, table.playerId, table.weekIndex),
    index().on(table.coachId, table.date),
    check('schedule_items_target_shots_positive', sql`${table.targetShots} > 0`),
  ],
);
