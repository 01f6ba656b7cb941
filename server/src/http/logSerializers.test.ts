import { authEndpoints } from '@cricket/core/contracts/auth';
import { setUpTestServer, TEST_PASSWORD } from '../../test/testServer';

let logLines = [];
const testServer = setUpTestServer({
  logger: { level: 'info', stream: { write: (line) => logLines.push(line) } },
});

beforeEach(() => {
  logLines = [];
});

test('logs a request as JSON', async () => {
  await testServer.server.inject('/health');

  expect(JSON.parse(logLines[0]).req).toEqual({
    method: 'GET',
    path: '/health',
    remoteAddress: '127.0.0.1',
  });
});

test.each(['/health', '/unknown', '/auth/%zz'])('omits the query string of %s', async (path) => {
  await testServer.server.inject(`${path}?signature=secret`);

  expect(logLines.join()).toContain(path);
  expect(logLines.join()).not.toContain('secret');
});

test('omits credentials', async () => {
  const caller = await testServer.signUpUser();
  const { accessToken, refreshToken, user } = caller;
  await testServer.callEndpoint(caller, authEndpoints.refreshTokens, { body: { refreshToken } });

  for (const secret of [TEST_PASSWORD, accessToken, refreshToken, user.email])
    expect(logLines.join()).not.toContain(secret);
});

test('logs the cause of a failed query without its parameters', async () => {
  await testServer.dependencies.database.execute(
    "ALTER TABLE users ADD CONSTRAINT refuse_name CHECK (display_name <> 'Refused')",
  );

  await testServer.signUpUser({ displayName: 'Refused' });

  expect(logLines.join()).toContain('refuse_name');
  expect(logLines.join()).not.toContain('$argon2id');
});
