import { createHash, randomBytes } from 'node:crypto';
import { ApiError } from '@cricket/core/contracts/ApiError';
import { AUTH_MESSAGES } from '@cricket/core/contracts/auth';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import type { Dependencies } from '../dependencies';
import { accessTokens } from './tables';

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function issueAccessToken(database: QueryExecutor, userId: string): Promise<string> {
  const accessToken = randomBytes(32).toString('base64url');
  await database.insert(accessTokens).values({ tokenHash: hashToken(accessToken), userId });
  return accessToken;
}

export async function revokeAccessToken(
  database: QueryExecutor,
  accessToken: string,
): Promise<void> {
  await database.delete(accessTokens).where(eq(accessTokens.tokenHash, hashToken(accessToken)));
}

/** Returns the id of the user who owns `accessToken`, or throws `unauthorized`. */
export async function authenticateUser(
  { database }: Dependencies,
  accessToken: string,
): Promise<string> {
  const [token] = await database
    .select()
    .from(accessTokens)
    .where(eq(accessTokens.tokenHash, hashToken(accessToken)));
  if (!token) throw new ApiError('unauthorized', AUTH_MESSAGES.signedOut);
  return token.userId;
}
