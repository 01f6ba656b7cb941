import { test } from '../support/fixtures';
import {
  captureScreen,
  captureWhenShown,
  followSystemTheme,
  waitForText,
} from '../support/screenshots';

const IDLE_TIMEOUT_MS = 10 * 60_000;

function setScanFailure(phone, failure) {
  return phone.operateServices(({ bluetooth }, value) => (bluetooth.scanFailure = value), failure);
}

test.beforeEach(async ({ phone }) => {
  await phone.signUp();
  await followSystemTheme(phone);
});

test('pairing screens', async ({ phone }) => {
  await phone.operateServices(({ bluetooth }) => bluetooth.setSensorsInRange(false));
  await phone.pressButton('Pair your bat');
  await captureWhenShown(phone, 'Scanning', 'pair-scanning');
  await captureWhenShown(phone, 'No sensors found', 'pair-nothing-found');
  await phone.operateServices(({ bluetooth }) => bluetooth.setSensorsInRange(true));
  await captureWhenShown(phone, 'Bat Sensor 4F2A', 'pair');
  await phone.operateServices(({ bluetooth }) => bluetooth.activeSensor.setInRange(false));
  await phone.pressButton('Pair Bat Sensor 4F2A');
  await captureWhenShown(phone, 'Couldn’t pair. Move closer.', 'pair-failed');
  await phone.pressButton('Can’t see your sensor?');
  await captureWhenShown(phone, 'Wake it', 'pair-help');
});

test('unusual sensors', async ({ phone }) => {
  await phone.operateServices(({ bluetooth }) => {
    const [, sensor] = bluetooth.sensors;
    const name = 'शिवाजी पार्क Academy Under-15 Bat Sensor 91C7';
    const advertisement = { ...sensor.getAdvertisement(), name, batteryPercent: null };
    sensor.getAdvertisement = () => advertisement;
    bluetooth.openConnection = () => new Promise(() => undefined);
  });
  await phone.pressButton('Pair your bat');
  await phone.getByText('Bat Sensor 4F2A').waitFor();
  await phone.operateServices(({ bluetooth }) => bluetooth.activeSensor.setInRange(false));
  await captureWhenShown(phone, 'Lost', 'pair-signal-lost');
  await phone.pressButton(/91C7$/);
  await captureScreen(phone, 'pair-connecting');
});

test('scan problems', async ({ phone }) => {
  await phone.pressButton('Pair your bat');
  await phone.operateServices(({ bluetooth }) => bluetooth.setState('off'));
  await captureScreen(phone, 'pair-bluetooth-off');
  await phone.operateServices(({ bluetooth }) => bluetooth.setState('unauthorized'));
  await captureScreen(phone, 'pair-not-allowed');
  await phone.operateServices(({ bluetooth }) => bluetooth.setState('unsupported'));
  await captureScreen(phone, 'pair-unsupported');
  await setScanFailure(phone, 'locationOff');
  await phone.operateServices(({ bluetooth }) => bluetooth.setState('on'));
  await captureWhenShown(phone, 'Location is off', 'pair-location-off');
  await setScanFailure(phone, 'locationUnauthorized');
  await phone.pressButton('Try again');
  await captureWhenShown(phone, 'Location isn’t allowed', 'pair-location-not-allowed');
  await setScanFailure(phone, 'scanFailed');
  await phone.pressButton('Try again');
  await captureWhenShown(phone, 'Couldn’t search', 'pair-scan-failed');
});

test('link problems', async ({ phone }) => {
  await phone.pairSensor();
  await phone.startSession();
  await phone.playStrokes('coverDrive');
  await phone.operateServices(({ bluetooth }) =>
    bluetooth.activeSensor.rebootSensor({ maxStoredCount: 1 }),
  );
  await captureWhenShown(phone, 'The sensor restarted', 'link-rebooted');
  await phone.operateServices(({ bluetooth }) => bluetooth.setState('off'));
  await captureScreen(phone, 'link-bluetooth-off');
  await phone.playStrokes('pull', 'cut', 'loftedDrive');
  await phone.operateServices(({ bluetooth }) => bluetooth.activeSensor.setBattery(9));
  await phone.pressButton('Settings');
  await captureWhenShown(phone, '2 shots couldn’t be recovered', 'link-shots-lost');
  await phone.operateServices(({ bluetooth }) => bluetooth.setSensorsInRange(false));
  await captureScreen(phone, 'link-reconnecting');
  await captureWhenShown(phone, 'Sensor disconnected', 'link-disconnected');
  await phone.stopSession();
  await captureScreen(phone, 'link-summary');
});

test('a session that times out without the sensor', async ({ phone }) => {
  await phone.pairSensor();
  await phone.startSession();
  await phone.playStrokes('coverDrive', 'pull');
  await phone.waitForShot(2);
  await phone.operateServices(({ bluetooth }) => bluetooth.setSensorsInRange(false));
  await waitForText(phone, 'Sensor disconnected');
  await phone.page.clock.setSystemTime(Date.now() + IDLE_TIMEOUT_MS);
  await captureWhenShown(phone, 'Ended without the sensor', 'link-timed-out');
});

test('changing the sensor', async ({ phone }) => {
  await phone.pairSensor();
  await phone.pressButton('Close');
  await phone.openTab('Profile');
  await captureScreen(phone, 'sensor-settings', { scrollTarget: phone.getByText('Bat sensor') });
  await phone.pressButton('Change sensor');
  await captureWhenShown(phone, 'Bat Sensor 91C7', 'sensor-change');
  await phone.pressButton('Back');
  await phone.pressButton('Forget');
  await captureWhenShown(phone, 'Forget this sensor?', 'sensor-forget');
});
