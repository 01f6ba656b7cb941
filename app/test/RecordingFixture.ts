import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { simulateSwing } from '@cricket/core/dev/simulator/simulateSwing';
import { DEFAULT_SESSION_OPTIONS } from '@cricket/core/sessions/sessionOptions';
import { FakeBluetooth } from '../dev/sensor/FakeBluetooth';
import { recordingsTable } from '../src/database/recordings';
import { getShots } from '../src/database/sessionReads';
import { sessionsTable } from '../src/database/sessionTables';
import { SensorLink } from '../src/features/recording/SensorLink';
import { SessionRecorder } from '../src/features/recording/SessionRecorder';
import { startRecording } from '../src/features/recording/startRecording';
import { createTestDatabase } from './memoryStorage';
import { mockAppState } from './mockAppState';

export const COVER_DRIVE = simulateSwing({ stroke: 'coverDrive', seed: 1 });
export const MINUTE_MS = 60_000;

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Advances the fake timers until `promise` settles. */
export async function waitForResult(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  while (!isSettled) await advanceTime(10);
  return promise;
}

/** The link and the recorder on a simulated sensor, a real database and fake timers. */
export class RecordingFixture {
  /** Pairs a sensor that has `sensorProperties`. */
  static async createPaired({ bootOptions, ...sensorProperties } = {}) {
    jest.useFakeTimers({ now: Date.UTC(2027, 0, 5, 12) });
    const fixture = new RecordingFixture();
    Object.assign(fixture.sensor, { connectionIntervalMs: 15 }, sensorProperties);
    fixture.sensor.rebootSensor(bootOptions);
    await fixture.launchApp();
    await fixture.pairSensor(fixture.sensor);
    return fixture;
  }

  static async createLive(sensorProperties) {
    const fixture = await RecordingFixture.createPaired(sensorProperties);
    await fixture.startSession();
    return fixture;
  }

  constructor() {
    this.database = createTestDatabase();
    this.bluetooth = new FakeBluetooth();
    this.sensor = this.bluetooth.activeSensor;
    this.setAppState = mockAppState();
  }

  async launchApp() {
    this.link = new SensorLink(this.bluetooth, this.database);
    this.recorder = new SessionRecorder(this.database, this.link);
    await waitForResult(this.recorder.resumeSession());
    this.killApp = startRecording(this.link, this.recorder);
  }

  pairSensor(sensor) {
    return waitForResult(this.link.pairSensor(sensor.getAdvertisement()));
  }

  async startSession() {
    this.sessionId = await waitForResult(
      this.recorder.startSession(DEMO_PLAYER, DEFAULT_SESSION_OPTIONS),
    );
  }

  stopSession() {
    return waitForResult(this.recorder.stopSession());
  }

  /** Plays a shot after each interval. Returns the true times of impact, with the last shot still in transit. */
  async playShots(shotCount, intervalMs = 4000) {
    const impactTimes = [];
    for (let index = 0; index < shotCount; index++) {
      await advanceTime(intervalMs);
      impactTimes.push(this.sensor.finishSwing(COVER_DRIVE));
    }
    return impactTimes;
  }

  /** Brings the sensor into range and presses Reconnect. */
  async reconnectSensor() {
    this.sensor.setInRange(true);
    await waitForResult(this.link.reconnectSensor());
    await advanceTime(5000);
  }

  getStatus() {
    return this.link.store.getState().status;
  }

  getSession() {
    return waitForResult(sessionsTable.findRow(this.database, this.sessionId));
  }

  getRecording() {
    return waitForResult(recordingsTable.findRow(this.database, this.sessionId));
  }

  getShots(sessionId = this.sessionId) {
    return waitForResult(getShots(this.database, sessionId));
  }

  /** Asserts that the session holds exactly one shot within 15 ms of each of `impactTimes`. */
  async expectShotsAt(impactTimes, sessionId = this.sessionId) {
    const shots = await this.getShots(sessionId);
    const matchedTimes = shots.map(({ timestamp }, index) =>
      Math.abs(timestamp - impactTimes[index]) <= 15 ? impactTimes[index] : timestamp,
    );
    expect(matchedTimes).toEqual(impactTimes);
  }
}
