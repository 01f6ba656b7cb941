import type { User } from '@cricket/core/contracts/user';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { users } from './tables';

export type UserRow = typeof users.$inferSelect;

export function toUser({
  id,
  email,
  displayName,
  role,
  battingHand,
  speedUnit,
  createdAt,
}: UserRow): User {
  return { id, email, displayName, role, battingHand, speedUnit, createdAt };
}

/** Returns undefined when `row.email` is taken. */
export async function insertUser(
  database: QueryExecutor,
  row: typeof users.$inferInsert,
): Promise<UserRow | undefined> {
  const [user] = await database.insert(users).values(row).onConflictDoNothing().returning();
  return user;
}

export async function findUserByEmail(
  database: QueryExecutor,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}
