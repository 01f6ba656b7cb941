import { AUTH_MESSAGES } from '@cricket/core/contracts/auth';
import { DEMO_PASSWORD } from '@cricket/core/dev/demo/demoUsers';
import { expect, test } from '../support/fixtures';
import { waitForResetCode } from '../support/mailbox';
import { captureScreen, followSystemTheme } from '../support/screenshots';

test('account screens', async ({ phone }) => {
  const email = await phone.signUp();
  await followSystemTheme(phone);
  await phone.signOut();
  await captureScreen(phone, 'sign-in');
  await phone.signIn(email, 'wrong password');
  await captureScreen(phone, 'sign-in-refused');
  await phone.setOnline(false);
  await phone.signIn(email);
  await captureScreen(phone, 'sign-in-offline');
  await phone.pressButton('Create an account');
  await captureScreen(phone, 'sign-up');
  await phone.pressButton('Create account');
  await captureScreen(phone, 'sign-up-invalid', { scrollTarget: phone.getByText('Name') });
  await phone.fillField('Name', 'Arjun Rao');
  await phone.fillField('E-mail', email);
  await phone.fillField('Password', DEMO_PASSWORD);
  await phone.pressButton('Create account');
  await captureScreen(phone, 'sign-up-offline');
  await phone.setOnline(true);
  await phone.pressButton('Create account');
  await expect(phone.getByText(AUTH_MESSAGES.emailTaken)).toBeVisible();
  await captureScreen(phone, 'sign-up-refused', { scrollTarget: phone.getByText('Name') });
  await phone.pressButton('Back');
  await captureScreen(phone, 'sign-up-discard');
});

test('profile screens', async ({ phone }) => {
  await phone.signUp();
  await followSystemTheme(phone);
  await phone.pairSensor();
  await phone.pressButton('Close');
  await phone.openTab('Profile');
  await captureScreen(phone, 'profile');
  await captureScreen(phone, 'profile-account', { scrollTarget: phone.getByText('Account') });
  await phone.pressButton('Edit name');
  await captureScreen(phone, 'profile-name');
  await phone.fillField('Name', ' ');
  await phone.pressButton('Save');
  await captureScreen(phone, 'profile-name-invalid');
});

test('password reset screens', async ({ phone, request }) => {
  const email = await phone.signUp();
  await followSystemTheme(phone);
  await request.post(`${process.env.E2E_SERVER_URL}/auth/reset-code`, { data: { email } });
  const code = await waitForResetCode(email);
  await request.post(`${process.env.E2E_SERVER_URL}/auth/reset-password`, {
    data: { email, code, password: 'new password' },
  });
  await phone.relaunchApp();
  await expect(phone.getByText('You’ve been signed out')).toBeVisible();
  await captureScreen(phone, 'sign-in-signed-out');

  await phone.pressButton('Forgot password?');
  await captureScreen(phone, 'reset-email');
  await phone.setOnline(false);
  await phone.pressButton('Send code');
  await captureScreen(phone, 'reset-email-offline');
  await phone.setOnline(true);
  await phone.pressButton('Send code');
  await phone.fillField('6-digit code', '042');
  await captureScreen(phone, 'reset-code');
  await phone.fillField('6-digit code', code);
  await phone.fillField('New password', 'new password');
  await phone.pressButton('Save and sign in');
  await captureScreen(phone, 'reset-code-refused');
  await phone.pressButton('Back');
  await captureScreen(phone, 'reset-discard');
});

test('account deletion screens', async ({ phone }) => {
  await phone.signUp();
  await followSystemTheme(phone);
  await phone.openTab('Profile');
  await phone.pressButton('Sign out');
  await captureScreen(phone, 'sign-out');
  await phone.pressButton('Cancel');
  await phone.pressButton('Delete account');
  await captureScreen(phone, 'delete-account');
  await phone.fillField('Password', 'wrong password');
  await phone.pressButton('Delete for good');
  await captureScreen(phone, 'delete-account-refused');
  await phone.fillField('Password', DEMO_PASSWORD);
  await phone.pressButton('Delete for good');
  await expect(phone.getByText('Account deleted')).toBeVisible();
  await captureScreen(phone, 'sign-in-account-deleted');
});
