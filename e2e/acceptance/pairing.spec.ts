import { expect, test } from '../support/fixtures';

test('check 2: Pair sensor offers the settings while Bluetooth is off', async ({ phone }) => {
  await phone.signUp();
  await phone.operateServices(({ bluetooth }) => bluetooth.setState('off'));

  await phone.pressButton('Pair your bat');

  await expect(phone.getByText('Bluetooth is off')).toBeVisible();
  await expect(phone.getByRole('button', 'Open settings')).toBeVisible();
});

function setSensorsInRange(phone, isInRange) {
  return phone.operateServices(
    ({ bluetooth }, value) => bluetooth.setSensorsInRange(value),
    isInRange,
  );
}

test('shots played out of range appear when the sensor reconnects', async ({
  battingPhone: phone,
}) => {
  await phone.playStrokes('coverDrive');
  await setSensorsInRange(phone, false);
  await expect(phone.getByText('Sensor disconnected – reconnecting')).toBeVisible();
  await phone.playStrokes('pull', 'cut');

  await setSensorsInRange(phone, true);

  await phone.waitForShot(3);
});

test('a session carries on after Bluetooth is switched back on', async ({
  battingPhone: phone,
}) => {
  await phone.operateServices(({ bluetooth }) => bluetooth.setState('off'));
  await expect(phone.getByText('Bluetooth is off')).toBeVisible();
  await phone.playStrokes('pull');

  await phone.pressButton('Settings');

  await phone.waitForShot(1);
});

test('the player is told of shots that the sensor overwrote', async ({ battingPhone: phone }) => {
  await phone.operateServices(({ bluetooth }) =>
    bluetooth.activeSensor.rebootSensor({ maxStoredCount: 1 }),
  );
  await expect(phone.getByText('The sensor restarted')).toBeVisible();
  await setSensorsInRange(phone, false);
  await phone.playStrokes('pull', 'cut', 'sweep');

  await setSensorsInRange(phone, true);

  await expect(phone.getByText('2 shots couldn’t be recovered')).toBeVisible();
});
