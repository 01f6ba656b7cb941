import type { SendMail } from '@cricket/core/accounts/mail';
import type { FastifyLoggerOptions } from 'fastify';
import type { Database } from './database/database';
import type { VideoFileStore } from './media/VideoFileStore';
import type { RateLimits } from './rateLimits/rateLimits';

/** What an entry point hands to `createServer`. */
export interface Dependencies {
  database: Database;
  logger: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
  sendMail: SendMail;
  rateLimits: RateLimits;
  media: {
    files: VideoFileStore;
    /** The HMAC key of video URLs. */
    signingSecret: string;
    /** The total size of the videos that one player may share. */
    quotaByteCount: number;
  };
  /** The addresses and CIDR ranges whose X-Forwarded-For header names the client. */
  trustedProxies: string[];
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
}
