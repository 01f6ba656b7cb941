import { TRANSMISSION_FAULTS } from '../../../../dev/sensor/transmissionFaults';
import { advanceTime, MINUTE_MS, RecordingFixture } from '../../../../test/RecordingFixture';

const SENSOR_PROPERTIES = { hasControl: false, connectionIntervalMs: 10 };

afterEach(() => jest.useRealTimers());

test('stores the backlog of a disconnection at its true times', async () => {
  const fixture = await RecordingFixture.createLive(SENSOR_PROPERTIES);
  const liveTimes = await fixture.playShots(1);
  await advanceTime(1000);
  fixture.sensor.setInRange(false);

  const backlogTimes = await fixture.playShots(3);
  await fixture.reconnectSensor();

  await fixture.expectShotsAt([...liveTimes, ...backlogTimes]);
});

test('keeps a backlog from before the session out of it', async () => {
  const fixture = await RecordingFixture.createPaired(SENSOR_PROPERTIES);
  fixture.sensor.setInRange(false);
  await fixture.playShots(2);
  await advanceTime(MINUTE_MS);
  await fixture.startSession();

  await fixture.reconnectSensor();
  const impactTimes = await fixture.playShots(1);
  await advanceTime(1000);

  await fixture.expectShotsAt(impactTimes);
});

test.each([
  ['followed by another', 2],
  ['that is the last before Stop', 1],
])('counts a damaged shot %s as lost', async (_, shotCount) => {
  const fixture = await RecordingFixture.createLive(SENSOR_PROPERTIES);
  fixture.sensor.pendingFaults.push(TRANSMISSION_FAULTS.lostMiddleFragment);

  await fixture.playShots(shotCount);
  await advanceTime(100);
  await fixture.stopSession();

  expect((await fixture.getRecording()).lostShotCount).toBe(1);
});

test('closes the recording after Stop', async () => {
  const fixture = await RecordingFixture.createLive(SENSOR_PROPERTIES);

  await fixture.stopSession();
  await advanceTime(10_000);

  expect((await fixture.getRecording()).isOpen).toBe(false);
});
