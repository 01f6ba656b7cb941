import { once } from 'node:events';
import { BYTES_PER_GB } from '@cricket/core/media/sharingRules';
import type { FastifyInstance } from 'fastify';
import { readConfig } from './config';
import { createServer } from './createServer';
import { connectDatabase, migrateDatabase } from './database/database';
import { createSmtpMailer } from './mail/smtpMailer';
import { VideoFileStore } from './media/VideoFileStore';
import { RATE_LIMITS } from './rateLimits/rateLimits';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer(): Promise<void> {
  const config = readConfig(process.env);
  const database = connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);
  const server = await createServer({
    database,
    logger: { level: config.LOG_LEVEL },
    sendMail: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    rateLimits: RATE_LIMITS,
    media: {
      files: new VideoFileStore(config.MEDIA_DIRECTORY),
      signingSecret: config.MEDIA_SIGNING_SECRET,
      quotaByteCount: Math.round(config.VIDEO_QUOTA_GB * BYTES_PER_GB),
    },
    trustedProxies: config.TRUSTED_PROXIES,
    getTime: Date.now,
  });
  await server.listen({ host: config.HOST, port: config.PORT });

  const [signal] = await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  server.log.info({ signal }, 'shutting down');
  scheduleForcedExit(server);
  // Otherwise a connection with a request in flight stays open for 72 s after its response.
  server.server.keepAliveTimeout = 1;
  await server.close();
  await database.$client.end();
}

/** The timer does not keep the process alive, so it fires only if a request or a mail is stuck. */
function scheduleForcedExit(server: FastifyInstance): void {
  setTimeout(() => {
    server.log.error(`shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}

runServer().catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
