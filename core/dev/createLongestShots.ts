import type { Session } from '../src/contracts/session';
import type { ShotWithMotion } from '../src/contracts/shot';
import { MAX_SAMPLE_COUNT } from '../src/sensor/sensorMessage';
import { createShot } from '../src/sessions/createShot';
import type { Random } from './random';
import { encodeSensorMessage } from './simulator/encodeSensorMessage';
import { simulateSwing } from './simulator/simulateSwing';

const SHOT_INTERVAL_MS = 10_000;

/** Returns `shotCount` copies of one shot of 255 samples, each with its own id and time. */
export function createLongestShots(
  session: Session,
  shotCount: number,
  random: Random,
): ShotWithMotion[] {
  const { samples } = simulateSwing({
    stroke: 'coverDrive',
    seed: random.getUniform(0, 1000),
    sampleCount: MAX_SAMPLE_COUNT,
  });
  const result = createShot({
    shotId: random.createUuid(),
    session,
    messageBytes: encodeSensorMessage({ seq: 0, timestampMs: 0, samples }),
    firstSampleAt: session.startedAt,
  });
  if (!result.isAccepted) throw new Error(`the simulated swing was rejected as ${result.reason}`);
  const { shot, motion } = result;
  return Array.from({ length: shotCount }, (_, seq) => ({
    shot: {
      ...shot,
      id: random.createUuid(),
      seq,
      timestamp: shot.timestamp + seq * SHOT_INTERVAL_MS,
    },
    motion,
  }));
}
