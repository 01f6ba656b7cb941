import { BATTING_HANDS, ROLES, SPEED_UNITS } from '@cricket/core/contracts/user';
import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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

/** One row for each signed-in phone. */
export const signIns = pgTable(
  'sign_ins',
  {
    /** The hash of the key that starts every refresh token of this sign-in. */
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: epochTime().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const tokenPairs = pgTable(
  'token_pairs',
  {
    accessTokenHash: text().primaryKey(),
    accessTokenExpiresAt: epochTime().notNull(),
    refreshTokenHash: text().notNull().unique(),
    signInId: text()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    /** 0 at sign-in, then one more than that of the pair whose refresh token was exchanged. */
    generation: integer().notNull(),
  },
  (table) => [index().on(table.signInId)],
);

/** The sign-ins of deleted accounts, so that their phones learn of the deletion. A row identifies no user. */
export const signInTombstones = pgTable('sign_in_tombstones', {
  id: text().primaryKey(),
  expiresAt: epochTime().notNull(),
});

/** An unregistered address gets a row too, so a request takes equally long for every address. */
export const resetCodes = pgTable('reset_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: epochTime().notNull(),
});
