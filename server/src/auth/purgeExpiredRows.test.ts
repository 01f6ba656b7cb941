import { authEndpoints, SIGN_IN_LIFETIME_MS } from '@cricket/core/contracts/auth';
import { startDevServer } from '../../dev/startDevServer';
import { setUpTestServer, TEST_PASSWORD } from '../../test/testServer';
import { rateLimitCounters } from '../rateLimits/tables';
import { resetCodes, signIns, signInTombstones, tokenPairs } from './tables';

const TABLES = [signIns, tokenPairs, signInTombstones, resetCodes, rateLimitCounters];
const testServer = setUpTestServer();
const { callEndpoint, signUpUser } = testServer;

beforeEach(async () => {
  await signUpUser();
  await callEndpoint(await signUpUser(), authEndpoints.deleteAccount, {
    body: { password: TEST_PASSWORD },
  });
  await callEndpoint(null, authEndpoints.requestResetCode, { body: { email: 'zara@example.com' } });
});

function countRows() {
  return Promise.all(TABLES.map((table) => testServer.dependencies.database.$count(table)));
}

async function runServerAt(time) {
  const { stopServer } = await startDevServer({
    databaseUrl: testServer.databaseUrl,
    getTime: () => time,
  });
  await stopServer();
}

test('a starting server keeps rows that have not expired', async () => {
  await runServerAt(Date.now());

  expect(await countRows()).not.toContain(0);
});

test('a starting server purges expired rows', async () => {
  await runServerAt(Date.now() + SIGN_IN_LIFETIME_MS);

  expect(await countRows()).toEqual([0, 0, 0, 0, 0]);
});
