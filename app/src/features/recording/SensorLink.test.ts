import {
  advanceTime,
  MINUTE_MS,
  RecordingFixture,
  waitForResult,
} from '../../../test/RecordingFixture';
import { getPairedSensor, updatePairedSensor } from '../../database/sensors';

const CALIBRATION = { sweetSpotDistanceM: 0.6, mountAngleDeg: 40, stanceAngleDeg: -5 };

let fixture;
beforeEach(async () => {
  fixture = await RecordingFixture.createPaired();
});
afterEach(() => jest.useRealTimers());

const getSensor = () => waitForResult(getPairedSensor(fixture.database));

test.each([
  [29_900, 'reconnecting'],
  [30_000, 'disconnected'],
])('%i ms after the sensor is lost, the status is %s', async (elapsedMs, expectedStatus) => {
  fixture.sensor.setInRange(false);

  await advanceTime(elapsedMs);

  expect(fixture.getStatus()).toBe(expectedStatus);
});

test('reconnects to a sensor that returns within 30 s', async () => {
  fixture.sensor.setInRange(false);
  await advanceTime(27_000);

  fixture.sensor.setInRange(true);
  await advanceTime(MINUTE_MS);

  expect(fixture.getStatus()).toBe('connected');
});

test.each([
  ['Reconnect is pressed', () => fixture.link.reconnectSensor()],
  ['a session starts', () => fixture.startSession()],
  ['the app returns to the foreground', () => fixture.setAppState('active')],
])('after the retries, reconnects when %s', async (_, triggerReconnect) => {
  fixture.sensor.setInRange(false);
  await advanceTime(MINUTE_MS);
  fixture.sensor.setInRange(true);

  await triggerReconnect();
  await advanceTime(1000);

  expect(fixture.getStatus()).toBe('connected');
});

test('reconnects when Bluetooth is switched on again', async () => {
  fixture.bluetooth.setState('off');
  await advanceTime(5 * MINUTE_MS);

  fixture.bluetooth.setState('on');
  await advanceTime(1000);

  expect(fixture.getStatus()).toBe('connected');
});

test('runs one connection attempt at a time', async () => {
  const openConnection = jest.spyOn(fixture.bluetooth, 'openConnection');

  fixture.sensor.dropConnection();
  await advanceTime(20);
  await fixture.reconnectSensor();

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('retries after a disconnection during the setup', async () => {
  fixture.sensor.dropConnection();
  await advanceTime(120);

  fixture.sensor.dropConnection();
  await advanceTime(2000);

  expect(fixture.getStatus()).toBe('connected');
});

test.each([
  [9, 9],
  [255, 82],
])('after a battery notification of %i, the stored level is %i', async (level, expectedLevel) => {
  fixture.sensor.setBattery(level);
  await advanceTime(100);

  expect((await getSensor()).lastBattery).toBe(expectedLevel);
});

test('reads the battery again on reconnecting', async () => {
  fixture.sensor.setInRange(false);
  fixture.sensor.setBattery(100);

  await fixture.reconnectSensor();

  expect((await getSensor()).lastBattery).toBe(100);
});

test('releases a sensor that is forgotten during a connection attempt', async () => {
  fixture.sensor.dropConnection();
  await advanceTime(50);

  await waitForResult(fixture.link.forgetSensor());
  await advanceTime(2000);

  expect(fixture.sensor.isAdvertising()).toBe(true);
});

test('releases the old sensor when another is paired', async () => {
  await fixture.pairSensor(fixture.bluetooth.sensors[1]);

  expect(fixture.bluetooth.sensors.map((sensor) => sensor.isAdvertising())).toEqual([
    true,
    false,
    true,
  ]);
});

test('returns to the old sensor when pairing another fails', async () => {
  const otherSensor = fixture.bluetooth.sensors[1];
  otherSensor.setInRange(false);

  await expect(fixture.pairSensor(otherSensor)).rejects.toThrow('unreachable');
  await advanceTime(1000);

  expect([(await getSensor()).id, fixture.getStatus()]).toEqual(['CBS-4F2A', 'connected']);
});

test.each([
  ['while it is paired', () => undefined],
  ['after forgetting it', () => waitForResult(fixture.link.forgetSensor())],
  ['after using another', () => fixture.pairSensor(fixture.bluetooth.sensors[1])],
])('keeps the calibration of a sensor that is paired again %s', async (_, unpairSensor) => {
  await waitForResult(updatePairedSensor(fixture.database, { calibration: CALIBRATION }));
  await unpairSensor();

  await fixture.pairSensor(fixture.sensor);

  expect((await getSensor()).calibration).toEqual(CALIBRATION);
});

test('does not give a calibration to another sensor', async () => {
  await waitForResult(updatePairedSensor(fixture.database, { calibration: CALIBRATION }));

  await fixture.pairSensor(fixture.bluetooth.sensors[1]);

  expect((await getSensor()).calibration).toBeNull();
});
