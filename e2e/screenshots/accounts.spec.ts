import { test } from '../support/fixtures';
import { captureScreen, followSystemTheme } from '../support/screenshots';

test('account screens', async ({ phone }) => {
  const email = await phone.signUp();
  await followSystemTheme(phone);
  await phone.signOut();
  await captureScreen(phone, 'sign-in');
  await phone.signIn(email, 'wrong password');
  await captureScreen(phone, 'sign-in-refused');
  await phone.pressButton('Create an account');
  await captureScreen(phone, 'sign-up');
  await phone.pressButton('Create account');
  await captureScreen(phone, 'sign-up-invalid');
});
