import { toLocalDate } from '@cricket/core/calendar/localDate';
import type { Session, SessionOptions } from '@cricket/core/contracts/session';
import type { User } from '@cricket/core/contracts/user';
import { MAX_SAMPLE_COUNT, SAMPLE_INTERVAL_MS } from '@cricket/core/sensor/sensorMessage';
import { createShot } from '@cricket/core/sessions/createShot';
import { EMPTY_SUMMARY } from '@cricket/core/sessions/summarizeSession';
import { DEFAULT_CALIBRATION } from '@cricket/core/swing/batFrame';
import type { Database } from '@nozbe/watermelondb';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { getPairedSensor } from '../../database/sensors';
import { getLiveSession } from '../../database/sessionReads';
import { endSession, insertSession } from '../../database/sessionWrites';
import { insertShot } from '../../database/shotWrites';
import type { ReceivedMessage } from './SensorLink';

export type RecordingProblem = 'unreadableSwing' | 'storageFailed';

interface RecorderState {
  liveSessionId: string | null;
  /** What went wrong with the latest message. */
  problem: RecordingProblem | null;
}

/** Starts and stops the live session, and stores the sensor's messages as its shots. */
export class SessionRecorder {
  readonly store = createStore<RecorderState>(() => ({ liveSessionId: null, problem: null }));
  private session: Session | null = null;

  constructor(private readonly database: Database) {}

  async resumeSession(): Promise<void> {
    this.setSession(await getLiveSession(this.database));
  }

  /** Returns the id of the new session. */
  async startSession(user: User, options: SessionOptions): Promise<string> {
    const sensor = await getPairedSensor(this.database);
    if (!sensor) throw new Error('startSession requires a paired sensor');
    await this.stopSession();
    const startedAt = Date.now();
    const session: Session = {
      ...options,
      id: createUuid(),
      playerId: user.id,
      sensorId: sensor.id,
      state: 'live',
      startedAt,
      endedAt: null,
      localDate: toLocalDate(startedAt),
      battingHand: user.battingHand,
      calibration: sensor.calibration ?? DEFAULT_CALIBRATION,
      summary: EMPTY_SUMMARY,
    };
    await insertSession(this.database, session);
    this.setSession(session);
    return session.id;
  }

  async stopSession(): Promise<void> {
    if (!this.session) return;
    await endSession(this.database, this.session.id, Date.now());
    this.setSession(null);
  }

  async recordMessage({ bytes, receivedAt }: ReceivedMessage): Promise<void> {
    const { session } = this;
    if (!session) return;
    const firstSampleAt = receivedAt - MAX_SAMPLE_COUNT * SAMPLE_INTERVAL_MS;
    const result = createShot({
      shotId: createUuid(),
      session,
      messageBytes: bytes,
      firstSampleAt,
    });
    if (!result.isAccepted) {
      if (result.reason !== 'practiceMovement') this.store.setState({ problem: 'unreadableSwing' });
      return;
    }
    try {
      await insertShot(this.database, {
        ...result,
        shot: { ...result.shot, timestamp: receivedAt },
      });
      this.store.setState({ problem: null });
    } catch {
      this.store.setState({ problem: 'storageFailed' });
    }
  }

  private setSession(session: Session | null): void {
    this.session = session;
    this.store.setState({ liveSessionId: session?.id ?? null, problem: null });
  }
}
