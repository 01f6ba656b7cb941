import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyLoggerOptions } from 'fastify';

/** Lists the fields that may be logged. Headers, bodies and query strings can all hold secrets. */
export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  req: ({ method, url, ip }) => ({ method, path: url.split('?', 1)[0], remoteAddress: ip }),

  err(error) {
    // A failed query's own message lists its parameters; its cause holds only PostgreSQL's error.
    const {
      name,
      message,
      stack = '',
    } = error instanceof DrizzleQueryError ? (error.cause as Error) : error;
    return { type: name, message, stack };
  },
};
