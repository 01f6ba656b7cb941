import { randomInt } from 'node:crypto';
import {
  MAX_RESET_CODE_ATTEMPT_COUNT,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MS,
} from '@cricket/core/contracts/auth';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { hashPassword, verifyPassword } from './passwords';
import { resetCodes } from './tables';

/** Returns a new code, which replaces any earlier one for `email`. */
export async function issueResetCode(
  { database, getTime }: Dependencies,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  // A fast hash of so short a code could be reversed by trying every value.
  const codeHash = await hashPassword(code);
  const row = { email, codeHash, attemptCount: 0, expiresAt: getTime() + RESET_CODE_LIFETIME_MS };
  await database
    .insert(resetCodes)
    .values(row)
    .onConflictDoUpdate({ target: resetCodes.email, set: row });
  return code;
}

/** Counts one attempt. Returns true at most once for each issued code. */
export async function redeemResetCode(
  { database, getTime }: Dependencies,
  email: string,
  code: string,
): Promise<boolean> {
  // Counting before verifying keeps concurrent guesses within the limit.
  const [resetCode] = await database
    .update(resetCodes)
    .set({ attemptCount: sql`${resetCodes.attemptCount} + 1` })
    .where(
      and(
        eq(resetCodes.email, email),
        lt(resetCodes.attemptCount, MAX_RESET_CODE_ATTEMPT_COUNT),
        gt(resetCodes.expiresAt, getTime()),
      ),
    )
    .returning();
  if (!(await verifyPassword(resetCode?.codeHash, code))) return false;

  const { rowCount } = await database
    .delete(resetCodes)
    .where(and(eq(resetCodes.email, email), eq(resetCodes.codeHash, resetCode.codeHash)));
  return rowCount === 1;
}
