import type { SendMail } from '@cricket/core/accounts/mail';
import type { FastifyLoggerOptions } from 'fastify';
import type { Database } from './database/database';
import type { RateLimits } from './rateLimits/rateLimits';

/** What an entry point hands to `createServer`. */
export interface Dependencies {
  database: Database;
  logger: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
  sendMail: SendMail;
  rateLimits: RateLimits;
  /** The addresses and CIDR ranges whose X-Forwarded-For header names the client. */
  trustedProxies: string[];
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
}
