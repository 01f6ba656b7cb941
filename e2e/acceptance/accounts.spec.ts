import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { expect, test } from '../support/fixtures';

test('check 1: a new player sees the empty Sessions tab', async ({ phone }) => {
  await phone.signUp();

  await expect(phone.getByText('No sessions yet – pair your bat to start')).toBeVisible();
});

test('a wrong password shows an error', async ({ phone }) => {
  await phone.signIn(DEMO_PLAYER.email, 'wrong password');

  await expect(phone.getByText('That e-mail and password don’t match.')).toBeVisible();
});

test('the next account on a phone sees no session of the previous one', async ({
  battingPhone: phone,
}) => {
  await phone.stopSession();
  await phone.pressButton('Back');
  await phone.signOut();

  await phone.signUp({ name: 'Zara Khan' });

  await expect(phone.getByText('No sessions yet – pair your bat to start')).toBeVisible();
});
