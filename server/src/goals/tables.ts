import { GOAL_COMPARISONS, GOAL_PERIODS } from '@cricket/core/contracts/goal';
import { PARAMETER_NAMES } from '@cricket/core/swing/parameters';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../auth/tables';
import { epochTime } from '../database/columns';

export const parameterEnum = pgEnum('swing_parameter', PARAMETER_NAMES);
export const goalComparisonEnum = pgEnum('goal_comparison', GOAL_COMPARISONS);
export const goalPeriodEnum = pgEnum('goal_period', GOAL_PERIODS);

export const goals = pgTable(
  'goals',
  {
    id: uuid().primaryKey().defaultRandom(),
    playerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    coachId: uuid().references(() => users.id, { onDelete: 'set null' }),
    assignmentId: uuid(),
    parameter: parameterEnum().notNull(),
    comparison: goalComparisonEnum().notNull(),
    target: doublePrecision().notNull(),
    period: goalPeriodEnum().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    archivedAt: epochTime(),
    archivedDate: date(),
  },
  (table) => [
    uniqueIndex().on(table.playerId, table.coachId, table.assignmentId),
    index().on(table.coachId),
    check('goals_date_order', sql`${table.startDate} <= ${table.endDate}`),
  ],
);

/** The IANA time zone that each player's phone last reported. */
export const playerTimeZones = pgTable('player_time_zones', {
  playerId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  timeZone: text().notNull(),
});
