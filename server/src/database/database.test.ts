import { Client } from 'pg';
import { setUpTestServer } from '../../test/testServer';

const testServer = setUpTestServer();

/** Resolves when the server's pool has noticed the loss of every connection. */
async function terminateConnections() {
  const pool = testServer.dependencies.database.$client;
  const poolEmptied = new Promise((resolve) =>
    pool.on('remove', () => pool.idleCount === 0 && resolve()),
  );
  const client = new Client(testServer.databaseUrl);
  await client.connect();
  await client.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
  );
  await Promise.all([client.end(), poolEmptied]);
}

test('serves requests after PostgreSQL has terminated every connection', async () => {
  await testServer.signUpUser();

  await terminateConnections();

  expect((await testServer.signUpUser({ displayName: 'Zara' })).user.displayName).toBe('Zara');
});

test('releases a connection that is lost as its transaction begins', async () => {
  const { database } = testServer.dependencies;
  const pool = database.$client;
  const countBusyConnections = () => pool.totalCount - pool.idleCount;
  const expectedCount = countBusyConnections();
  pool.once('acquire', (client) => client.end());

  await expect(database.transaction(async () => undefined)).rejects.toThrow('begin');

  expect(countBusyConnections()).toBe(expectedCount);
});
