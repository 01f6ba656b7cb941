import type { User } from '@cricket/core/contracts/user';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { notifyUserDeletion } from '../live/notifications';
import { resetCodes, signIns, signInTombstones, users } from './tables';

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

export async function findUserById(
  database: QueryExecutor,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  return user;
}

/** Also revokes every sign-in of the user. Returns undefined when `email` has no account. */
export function replacePassword(
  database: QueryExecutor,
  email: string,
  passwordHash: string,
): Promise<UserRow | undefined> {
  return database.transaction(async (transaction) => {
    const [user] = await transaction
      .update(users)
      .set({ passwordHash })
      .where(eq(users.email, email))
      .returning();
    if (user) await transaction.delete(signIns).where(eq(signIns.userId, user.id));
    return user;
  });
}

/** Foreign keys cascade from `users` to every row that the user owns. */
export function deleteUser(database: QueryExecutor, { id, email }: UserRow): Promise<void> {
  return database.transaction(async (transaction) => {
    // The lock keeps a concurrent sign-in from missing its tombstone.
    await transaction.select().from(users).where(eq(users.id, id)).for('update');
    await transaction
      .insert(signInTombstones)
      .select(
        transaction
          .select({ id: signIns.id, expiresAt: signIns.expiresAt })
          .from(signIns)
          .where(eq(signIns.userId, id)),
      );
    await transaction.delete(resetCodes).where(eq(resetCodes.email, email));
    await notifyUserDeletion(transaction, id);
    await transaction.delete(users).where(eq(users.id, id));
  });
}
