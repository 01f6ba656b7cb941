import type { RegionShots } from '@cricket/core/insights/regionTotals';
import type { ParameterName } from '@cricket/core/swing/parameters';
import { integer, json, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../sessions/tables';

/**
 * The part of `sessions.summary` that goals and reports read, written in the same transaction.
 * PostgreSQL compresses a summary, and would expand all of it to read one number.
 */
export const sessionTotals = pgTable('session_totals', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  shotCount: integer().notNull(),
  sums: json().$type<Record<ParameterName, number>>().notNull(),
  regions: json().$type<RegionShots[]>().notNull(),
  /** Each list is in the order of `regions`. */
  regionSums: jsonb().$type<Record<ParameterName, number[]>>().notNull(),
});
