import type { FastifyServerOptions } from 'fastify';
import type { Database } from './database/database';

/** What an entry point hands to `createServer`. */
export interface Dependencies {
  database: Database;
  logger: FastifyServerOptions['logger'];
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
}
