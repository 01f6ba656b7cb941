import {
  ACCESS_TOKEN_LIFETIME_MS,
  authEndpoints,
  SIGN_IN_LIFETIME_MS,
} from '@cricket/core/contracts/auth';
import { TEST_PASSWORD } from '../../server/test/testServer';
import { describeBackends } from '../test/describeBackends';
import { isAuthenticated } from '../test/isAuthenticated';

const UNAUTHORIZED = { code: 'unauthorized' };

describeBackends((backend) => {
  const api = backend.createApi(authEndpoints);
  const refreshTokens = ({ refreshToken }) => api.refreshTokens({ body: { refreshToken } });
  const signOut = ({ refreshToken }) => api.signOut({ body: { refreshToken } });
  let credentials;

  beforeEach(async () => {
    credentials = await backend.signUpUser();
  });

  test.each([
    [ACCESS_TOKEN_LIFETIME_MS - 1, true],
    [ACCESS_TOKEN_LIFETIME_MS, false],
  ])('after %i ms, the validity of an access token is %s', async (durationMs, expected) => {
    backend.advanceTime(durationMs);

    expect(await isAuthenticated(backend, credentials)).toBe(expected);
  });

  test('a refresh token is not an access token', async () => {
    expect(await isAuthenticated(backend, { accessToken: credentials.refreshToken })).toBe(false);
  });

  test('an unknown refresh token is refused', async () => {
    await expect(refreshTokens({ refreshToken: 'unknown' })).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('an unused sign-in expires', async () => {
    backend.advanceTime(SIGN_IN_LIFETIME_MS);

    await expect(refreshTokens(credentials)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('a refresh extends the sign-in', async () => {
    backend.advanceTime(SIGN_IN_LIFETIME_MS - 1);
    const tokenPair = await refreshTokens(credentials);
    backend.advanceTime(SIGN_IN_LIFETIME_MS - 1);

    expect(await isAuthenticated(backend, await refreshTokens(tokenPair))).toBe(true);
  });

  test('a refresh can be repeated months after its responses were lost', async () => {
    await refreshTokens(credentials);
    await refreshTokens(credentials);
    backend.advanceTime(SIGN_IN_LIFETIME_MS / 2);

    expect(await isAuthenticated(backend, await refreshTokens(credentials))).toBe(true);
  });

  test('a delayed duplicate of a refresh leaves the received tokens valid', async () => {
    const receivedPair = await refreshTokens(credentials);
    await refreshTokens(credentials);

    expect(await isAuthenticated(backend, await refreshTokens(receivedPair))).toBe(true);
  });

  test('reusing a refresh token whose successor was exchanged revokes the sign-in', async () => {
    const latestPair = await refreshTokens(await refreshTokens(credentials));

    await expect(refreshTokens(credentials)).rejects.toMatchObject(UNAUTHORIZED);

    expect(await isAuthenticated(backend, latestPair)).toBe(false);
  });

  test('only one successor of a refresh token can be exchanged', async () => {
    const firstPair = await refreshTokens(credentials);
    const secondPair = await refreshTokens(credentials);
    await refreshTokens(secondPair);

    await expect(refreshTokens(firstPair)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('sign-out revokes the access token', async () => {
    await signOut(credentials);

    expect(await isAuthenticated(backend, credentials)).toBe(false);
  });

  test('sign-out revokes the successors of the refresh token', async () => {
    const successorPair = await refreshTokens(credentials);

    await signOut(credentials);

    await expect(refreshTokens(successorPair)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('sign-out leaves another phone signed in', async () => {
    const otherCredentials = await api.signIn({
      body: { email: credentials.user.email, password: TEST_PASSWORD },
    });

    await signOut(credentials);

    expect(await isAuthenticated(backend, otherCredentials)).toBe(true);
  });
});
