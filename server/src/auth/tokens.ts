import { hash, randomBytes } from 'node:crypto';
import { ApiError } from '@cricket/core/contracts/ApiError';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  AUTH_MESSAGES,
  SIGN_IN_LIFETIME_MS,
  type TokenPair,
} from '@cricket/core/contracts/auth';
import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { createPlaceholder, defineQuery } from '../database/defineQuery';
import type { Dependencies } from '../dependencies';
import type { UserRow } from './queries';
import { signIns, signInTombstones, tokenPairs, users } from './tables';

function createSecret(): string {
  return randomBytes(32).toString('base64url');
}

function hashSecret(secret: string): string {
  return hash('sha256', secret);
}

/** A refresh token is "KEY.SECRET". The key stays the same for as long as the sign-in lasts. */
function getSignInKey(refreshToken: string): string {
  return refreshToken.split('.', 1)[0];
}

async function insertTokenPair(
  database: QueryExecutor,
  signInKey: string,
  generation: number,
  time: number,
): Promise<TokenPair> {
  const accessToken = createSecret();
  const refreshToken = `${signInKey}.${createSecret()}`;
  await database.insert(tokenPairs).values({
    accessTokenHash: hashSecret(accessToken),
    accessTokenExpiresAt: time + ACCESS_TOKEN_LIFETIME_MS,
    refreshTokenHash: hashSecret(refreshToken),
    signInId: hashSecret(signInKey),
    generation,
  });
  return { accessToken, refreshToken };
}

/** Throws `forbidden` if `user.passwordHash` is outdated, so a sign-in cannot outlive a concurrent reset. */
export function createSignIn(
  { database, getTime }: Dependencies,
  user: UserRow,
): Promise<TokenPair> {
  return database.transaction(async (transaction) => {
    const [currentUser] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, user.id))
      .for('share');
    if (currentUser?.passwordHash !== user.passwordHash)
      throw new ApiError('forbidden', AUTH_MESSAGES.wrongCredentials);

    const signInKey = createSecret();
    await transaction.insert(signIns).values({
      id: hashSecret(signInKey),
      userId: user.id,
      expiresAt: getTime() + SIGN_IN_LIFETIME_MS,
    });
    return insertTokenPair(transaction, signInKey, 0, getTime());
  });
}

/**
 * `refreshToken` stays valid until a token issued for it is exchanged in turn, so a client can
 * repeat a refresh whose response was lost. Any later use means that two clients hold the token,
 * and revokes the sign-in.
 */
export async function rotateTokens(
  { database, getTime }: Dependencies,
  refreshToken: string,
): Promise<TokenPair> {
  const tokenPair = await database.transaction((transaction) =>
    exchangeRefreshToken(transaction, refreshToken, getTime()),
  );
  if (tokenPair) return tokenPair;

  await revokeSignIn(database, refreshToken);
  const signInId = hashSecret(getSignInKey(refreshToken));
  const tombstoneCount = await database.$count(signInTombstones, eq(signInTombstones.id, signInId));
  throw tombstoneCount > 0
    ? new ApiError('expired', AUTH_MESSAGES.accountDeleted)
    : new ApiError('unauthorized', AUTH_MESSAGES.signedOut);
}

/** Returns undefined when `refreshToken` is not valid at `time`. */
async function exchangeRefreshToken(
  transaction: QueryExecutor,
  refreshToken: string,
  time: number,
): Promise<TokenPair | undefined> {
  const signInKey = getSignInKey(refreshToken);
  // The update also locks the row, which serialises the refreshes of one sign-in.
  const [signIn] = await transaction
    .update(signIns)
    .set({ expiresAt: time + SIGN_IN_LIFETIME_MS })
    .where(and(eq(signIns.id, hashSecret(signInKey)), gt(signIns.expiresAt, time)))
    .returning();
  const [usedPair] = await transaction
    .select()
    .from(tokenPairs)
    .where(eq(tokenPairs.refreshTokenHash, hashSecret(refreshToken)));
  if (!signIn || !usedPair) return undefined;

  await transaction
    .delete(tokenPairs)
    .where(
      and(
        eq(tokenPairs.signInId, signIn.id),
        lte(tokenPairs.generation, usedPair.generation),
        ne(tokenPairs.refreshTokenHash, usedPair.refreshTokenHash),
      ),
    );
  return insertTokenPair(transaction, signInKey, usedPair.generation + 1, time);
}

export async function revokeSignIn(database: QueryExecutor, refreshToken: string): Promise<void> {
  await database.delete(signIns).where(eq(signIns.id, hashSecret(getSignInKey(refreshToken))));
}

const selectSignIn = defineQuery('select_sign_in', (database) =>
  database
    .select({ userId: signIns.userId, signInId: signIns.id })
    .from(tokenPairs)
    .innerJoin(signIns, eq(signIns.id, tokenPairs.signInId))
    .where(
      and(
        eq(tokenPairs.accessTokenHash, sql.placeholder('accessTokenHash')),
        gt(
          tokenPairs.accessTokenExpiresAt,
          createPlaceholder('time', tokenPairs.accessTokenExpiresAt),
        ),
      ),
    ),
);

/** Returns the sign-in that `accessToken` belongs to, or throws `unauthorized`. */
export async function authenticateSignIn(
  { database, getTime }: Dependencies,
  accessToken: string,
): Promise<{ userId: string; signInId: string }> {
  const values = { accessTokenHash: hashSecret(accessToken), time: getTime() };
  const [signIn] = await selectSignIn(database, values);
  if (!signIn) throw new ApiError('unauthorized', AUTH_MESSAGES.signedOut);
  return signIn;
}

/** Returns the id of the user who owns `accessToken`, or throws `unauthorized`. */
export async function authenticateUser(
  dependencies: Dependencies,
  accessToken: string,
): Promise<string> {
  return (await authenticateSignIn(dependencies, accessToken)).userId;
}
