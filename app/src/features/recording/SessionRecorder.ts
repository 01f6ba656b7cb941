import { toLocalDate } from '@cricket/core/calendar/localDate';
import type { Session, SessionOptions } from '@cricket/core/contracts/session';
import type { User } from '@cricket/core/contracts/user';
import { hasIdleTimeoutElapsed } from '@cricket/core/sensor/sessionWindow';
import { EMPTY_SUMMARY } from '@cricket/core/sessions/summarizeSession';
import type { Database } from '@nozbe/watermelondb';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import {
  getLastActivityTime,
  getLiveRecordedSession,
  insertRecording,
  updateRecording,
} from '../../database/recordings';
import { getCalibration, getPairedSensor } from '../../database/sensors';
import { endSession, insertSession } from '../../database/sessionWrites';
import { RetryQueue } from './RetryQueue';
import type { LinkEvent, SensorLink } from './SensorLink';
import { storeSensorEvent, type RecordingProblem } from './storeSensorEvent';

const IDLE_CHECK_INTERVAL_MS = 5000;

interface RecorderState {
  /** The session that this phone is recording. */
  liveSessionId: string | null;
  /** What went wrong since the latest shot of the live session. */
  problem: RecordingProblem | null;
}

/** Starts and ends the live session, and stores what the link receives. */
export class SessionRecorder {
  readonly store = createStore<RecorderState>(() => ({ liveSessionId: null, problem: null }));
  private readonly eventQueue = new RetryQueue<LinkEvent>((event) => this.storeEvent(event));
  /** `isFailing` is true while the database refuses writes. The shots then wait in memory. */
  readonly storageStore = this.eventQueue.store;
  private session: Session | null = null;

  constructor(
    private readonly database: Database,
    private readonly link: SensorLink,
  ) {}

  /** Returns the function that unsubscribes. */
  subscribeToLink(): () => void {
    const subscription = this.link.events.subscribe((event) => this.eventQueue.addItem(event));
    const idleInterval = setInterval(() => {
      if (this.link.store.getState().status !== 'disconnected') return;
      // After a failed write the session stays live, and the next check tries again.
      this.endSessionIfIdle().catch(() => undefined);
    }, IDLE_CHECK_INTERVAL_MS);
    return () => {
      subscription.unsubscribe();
      clearInterval(idleInterval);
      this.eventQueue.clearItems();
    };
  }

  /** Resumes the session that this phone was recording when the app was killed, or ends it if idle. */
  async resumeSession(): Promise<void> {
    this.setSession(await getLiveRecordedSession(this.database));
    await this.endSessionIfIdle();
  }

  /** Returns the id of the new session. */
  async startSession(user: User, options: SessionOptions): Promise<string> {
    const sensor = await getPairedSensor(this.database);
    if (!sensor) throw new Error('startSession requires a paired sensor');
    await this.stopSession();
    await this.link.reconnectSensor();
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
      calibration: getCalibration(sensor),
      summary: EMPTY_SUMMARY,
    };
    // In this order, a kill between the writes cannot leave a live session that no phone ends.
    await insertRecording(this.database, session.id);
    await insertSession(this.database, session);
    this.setSession(session);
    return session.id;
  }

  /** Fetches the missing shots first, if the sensor is connected. */
  async stopSession(): Promise<void> {
    const { session } = this;
    if (!session) return;
    const stoppedAt = Date.now();
    await this.link.synchronizeMessages();
    await this.eventQueue.flushItems();
    const wasConnectedAtStop = this.link.store.getState().status === 'connected';
    await updateRecording(this.database, session.id, { hasTimedOut: false, wasConnectedAtStop });
    const lastActivityAt = await getLastActivityTime(this.database, session);
    await this.finishSession(session, Math.max(stoppedAt, lastActivityAt));
  }

  private async endSessionIfIdle(): Promise<void> {
    const { session } = this;
    if (!session) return;
    const lastActivityAt = await getLastActivityTime(this.database, session);
    if (!hasIdleTimeoutElapsed(lastActivityAt, Date.now())) return;
    await updateRecording(this.database, session.id, { hasTimedOut: true });
    await this.finishSession(session, lastActivityAt);
  }

  private async finishSession(session: Session, endedAt: number): Promise<void> {
    await endSession(this.database, session.id, endedAt);
    if (this.session === session) this.setSession(null);
  }

  private async storeEvent(event: LinkEvent): Promise<void> {
    const outcome = await storeSensorEvent(this.database, event);
    const { liveSessionId, problem } = this.store.getState();
    if (outcome?.sessionId === liveSessionId && outcome.problem !== problem) {
      this.store.setState({ problem: outcome.problem });
    }
  }

  private setSession(session: Session | null): void {
    this.session = session;
    this.store.setState({ liveSessionId: session?.id ?? null, problem: null });
  }
}
