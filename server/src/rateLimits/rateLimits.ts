import { hash } from 'node:crypto';
import { ApiError } from '@cricket/core/contracts/ApiError';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies';
import { rateLimitCounters } from './tables';

interface RateLimit {
  maxAttemptCount: number;
  windowMinutes: number;
}

/** The limits for a network leave room for a whole squad on one club's Wi-Fi. */
export const RATE_LIMITS = {
  signUpPerNetwork: { maxAttemptCount: 60, windowMinutes: 60 },
  signInPerNetwork: { maxAttemptCount: 100, windowMinutes: 15 },
  resetPerNetwork: { maxAttemptCount: 60, windowMinutes: 60 },
  passwordPerEmail: { maxAttemptCount: 10, windowMinutes: 15 },
  resetCodePerEmail: { maxAttemptCount: 10, windowMinutes: 24 * 60 },
  inviteCodePerUser: { maxAttemptCount: 20, windowMinutes: 60 },
  inviteCodePerNetwork: { maxAttemptCount: 200, windowMinutes: 60 },
} satisfies Record<string, RateLimit>;

type RateLimitName = keyof typeof RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;

/** The counters are in PostgreSQL, so a limiter holds no state and every process shares them. */
function createLimiter(
  { database, rateLimits }: Dependencies,
  name: RateLimitName,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: rateLimits[name].maxAttemptCount,
    duration: rateLimits[name].windowMinutes * 60,
  });
}

/** Bounds the length of a key, and keeps addresses out of the table. */
function hashKey(key: string): string {
  return hash('sha256', key);
}

function formatDelay(delayMs: number): string {
  const minuteCount = Math.ceil(delayMs / 60_000);
  if (minuteCount <= 1) return 'a minute';
  return minuteCount <= 60 ? `${minuteCount} minutes` : `${Math.ceil(minuteCount / 60)} hours`;
}

/** Counts one attempt by `key` (a user id, an e-mail address or a network), and throws `rateLimited` past the limit. */
export async function enforceRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  key: string,
): Promise<void> {
  try {
    await createLimiter(dependencies, name).consume(hashKey(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const delayMs = rejection.msBeforeNext;
    throw new ApiError(
      'rateLimited',
      `Too many attempts. Try again in ${formatDelay(delayMs)}.`,
      delayMs,
    );
  }
}

export async function resetRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  key: string,
): Promise<void> {
  await createLimiter(dependencies, name).delete(hashKey(key));
}
