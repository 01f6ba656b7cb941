import { authEndpoints } from '@cricket/core/contracts/auth';
import { setUpTestServer, TEST_PASSWORD } from '../../test/testServer';
import { findUserByEmail } from './queries';
import { authenticateUser } from './tokens';

const testServer = setUpTestServer();
const { callEndpoint, signUpUser } = testServer;

function signIn(email, password = TEST_PASSWORD) {
  return callEndpoint(null, authEndpoints.signIn, { body: { email, password } });
}

test('sign-up returns a token for the new user', async () => {
  const { user, accessToken } = await signUpUser();

  expect(await authenticateUser(testServer.dependencies, accessToken)).toBe(user.id);
});

test('sign-up stores an argon2id hash', async () => {
  const { user } = await signUpUser();

  expect(
    (await findUserByEmail(testServer.dependencies.database, user.email)).passwordHash,
  ).toMatch(/^\$argon2id\$/);
});

test('sign-up refuses an address that differs from a registered one only in case', async () => {
  await signUpUser({ email: 'taken@example.com' });

  expect(await signUpUser({ email: 'Taken@Example.com' })).toMatchObject({ code: 'conflict' });
});

test('sign-up names the minimum length of a password', async () => {
  expect(await signUpUser({ password: 'short' })).toEqual({
    code: 'invalidRequest',
    message: expect.stringContaining('at least 8 characters'),
  });
});

test('sign-in normalises the typed address', async () => {
  const { user } = await signUpUser({ email: 'priya@example.com' });

  expect((await signIn('  Priya@EXAMPLE.com ')).body.user).toEqual(user);
});

test('sign-in refuses a wrong password', async () => {
  const { user } = await signUpUser();

  expect((await signIn(user.email, 'wrong password')).status).toBe(403);
});

test('sign-in answers an unknown address as it does a wrong password', async () => {
  const { user } = await signUpUser();

  expect((await signIn('unknown@example.com')).body).toEqual(
    (await signIn(user.email, 'wrong password')).body,
  );
});

test('sign-out revokes the token', async () => {
  const { accessToken, refreshToken } = await signUpUser();

  await callEndpoint(null, authEndpoints.signOut, { body: { refreshToken } });

  await expect(authenticateUser(testServer.dependencies, accessToken)).rejects.toMatchObject({
    code: 'unauthorized',
  });
});
