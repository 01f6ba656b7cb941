import { simulateSwing } from '@cricket/core/dev/simulator/simulateSwing';
import { createSessionWithShots } from '@cricket/core/test/factories';
import { TRANSMISSION_FAULTS } from '../../../dev/sensor/transmissionFaults';
import {
  advanceTime,
  COVER_DRIVE,
  MINUTE_MS,
  RecordingFixture,
  waitForResult,
} from '../../../test/RecordingFixture';
import { getSensorCursor, saveSensorCursor } from '../../database/sensors';
import { sessionsTable } from '../../database/sessionTables';
import { insertSession } from '../../database/sessionWrites';
import { deleteShot } from '../../database/shotWrites';
import { commitChanges } from '../../database/Table';

let fixture;
beforeEach(async () => {
  fixture = await RecordingFixture.createLive();
});
afterEach(() => jest.useRealTimers());

const getRecorderState = () => fixture.recorder.store.getState();

describe('Stop', () => {
  test('fetches a shot of which nothing arrived', async () => {
    fixture.sensor.pendingFaults.push(TRANSMISSION_FAULTS.lostMessage);
    const impactTimes = await fixture.playShots(1);

    await fixture.stopSession();

    await fixture.expectShotsAt(impactTimes);
  });

  test.each([
    ['is out of range', 100, (sensor) => sensor.setInRange(false)],
    [
      'does not answer',
      3100,
      (sensor) => (sensor.pendingFaults = Array(9).fill(TRANSMISSION_FAULTS.lostMessage)),
    ],
  ])('when the sensor %s, takes under %i ms', async (_, maxDurationMs, breakSensor) => {
    breakSensor(fixture.sensor);
    await fixture.playShots(1);
    const stoppedAt = Date.now();

    await fixture.stopSession();

    expect(Date.now() - stoppedAt).toBeLessThan(maxDurationMs);
  });

  test('keeps a shot whose follow-through was still being recorded', async () => {
    await advanceTime(5000);
    await fixture.stopSession();

    const impactTimes = await fixture.playShots(1, 200);
    await advanceTime(1000);

    await fixture.expectShotsAt(impactTimes);
  });
});

test('late shots join the sessions whose times contain them', async () => {
  const firstSessionId = fixture.sessionId;
  fixture.sensor.setInRange(false);
  const firstTimes = await fixture.playShots(2);
  await fixture.stopSession();
  await fixture.playShots(2);
  await fixture.startSession();
  const secondTimes = await fixture.playShots(1);

  await fixture.reconnectSensor();

  await fixture.expectShotsAt(firstTimes, firstSessionId);
  await fixture.expectShotsAt(secondTimes);
});

test('a message fetched again does not restore its deleted shot', async () => {
  const { database } = fixture;
  const oldCursor = await waitForResult(getSensorCursor(database, 'CBS-4F2A'));
  const [, keptTime] = await fixture.playShots(2);
  await advanceTime(1000);
  await waitForResult(deleteShot(database, (await fixture.getShots())[0]));

  fixture.killApp();
  await waitForResult(saveSensorCursor(database, 'CBS-4F2A', oldCursor));
  await fixture.launchApp();
  await advanceTime(5000);

  await fixture.expectShotsAt([keptTime]);
});

describe('the 10-minute rule', () => {
  test('keeps an idle session live while the sensor is connected', async () => {
    await advanceTime(15 * MINUTE_MS);

    expect((await fixture.getSession()).state).toBe('live');
  });

  test('keeps an idle session live during the retries', async () => {
    await advanceTime(15 * MINUTE_MS);

    fixture.sensor.setInRange(false);
    await advanceTime(25_000);

    expect((await fixture.getSession()).state).toBe('live');
  });

  test.each([
    [9.9, 'live'],
    [10.1, 'ended'],
  ])(
    'with the sensor lost, %d minutes after the last shot the session is %s',
    async (minuteCount, expectedState) => {
      await fixture.playShots(1, 5 * MINUTE_MS);
      await advanceTime(1000);

      fixture.sensor.setInRange(false);
      await advanceTime(minuteCount * MINUTE_MS);

      expect((await fixture.getSession()).state).toBe(expectedState);
    },
  );

  test('adds the shots of a player who batted on out of range, up to a 10-minute pause', async () => {
    fixture.sensor.setInRange(false);
    const impactTimes = await fixture.playShots(4, 6 * MINUTE_MS);
    await fixture.playShots(1, 11 * MINUTE_MS);

    await fixture.reconnectSensor();

    await fixture.expectShotsAt(impactTimes);
  });

  test('ends the session at its last shot', async () => {
    fixture.sensor.setInRange(false);
    await fixture.playShots(2, 6 * MINUTE_MS);

    await fixture.reconnectSensor();

    expect((await fixture.getSession()).endedAt).toBe((await fixture.getShots())[1].timestamp);
  });
});

describe('after the app is killed, the next launch', () => {
  test('resumes the session', async () => {
    fixture.killApp();
    await advanceTime(9 * MINUTE_MS);

    await fixture.launchApp();

    expect(getRecorderState().liveSessionId).toBe(fixture.sessionId);
  });

  test('ends a session that has had no shot for 10 minutes', async () => {
    fixture.killApp();
    await advanceTime(10 * MINUTE_MS);

    await fixture.launchApp();

    expect((await fixture.getSession()).state).toBe('ended');
  });

  test.each([1, 5])('stores 3 shots played meanwhile, %i minutes apart', async (minuteCount) => {
    fixture.killApp();
    const impactTimes = await fixture.playShots(3, minuteCount * MINUTE_MS);

    await fixture.launchApp();
    await advanceTime(5000);

    await fixture.expectShotsAt(impactTimes);
  });

  test('leaves a session that another phone records alone', async () => {
    await fixture.stopSession();
    const { session } = createSessionWithShots({
      shotCount: 1,
      startedAt: Date.now() - 60 * MINUTE_MS,
    });
    await waitForResult(
      insertSession(fixture.database, { ...session, state: 'live', endedAt: null }),
    );
    fixture.sessionId = session.id;
    fixture.killApp();

    await fixture.launchApp();

    expect([getRecorderState().liveSessionId, (await fixture.getSession()).state]).toEqual([
      null,
      'live',
    ]);
  });
});

describe('when database writes fail', () => {
  async function playShotsWithFullDisk() {
    const batch = jest
      .spyOn(fixture.database.adapter, 'batch')
      .mockRejectedValue(new Error('disk full'));
    const impactTimes = await fixture.playShots(2);
    await advanceTime(1000);
    batch.mockRestore();
    return impactTimes;
  }

  test('stores the shots once writes succeed', async () => {
    const impactTimes = await playShotsWithFullDisk();

    await advanceTime(3000);

    await fixture.expectShotsAt(impactTimes);
  });

  test('counts each shot once in the summary', async () => {
    await playShotsWithFullDisk();

    await advanceTime(3000);

    expect((await fixture.getSession()).summary.shotCount).toBe(2);
  });

  test('fetches the unsaved shots again after the app is killed', async () => {
    const impactTimes = await playShotsWithFullDisk();

    fixture.killApp();
    await fixture.launchApp();
    await advanceTime(3000);

    await fixture.expectShotsAt(impactTimes);
  });
});

describe('the reported problem', () => {
  const weightlessSwing = {
    ...COVER_DRIVE,
    samples: COVER_DRIVE.samples.map((sample) => ({
      ...sample,
      accelerometer: { x: 0, y: 0, z: 0 },
    })),
  };

  async function playSwing(swing) {
    await advanceTime(4000);
    fixture.sensor.finishSwing(swing);
    await advanceTime(1000);
  }

  test('is none for a practice movement', async () => {
    await playSwing(simulateSwing({ stroke: 'practice', seed: 1 }));

    expect(getRecorderState().problem).toBeNull();
  });

  test('is unreadableSwing for impossible samples', async () => {
    await playSwing(weightlessSwing);

    expect(getRecorderState().problem).toBe('unreadableSwing');
  });

  test('is cleared by the next shot', async () => {
    await playSwing(weightlessSwing);

    await playSwing(COVER_DRIVE);

    expect(getRecorderState().problem).toBeNull();
  });

  test('is sensorRebooted after a reboot', async () => {
    fixture.sensor.rebootSensor();
    await advanceTime(1000);

    expect(getRecorderState().problem).toBe('sensorRebooted');
  });

  test('is sessionFull for shot 5,001', async () => {
    const { database } = fixture;
    const session = await fixture.getSession();
    const fullSession = { ...session, summary: { ...session.summary, shotCount: 5000 } };
    await waitForResult(
      database.write(() =>
        commitChanges(database, sessionsTable.prepareUpsert(database, [fullSession])),
      ),
    );

    await playSwing(COVER_DRIVE);

    expect(getRecorderState().problem).toBe('sessionFull');
  });
});
