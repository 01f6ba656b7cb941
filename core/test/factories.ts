import { createRandom } from '../dev/random';
import { simulateSession } from '../dev/simulateSession';
import { encodeSensorMessage } from '../dev/simulator/encodeSensorMessage';
import { simulateSwing } from '../dev/simulator/simulateSwing';
import { SHOT_STROKE_NAMES } from '../dev/simulator/strokes';

const random = createRandom(1);

export function createParams(overrides = {}) {
  return {
    maxBatSpeed: 100,
    impactBatSpeed: 96,
    powerIndex: 72,
    backliftAngle: 130,
    backliftDirection: 14,
    downswingAngle: 8,
    impactFaceAngle: 24,
    impactLiftAngle: 4,
    followThroughAngle: 120,
    timeToImpact: 250,
    swingDuration: 1100,
    ...overrides,
  };
}

export function createMessageBytes({ seq = 1, timestampMs = 60_000, ...swing } = {}) {
  return encodeSensorMessage({
    seq,
    timestampMs,
    samples: simulateSwing({ stroke: 'coverDrive', seed: seq, ...swing }).samples,
  });
}

/** Returns `{ session, shots }` of an ended session. Each call gives new ids. */
export function createSessionWithShots({ shotCount = 3, ...plan } = {}) {
  return simulateSession({
    seed: random.getUniform(0, 1000),
    playerId: random.createUuid(),
    startedAt: Date.UTC(2027, 0, 5, 12),
    swings: Array.from({ length: shotCount }, (_, index) => ({
      stroke: SHOT_STROKE_NAMES[index % SHOT_STROKE_NAMES.length],
    })),
    ...plan,
  });
}
