import { readConfig } from './config';
import { createServer } from './createServer';
import { connectDatabase, migrateDatabase } from './database/database';

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const database = connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);
  const server = await createServer({ database, logger: true, getTime: Date.now });
  server.addHook('onClose', () => database.$client.end());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
  await server.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
