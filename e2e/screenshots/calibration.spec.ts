import { playShadowDrives } from '../support/calibration';
import { test } from '../support/fixtures';
import { captureScreen, followSystemTheme } from '../support/screenshots';

test('calibration screens', async ({ phone }) => {
  await phone.signUp();
  await followSystemTheme(phone);
  await phone.pressButton('Pair your bat');
  await phone.pressButton('Pair Bat Sensor 4F2A');
  await phone.selectOption('Short handle');
  await captureScreen(phone, 'calibration-size');
  await phone.pressButton('Next');
  await captureScreen(phone, 'calibration-drives');
  await playShadowDrives(phone, [0, 0, 50], 34);
  await captureScreen(phone, 'calibration-disagreement');
  await playShadowDrives(phone, [0, 0], 34);
  await phone.operateServices(({ bluetooth }) => bluetooth.setSensorsInRange(false));
  await captureScreen(phone, 'calibration-disconnected');
  await phone.operateServices(({ bluetooth }) => bluetooth.setSensorsInRange(true));
  await phone.getByText('Sensor disconnected – reconnecting').waitFor({ state: 'hidden' });
  await playShadowDrives(phone, [0], 34);
  await captureScreen(phone, 'calibration-result');
});
