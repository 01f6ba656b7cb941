import { COACH_LINK_STATES } from '@cricket/core/access/access';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables';
import { epochTime } from '../database/columns';

export const coachLinkStateEnum = pgEnum('coach_link_state', COACH_LINK_STATES);

export const coachLinks = pgTable(
  'coach_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    coachId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    playerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    inviteCode: text().notNull().unique('coach_links_invite_code_unique'),
    state: coachLinkStateEnum().notNull(),
    createdAt: epochTime().notNull(),
    expiresAt: epochTime().notNull(),
  },
  (table) => [
    index().on(table.coachId, table.state),
    index().on(table.playerId),
    uniqueIndex('coach_links_one_active_per_player')
      .on(table.playerId)
      .where(sql`${table.state} = 'active'`),
    check('coach_links_distinct_users', sql`${table.coachId} <> ${table.playerId}`),
    check('coach_links_invite_code_length', sql`length(${table.inviteCode}) = 6`),
    check(
      'coach_links_active_has_player',
      sql`${table.state} <> 'active' OR ${table.playerId} IS NOT NULL`,
    ),
  ],
);
