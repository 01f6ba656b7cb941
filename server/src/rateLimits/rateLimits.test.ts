import { randomUUID } from 'node:crypto';
import { startDevServer } from '../../dev/startDevServer';
import { setUpTestServer, TEST_PASSWORD } from '../../test/testServer';
import { RATE_LIMITS } from './rateLimits';
import { rateLimitCounters } from './tables';

const PROXY_ADDRESS = '192.0.2.1';
const rateLimits = {};
const testServer = setUpTestServer({ rateLimits, trustedProxies: [PROXY_ADDRESS] });

beforeEach(async () => {
  Object.assign(rateLimits, RATE_LIMITS);
  await testServer.dependencies.database.delete(rateLimitCounters);
});

function allowOneAttempt(name) {
  rateLimits[name] = { maxAttemptCount: 1, windowMinutes: 15 };
}

/** Injects a request whose body is valid for every endpoint under /auth that has a limit. */
function sendAttempt(
  action,
  { server = testServer.server, remoteAddress, headers, ...fields } = {},
) {
  const body = {
    email: `${randomUUID()}@example.com`,
    password: 'wrong password',
    code: '000000',
    displayName: 'Priya',
    role: 'player',
    battingHand: 'right',
    ...fields,
  };
  return server.inject({ method: 'POST', url: `/auth/${action}`, body, remoteAddress, headers });
}

test.each([
  ['sign-up', 'signUpPerNetwork'],
  ['sign-in', 'signInPerNetwork'],
  ['reset-code', 'resetPerNetwork'],
  ['reset-password', 'resetPerNetwork'],
])('limits %s from one network', async (action, limitName) => {
  allowOneAttempt(limitName);
  await sendAttempt(action);

  expect((await sendAttempt(action)).statusCode).toBe(429);
});

test.each([
  ['sign-in', 'passwordPerEmail'],
  ['reset-code', 'resetCodePerEmail'],
])('limits %s for one e-mail address across networks', async (action, limitName) => {
  allowOneAttempt(limitName);
  await sendAttempt(action, { email: 'zara@example.com', remoteAddress: '203.0.113.1' });

  const response = await sendAttempt(action, {
    email: ' Zara@example.com',
    remoteAddress: '203.0.113.2',
  });

  expect(response.statusCode).toBe(429);
});

test('limits password guesses through account deletion', async () => {
  allowOneAttempt('passwordPerEmail');
  const headers = { authorization: `Bearer ${(await testServer.signUpUser()).accessToken}` };
  await sendAttempt('delete-account', { headers });

  expect((await sendAttempt('delete-account', { headers })).statusCode).toBe(429);
});

test('does not count a correct password', async () => {
  allowOneAttempt('passwordPerEmail');
  const fields = { email: (await testServer.signUpUser()).user.email, password: TEST_PASSWORD };
  await sendAttempt('sign-in', fields);

  expect((await sendAttempt('sign-in', fields)).statusCode).toBe(200);
});

describe('with one sign-in allowed for each network', () => {
  beforeEach(() => allowOneAttempt('signInPerNetwork'));

  test('tells the user how long to wait', async () => {
    await sendAttempt('sign-in');

    expect((await sendAttempt('sign-in')).json().message).toBe(
      'Too many attempts. Try again in 15 minutes.',
    );
  });

  test('sets Retry-After to the rest of the window', async () => {
    await sendAttempt('sign-in');

    const { headers } = await sendAttempt('sign-in');

    expect(Math.ceil(headers['retry-after'] / 60)).toBe(15);
  });

  test('admits an attempt once the window has ended', async () => {
    await sendAttempt('sign-in');
    await testServer.dependencies.database.update(rateLimitCounters).set({ expire: 1 });

    expect((await sendAttempt('sign-in')).statusCode).toBe(403);
  });

  test('admits one of several concurrent attempts', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => sendAttempt('sign-in')));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([403, 429, 429]);
  });

  test('counts an attempt that another server received', async () => {
    const { server, stopServer } = await startDevServer({
      databaseUrl: testServer.databaseUrl,
      rateLimits,
    });
    await sendAttempt('sign-in', { server }).finally(stopServer);

    expect((await sendAttempt('sign-in')).statusCode).toBe(429);
  });

  test.each([
    ['203.0.113.1', '203.0.113.2', 403],
    ['203.0.113.1', '::ffff:203.0.113.1', 429],
    ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 403],
  ])('after %s, answers %s with %i', async (firstAddress, secondAddress, expectedStatus) => {
    await sendAttempt('sign-in', { remoteAddress: firstAddress });

    expect((await sendAttempt('sign-in', { remoteAddress: secondAddress })).statusCode).toBe(
      expectedStatus,
    );
  });

  test.each([
    ['reads X-Forwarded-For from a trusted proxy', PROXY_ADDRESS, 403],
    ['ignores X-Forwarded-For from any other address', '198.51.100.1', 429],
  ])('%s', async (_, remoteAddress, expectedStatus) => {
    await sendAttempt('sign-in', { remoteAddress, headers: { 'x-forwarded-for': '203.0.113.1' } });

    const response = await sendAttempt('sign-in', {
      remoteAddress,
      headers: { 'x-forwarded-for': '203.0.113.2' },
    });

    expect(response.statusCode).toBe(expectedStatus);
  });
});
