import { createRandom } from '@cricket/core/dev/random';
import { decodeMessageHeader } from '@cricket/core/sensor/sensorMessage';
import { createMessageBytes } from '@cricket/core/test/factories';
import { TRANSMISSION_FAULTS } from '../../../../dev/sensor/transmissionFaults';
import { advanceTime, MINUTE_MS, RecordingFixture } from '../../../../test/RecordingFixture';

afterEach(() => jest.useRealTimers());

function collectMessages({ link }) {
  const messages = [];
  link.messages.subscribe(({ bytes, isFresh }) =>
    messages.push({ ...decodeMessageHeader(bytes), isFresh }),
  );
  return messages;
}

describe.each([20, 182, 509])('with notifications of %i bytes', (notificationByteCount) => {
  test.each(Object.keys(TRANSMISSION_FAULTS))('stores each shot once after %s', async (fault) => {
    const fixture = await RecordingFixture.createLive({ notificationByteCount });
    fixture.sensor.pendingFaults.push(TRANSMISSION_FAULTS[fault]);

    const impactTimes = await fixture.playShots(2);
    await advanceTime(2000);

    await fixture.expectShotsAt(impactTimes);
  });
});

test('fetches a damaged shot within a second', async () => {
  const fixture = await RecordingFixture.createLive();
  fixture.sensor.pendingFaults.push(TRANSMISSION_FAULTS.lostMiddleFragment);

  const impactTimes = await fixture.playShots(1);
  await advanceTime(900);

  await fixture.expectShotsAt(impactTimes);
});

test.each([
  ['a truncated message', createMessageBytes().slice(0, 1000)],
  ['an oversized message', Uint8Array.from([...createMessageBytes(), 1, 2, 3])],
  ['an empty notification', new Uint8Array()],
  ['a message with the next seq but a wrong timestamp', createMessageBytes({ timestampMs: 9e8 })],
])('stores only the shot that follows %s', async (_, bytes) => {
  const fixture = await RecordingFixture.createLive();
  await advanceTime(3000);

  fixture.sensor.sendBytes(bytes);
  const impactTimes = await fixture.playShots(1, 0);
  await fixture.stopSession();

  await fixture.expectShotsAt(impactTimes);
});

test('delivers stored shots in the order played', async () => {
  const fixture = await RecordingFixture.createLive();
  const messages = collectMessages(fixture);
  fixture.sensor.setInRange(false);

  await fixture.playShots(5);
  await fixture.reconnectSensor();

  expect(messages.map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5]);
});

test('marks only a swing played while connected as fresh', async () => {
  const fixture = await RecordingFixture.createPaired();
  const messages = collectMessages(fixture);
  fixture.sensor.setInRange(false);

  await fixture.playShots(1);
  await fixture.reconnectSensor();
  await fixture.playShots(1);
  await advanceTime(1000);

  expect(messages.map(({ isFresh }) => isFresh)).toEqual([false, true]);
});

test.each([
  ['seq', { newestSeq: 65533 }],
  ['timestamp', { uptimeMs: 2 ** 32 - 9000 }],
])('fetches stored shots across the wrap of %s', async (_, bootOptions) => {
  const fixture = await RecordingFixture.createLive({ bootOptions });
  fixture.sensor.setInRange(false);

  const impactTimes = await fixture.playShots(5);
  await fixture.reconnectSensor();

  await fixture.expectShotsAt(impactTimes);
});

test('stores shots that reuse a seq after a reboot', async () => {
  const fixture = await RecordingFixture.createLive({ bootOptions: { uptimeMs: 9000 } });
  const timesBeforeReboot = await fixture.playShots(2);
  await advanceTime(1000);

  fixture.sensor.rebootSensor({ uptimeMs: 0 });
  const timesAfterReboot = await fixture.playShots(2);
  await advanceTime(1000);

  await fixture.expectShotsAt([...timesBeforeReboot, ...timesAfterReboot]);
});

describe('after 300 swings without the phone, then a session that starts out of range', () => {
  async function playScenario() {
    const fixture = await RecordingFixture.createPaired({ bootOptions: { maxStoredCount: 200 } });
    fixture.sensor.setInRange(false);
    await fixture.playShots(300);
    await advanceTime(MINUTE_MS);
    await fixture.startSession();
    const impactTimes = await fixture.playShots(2);
    const writeValue = jest.spyOn(fixture.sensor, 'writeValue');
    await fixture.reconnectSensor();
    return { fixture, impactTimes, requestCount: writeValue.mock.calls.length };
  }

  test('stores only the shots of the session', async () => {
    const { fixture, impactTimes } = await playScenario();

    await fixture.expectShotsAt(impactTimes);
  });

  test('does not fetch the older swings one by one', async () => {
    expect((await playScenario()).requestCount).toBeLessThan(15);
  });

  test('does not count the overwritten swings as lost', async () => {
    const { fixture } = await playScenario();

    expect((await fixture.getRecording()).lostShotCount).toBe(0);
  });
});

test('counts the shots of a session that the sensor overwrote as lost', async () => {
  const fixture = await RecordingFixture.createLive({ bootOptions: { maxStoredCount: 3 } });
  fixture.sensor.setInRange(false);

  await fixture.playShots(5);
  await fixture.reconnectSensor();

  expect((await fixture.getRecording()).lostShotCount).toBe(2);
});

test('counts a shot that is damaged at every request as lost', async () => {
  const fixture = await RecordingFixture.createLive();
  fixture.sensor.pendingFaults = Array(100).fill(TRANSMISSION_FAULTS.lostLastFragment);

  await fixture.playShots(1);
  await advanceTime(MINUTE_MS);

  expect((await fixture.getRecording()).lostShotCount).toBe(1);
});

test('stores each of 1,000 shots exactly once through random faults', async () => {
  const random = createRandom(3);
  const fixture = await RecordingFixture.createLive({
    bootOptions: { newestSeq: 65_500, uptimeMs: 2 ** 32 - 5 * MINUTE_MS, clockDriftPpm: 50 },
  });
  const { sensor, bluetooth } = fixture;
  const restoreLink = () => {
    bluetooth.setState('on');
    sensor.setInRange(true);
    fixture.setAppState('active');
  };
  const disruptions = [
    ...Object.values(TRANSMISSION_FAULTS).map(
      (fault) => () => (sensor.pendingFaults = [fault, fault]),
    ),
    () => (sensor.notificationByteCount = random.pickItem([20, 182, 509])),
    () => sensor.dropConnection(),
    () => sensor.setInRange(false),
    () => bluetooth.setState('off'),
    () => {
      fixture.killApp();
      return fixture.launchApp();
    },
  ];

  const impactTimes = [];
  for (let shotNumber = 1; shotNumber <= 1000; shotNumber++) {
    impactTimes.push(...(await fixture.playShots(1, random.getUniform(3000, 11_000))));
    await advanceTime(random.getUniform(0, 150));
    const randomValue = random.getUniform(0, 1);
    if (randomValue < 0.4) await random.pickItem(disruptions)();
    if (randomValue > 0.75) restoreLink();
    if (shotNumber % 250 === 0) {
      restoreLink();
      await advanceTime(MINUTE_MS);
      sensor.rebootSensor({ uptimeMs: 0, clockDriftPpm: random.getUniform(-50, 50) });
    }
  }
  await fixture.stopSession();

  await fixture.expectShotsAt(impactTimes);
}, 120_000);
