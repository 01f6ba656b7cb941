// `npm run dev`: the server and the browser preview, on loopback.
// DEV_SERVER_HOST moves the server to another interface, for a phone on the same network.
import { DEMO_PASSWORD, DEMO_USERS } from '@cricket/core/dev/demo/demoUsers';
import { createDatabaseIfMissing, getDevDatabaseUrl } from '../server/dev/devDatabase';
import { loadDemoData } from '../server/dev/loadDemoData';
import { startDevServer } from '../server/dev/startDevServer';
import { createPreviewConfig } from './previewConfig';

const DEFAULT_SERVER_PORT = 3000;

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const { serverUrl, dependencies } = await startDevServer({
    databaseUrl,
    host: process.env.DEV_SERVER_HOST,
    port: Number(process.env.PORT ?? DEFAULT_SERVER_PORT),
  });
  await loadDemoData(dependencies);

  const vite = await import('vite');
  const preview = await vite.createServer(createPreviewConfig(serverUrl));
  await preview.listen();

  console.log(`\nApp preview: ${preview.resolvedUrls?.local[0]}\nServer:      ${serverUrl}`);
  console.log(`\nDemo accounts, with the password "${DEMO_PASSWORD}":`);
  for (const { role, email } of DEMO_USERS) console.log(`  ${role.padEnd(7)} ${email}`);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
