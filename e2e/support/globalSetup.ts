import { startBuiltPreview } from '../../scripts/startBuiltPreview';
import { loadDemoData } from '../../server/dev/loadDemoData';
import { startTemporaryServer } from '../../server/dev/startDevServer';
import { writeMail } from './mailbox';

export default async function startServerAndPreview() {
  const { serverUrl, databaseUrl, dependencies, stopServer } = await startTemporaryServer({
    sendMail: writeMail,
  });
  try {
    await loadDemoData(dependencies);
    const { previewUrl, stopPreview } = await startBuiltPreview(serverUrl);
    Object.assign(process.env, {
      E2E_PREVIEW_URL: previewUrl,
      E2E_SERVER_URL: serverUrl,
      E2E_DATABASE_URL: databaseUrl,
    });
    return () => stopPreview().finally(stopServer);
  } catch (error) {
    await stopServer();
    throw error;
  }
}
