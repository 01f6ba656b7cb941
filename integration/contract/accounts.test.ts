import { AUTH_MESSAGES, authEndpoints } from '@cricket/core/contracts/auth';
import { TEST_PASSWORD } from '../../server/test/testServer';
import { describeBackends } from '../test/describeBackends';
import { isAuthenticated } from '../test/isAuthenticated';

const WRONG_CREDENTIALS = { code: 'forbidden', message: AUTH_MESSAGES.wrongCredentials };

describeBackends((backend) => {
  const api = backend.createApi(authEndpoints);
  const signIn = (email, password = TEST_PASSWORD) => api.signIn({ body: { email, password } });
  const deleteAccount = (caller, password = TEST_PASSWORD) =>
    backend.createApi(authEndpoints, caller).deleteAccount({ body: { password } });
  let player;

  beforeEach(async () => {
    player = await backend.signUpUser();
  });

  describe('sign-up', () => {
    test('refuses an address that differs from a registered one only in case', async () => {
      await expect(
        backend.signUpUser({ email: player.user.email.toUpperCase() }),
      ).rejects.toMatchObject({ code: 'conflict' });
    });

    test('names the minimum length of a password', async () => {
      await expect(backend.signUpUser({ password: 'short' })).rejects.toMatchObject({
        code: 'invalidRequest',
        message: expect.stringContaining('at least 8 characters'),
      });
    });
  });

  describe('sign-in', () => {
    test('normalises the typed address', async () => {
      expect((await signIn(` ${player.user.email.toUpperCase()} `)).user).toEqual(player.user);
    });

    test('refuses a wrong password', async () => {
      await expect(signIn(player.user.email, 'wrong password')).rejects.toMatchObject(
        WRONG_CREDENTIALS,
      );
    });

    test('answers an unregistered address as it does a wrong password', async () => {
      await expect(signIn('unregistered@example.com')).rejects.toMatchObject(WRONG_CREDENTIALS);
    });
  });

  describe('account deletion', () => {
    test('refuses a signed-out caller', async () => {
      await expect(deleteAccount(null)).rejects.toMatchObject({ code: 'unauthorized' });
    });

    test('keeps the account when the password is wrong', async () => {
      await expect(deleteAccount(player, 'wrong password')).rejects.toMatchObject({
        code: 'forbidden',
      });

      expect(await isAuthenticated(backend, player)).toBe(true);
    });

    test('revokes the access token', async () => {
      await deleteAccount(player);

      expect(await isAuthenticated(backend, player)).toBe(false);
    });

    test('is reported to another phone at every refresh', async () => {
      const body = { refreshToken: (await signIn(player.user.email)).refreshToken };

      await deleteAccount(player);

      await expect(api.refreshTokens({ body })).rejects.toMatchObject({ code: 'expired' });
      await expect(api.refreshTokens({ body })).rejects.toMatchObject({ code: 'expired' });
    });

    test('frees the address for a new account', async () => {
      await deleteAccount(player);

      const { user } = await backend.signUpUser({ email: player.user.email });

      expect(user.id).not.toBe(player.user.id);
    });

    test('keeps the account of a linked coach', async () => {
      const coach = await backend.linkCoach(player);

      await deleteAccount(player);

      expect(await isAuthenticated(backend, coach)).toBe(true);
    });
  });
});
