import { DEMO_PASSWORD, DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { expect, test } from '../support/fixtures';
import { waitForResetCode } from '../support/mailbox';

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

test('a password reset sends another phone to sign-in with the address filled in', async ({
  phone,
  openPhone,
}) => {
  const email = await phone.signUp();
  const newPhone = await openPhone();
  await newPhone.fillField('E-mail', email);
  await newPhone.pressButton('Forgot password?');
  await newPhone.pressButton('Send code');
  await newPhone.fillField('6-digit code', await waitForResetCode(email));
  await newPhone.fillField('New password', 'new password');
  await newPhone.pressButton('Save and sign in');
  await expect(newPhone.getByRole('tab', 'Sessions')).toBeVisible();

  await phone.relaunchApp();

  await expect(phone.getByText('You’ve been signed out')).toBeVisible();
  await expect(phone.getByLabel('E-mail')).toHaveValue(email);
});

test('a session recorded offline syncs after signing out and in again', async ({
  phone,
  openPhone,
}) => {
  const email = await phone.signUp();
  await phone.setOnline(false);
  await phone.pairSensor();
  await phone.startSession('Offline nets');
  await phone.playStrokes('coverDrive');
  await phone.waitForShot(1);
  await phone.stopSession();
  await phone.pressButton('Back');
  await phone.signOut();

  await phone.setOnline(true);
  const push = phone.page.waitForResponse('**/sync/push');
  await phone.signIn(email);
  await push;

  const newPhone = await openPhone();
  await newPhone.signIn(email);
  await expect(newPhone.getByRole('button', /^Offline nets.*1 shot/)).toBeVisible();
});

test('deleting the account erases it from both of its phones', async ({ phone, openPhone }) => {
  const otherPhone = await openPhone();
  await phone.signIn(await otherPhone.signUp());

  await phone.openTab('Profile');
  await phone.pressButton('Delete account');
  await phone.fillField('Password', DEMO_PASSWORD);
  await phone.pressButton('Delete for good');

  const confirmation = 'Its data is gone from this phone and our server.';
  await expect(phone.getByText(confirmation)).toBeVisible();
  await otherPhone.relaunchApp();
  await expect(otherPhone.getByText(confirmation)).toBeVisible();
});
