import { setImmediate } from 'node:timers/promises';
import { AUTH_MESSAGES, authEndpoints } from '@cricket/core/contracts/auth';
import { TEST_PASSWORD } from '../../server/test/testServer';
import { describeBackends } from '../test/describeBackends';
import { isAuthenticated } from '../test/isAuthenticated';

const NEW_PASSWORD = 'new password';
const UNREGISTERED_EMAIL = 'unregistered@example.com';
const WRONG_CODE = { code: 'forbidden', message: AUTH_MESSAGES.wrongResetCode };

describeBackends((backend) => {
  const api = backend.createApi(authEndpoints);
  let player;

  beforeEach(async () => {
    player = await backend.signUpUser();
  });

  /** Returns the e-mailed code, or undefined when no mail went to `email`. */
  async function requestCode(email = player.user.email) {
    await api.requestResetCode({ body: { email } });
    await setImmediate();
    return backend.sentMails.findLast(({ to }) => to === email)?.text.match(/\d{6}/)[0];
  }

  function resetPassword(code, email = player.user.email) {
    return api.resetPassword({ body: { email, code, password: NEW_PASSWORD } });
  }

  async function submitWrongCodes(correctCode, attemptCount) {
    const wrongCode = correctCode === '000000' ? '000001' : '000000';
    await Promise.all(
      Array.from({ length: attemptCount }, () =>
        expect(resetPassword(wrongCode)).rejects.toMatchObject(WRONG_CODE),
      ),
    );
  }

  const signIn = (password) => api.signIn({ body: { email: player.user.email, password } });

  test('a reset signs the user in', async () => {
    expect(await isAuthenticated(backend, await resetPassword(await requestCode()))).toBe(true);
  });

  test('a reset sets the new password', async () => {
    await resetPassword(await requestCode());

    expect((await signIn(NEW_PASSWORD)).user).toEqual(player.user);
  });

  test('a reset invalidates the old password', async () => {
    await resetPassword(await requestCode());

    await expect(signIn(TEST_PASSWORD)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a reset signs out other phones', async () => {
    await resetPassword(await requestCode());

    await expect(
      api.refreshTokens({ body: { refreshToken: player.refreshToken } }),
    ).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('a code works once, even for concurrent requests', async () => {
    const code = await requestCode();

    const results = await Promise.allSettled([resetPassword(code), resetPassword(code)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a code expires after 15 minutes', async () => {
    const code = await requestCode();
    backend.advanceTime(15 * 60_000);

    await expect(resetPassword(code)).rejects.toMatchObject(WRONG_CODE);
  });

  test('a code works at the fifth attempt', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 4);

    expect((await resetPassword(code)).user).toEqual(player.user);
  });

  test('a code is refused at the sixth attempt', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 5);

    await expect(resetPassword(code)).rejects.toMatchObject(WRONG_CODE);
  });

  test('a new code has attempts of its own', async () => {
    await submitWrongCodes(await requestCode(), 5);

    expect((await resetPassword(await requestCode())).user).toEqual(player.user);
  });

  test('a code does not work for another account', async () => {
    const stranger = await backend.signUpUser();

    await expect(resetPassword(await requestCode(), stranger.user.email)).rejects.toMatchObject(
      WRONG_CODE,
    );
  });

  test('a request for an unregistered address succeeds without sending mail', async () => {
    expect(await requestCode(UNREGISTERED_EMAIL)).toBeUndefined();
  });

  test('a reset answers an unregistered address as it does a wrong code', async () => {
    await requestCode(UNREGISTERED_EMAIL);

    await expect(resetPassword('123456', UNREGISTERED_EMAIL)).rejects.toMatchObject(WRONG_CODE);
  });
});
