import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BYTES_PER_GB, DEFAULT_VIDEO_QUOTA_GB } from '@cricket/core/media/sharingRules';
import type { FastifyInstance } from 'fastify';
import { createServer } from '../src/createServer';
import { connectDatabase, migrateDatabase } from '../src/database/database';
import type { Dependencies } from '../src/dependencies';
import { VideoFileStore } from '../src/media/VideoFileStore';
import { RATE_LIMITS, type RateLimits } from '../src/rateLimits/rateLimits';
import { printMail } from './consoleMailer';
import { createTemporaryDatabase } from './devDatabase';

const DEV_MEDIA_DIRECTORY = path.join(__dirname, '../../data');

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
  /** Defaults to loopback. */
  host?: string;
  /** Defaults to any free port. */
  port?: number;
  mediaDirectory?: string;
}

/** Migrates the database and starts the server. */
export async function startDevServer({
  databaseUrl,
  host = '127.0.0.1',
  port = 0,
  mediaDirectory = DEV_MEDIA_DIRECTORY,
  ...overrides
}: DevServerOptions): Promise<DevServer> {
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const dependencies: Dependencies = {
    database,
    logger: { level: 'error' },
    sendMail: printMail,
    rateLimits: DEV_RATE_LIMITS,
    media: {
      files: new VideoFileStore(mediaDirectory),
      signingSecret: randomUUID(),
      quotaByteCount: DEFAULT_VIDEO_QUOTA_GB * BYTES_PER_GB,
    },
    trustedProxies: [],
    getTime: Date.now,
    ...overrides,
  };
  const server = await createServer(dependencies);
  const serverUrl = await server.listen({ host, port });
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

/** Starts a server on a database and a media directory of its own, which `stopServer` deletes. */
export async function startTemporaryServer(
  overrides: Partial<Dependencies> = {},
): Promise<DevServer> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'cricket-media-'));
  const devServer = await startDevServer({ databaseUrl, mediaDirectory, ...overrides });
  const deleteData = (): Promise<unknown> =>
    Promise.all([dropDatabase(), rm(mediaDirectory, { recursive: true })]);
  return { ...devServer, stopServer: () => devServer.stopServer().finally(deleteData) };
}
