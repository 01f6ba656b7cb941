import { playShadowDrives } from '../support/calibration';
import { expect, test } from '../support/fixtures';

test('a straight drive reads straight after calibrating a turned sensor', async ({ phone }) => {
  await phone.signUp();
  await phone.pressButton('Pair your bat');
  await phone.pressButton('Pair Bat Sensor 4F2A');
  await phone.pressButton('Next');
  await expect(phone.getByLabel('0 of 3 drives played')).toBeVisible();
  await playShadowDrives(phone, [0, 0, 0], 130);
  await phone.pressButton('Done');
  await phone.startSession();

  await playShadowDrives(phone, [0], 130);

  await expect(phone.getByLabel('Face angle: 0°')).toBeVisible();
});
