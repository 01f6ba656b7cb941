import type { Session } from '../src/contracts/session';
import type { ShotWithMotion } from '../src/contracts/shot';
import { toLocalDate } from '../src/calendar/localDate';
import { createShot } from '../src/sessions/createShot';
import { DEFAULT_SESSION_OPTIONS } from '../src/sessions/sessionOptions';
import { summarizeSession } from '../src/sessions/summarizeSession';
import { DEFAULT_CALIBRATION } from '../src/swing/batFrame';
import { createRandom } from './random';
import { encodeSensorMessage } from './simulator/encodeSensorMessage';
import { simulateSwing, type SwingOptions } from './simulator/simulateSwing';

const SHOT_INTERVAL_MS = 30_000;

type PlannedSwing = Pick<SwingOptions, 'stroke' | 'shape' | 'hasContact'>;

interface SessionPlan extends Partial<Omit<Session, 'summary'>> {
  seed: number;
  playerId: string;
  startedAt: number;
  swings: PlannedSwing[];
}

export interface SimulatedSession {
  session: Session;
  shots: ShotWithMotion[];
}

/** Plays `swings` through the simulator and the real engine, and returns the ended session. */
export function simulateSession({ seed, swings, ...sessionFields }: SessionPlan): SimulatedSession {
  const random = createRandom(seed);
  const { startedAt } = sessionFields;
  const session: Omit<Session, 'summary'> = {
    ...DEFAULT_SESSION_OPTIONS,
    id: random.createUuid(),
    sensorId: 'CBS-4F2A',
    state: 'ended',
    endedAt: startedAt + (swings.length + 1) * SHOT_INTERVAL_MS,
    localDate: toLocalDate(startedAt),
    battingHand: 'right',
    calibration: DEFAULT_CALIBRATION,
    ...sessionFields,
  };
  const { battingHand, calibration } = session;

  const shots = swings.flatMap((swing, seq) => {
    const timestampMs = (seq + 1) * SHOT_INTERVAL_MS;
    const { samples } = simulateSwing({
      ...swing,
      battingHand,
      calibration,
      seed: random.getUniform(0, 1000),
    });
    const result = createShot({
      shotId: random.createUuid(),
      session,
      messageBytes: encodeSensorMessage({ seq, timestampMs, samples }),
      firstSampleAt: startedAt + timestampMs,
    });
    return result.isAccepted ? [{ shot: result.shot, motion: result.motion }] : [];
  });
  return {
    session: { ...session, summary: summarizeSession(shots.map(({ shot }) => shot)) },
    shots,
  };
}
