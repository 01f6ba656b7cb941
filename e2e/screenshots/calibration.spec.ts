import { playShadowDrives } from '../support/calibration';
import { test } from '../support/fixtures';
import { captureScreen, followSystemTheme } from '../support/screenshots';

async function openCalibration(phone) {
  await followSystemTheme(phone);
  await phone.pressButton('Pair your bat');
  await phone.pressButton('Pair Bat Sensor 4F2A');
}

test('calibration screens', async ({ phone }) => {
  await phone.signUp();
  await openCalibration(phone);
  await phone.selectOption('Short handle');
  await captureScreen(phone, 'calibration-size');
  await phone.pressButton('Next');
  await captureScreen(phone, 'calibration-drives');
  await playShadowDrives(phone, [0, 0, 50], 34);
  await captureScreen(phone, 'calibration-disagreement');
  await playShadowDrives(phone, [0, 0], 34);
  await phone.operateServices(({ bluetooth }) => bluetooth.setSensorsInRange(false));
  await captureScreen(phone, 'calibration-disconnected');
  await phone.operateServices(({ bluetooth }) => bluetooth.setState('off'));
  await captureScreen(phone, 'calibration-bluetooth-off');
  await phone.operateServices(({ bluetooth }) => bluetooth.setSensorsInRange(true));
  await phone.pressButton('Settings');
  await phone.page.getByRole('alert').waitFor({ state: 'hidden' });
  await playShadowDrives(phone, [0], 34);
  await captureScreen(phone, 'calibration-result');
});

test('a left-hander who skips the drives', async ({ phone }) => {
  await phone.signUp({ hand: 'Left-handed' });
  await phone.openTab('Profile');
  await phone.selectOption('mph');
  await openCalibration(phone);
  await phone.selectOption('Size 5');
  await phone.pressButton('Next');
  await phone.getByLabel('0 of 3 drives played').waitFor();
  await phone.operateServices(({ bluetooth }) => (bluetooth.activeSensor.battingHand = 'left'));
  await playShadowDrives(phone, [0]);
  await phone.playStrokes('pull');
  await captureScreen(phone, 'calibration-cross-bat');
  await phone.pressButton('Skip');
  await phone.pressButton('Close');
  await phone.openTab('Profile');
  await captureScreen(phone, 'calibration-skipped', {
    scrollTarget: phone.getByText('Bat sensor'),
  });
});
