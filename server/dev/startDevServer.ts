import type { FastifyInstance } from 'fastify';
import { createServer } from '../src/createServer';
import { connectDatabase, migrateDatabase } from '../src/database/database';
import type { Dependencies } from '../src/dependencies';
import { RATE_LIMITS, type RateLimits } from '../src/rateLimits/rateLimits';
import { printMail } from './consoleMailer';
import { createTemporaryDatabase } from './devDatabase';

/** Tests and benchmarks sign up and sign in many times from one address. */
const DEV_RATE_LIMITS = Object.fromEntries(
  Object.entries(RATE_LIMITS).map(([name, limit]) => [
    name,
    { ...limit, maxAttemptCount: 1_000_000 },
  ]),
) as RateLimits;

export interface DevServer {
  serverUrl: string;
  databaseUrl: string;
  server: FastifyInstance;
  dependencies: Dependencies;
  stopServer(): Promise<void>;
}

interface DevServerOptions extends Partial<Dependencies> {
  databaseUrl: string;
  /** Defaults to any free port. */
  port?: number;
}

/** Migrates the database and starts the server on loopback. */
export async function startDevServer({
  databaseUrl,
  port = 0,
  ...overrides
}: DevServerOptions): Promise<DevServer> {
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const dependencies: Dependencies = {
    database,
    logger: { level: 'error' },
    sendMail: printMail,
    rateLimits: DEV_RATE_LIMITS,
    trustedProxies: [],
    getTime: Date.now,
    ...overrides,
  };
  const server = await createServer(dependencies);
  const serverUrl = await server.listen({ host: '127.0.0.1', port });
  return {
    serverUrl,
    databaseUrl,
    server,
    dependencies,
    async stopServer() {
      await server.close();
      await database.$client.end();
    },
  };
}

/** Starts a server on a database of its own, which `stopServer` drops. */
export async function startTemporaryServer(
  overrides: Partial<Dependencies> = {},
): Promise<DevServer> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const devServer = await startDevServer({ databaseUrl, ...overrides });
  return { ...devServer, stopServer: () => devServer.stopServer().finally(dropDatabase) };
}
