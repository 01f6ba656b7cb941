import { BATTING_HANDS, ROLES, SPEED_UNITS } from '@cricket/core/contracts/user';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochTime } from '../database/columns';

export const roleEnum = pgEnum('role', ROLES);
export const battingHandEnum = pgEnum('batting_hand', BATTING_HANDS);
export const speedUnitEnum = pgEnum('speed_unit', SPEED_UNITS);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  displayName: text().notNull(),
  role: roleEnum().notNull(),
  battingHand: battingHandEnum().notNull(),
  speedUnit: speedUnitEnum().notNull().default('kmh'),
  createdAt: epochTime().notNull(),
});

export const accessTokens = pgTable(
  'access_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.userId)],
);
