import { test } from '../support/fixtures';
import { captureScreen, followSystemTheme } from '../support/screenshots';

test('pairing screens', async ({ phone }) => {
  await phone.signUp();
  await followSystemTheme(phone);
  await phone.pressButton('Pair your bat');
  await captureScreen(phone, 'pair');
  await phone.operateServices(({ bluetooth }) => bluetooth.setState('off'));
  await captureScreen(phone, 'pair-bluetooth-off');
});
