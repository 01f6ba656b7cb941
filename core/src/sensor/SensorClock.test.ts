import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createRandom } from '../../dev/random';
import { SensorClock } from './SensorClock';

const START = Date.UTC(2027, 0, 5);

function createClock(...samples) {
  const clock = new SensorClock();
  for (const [sentAt, uptimeMs, receivedAt] of samples) {
    clock.addSample({ sentAt: START + sentAt, uptimeMs, receivedAt: START + receivedAt });
  }
  return clock;
}

test('places a reading 40% into its round trip', () => {
  expect(createClock([0, 5000, 40]).toEpochTime(6000)).toBe(START + 1016);
});

test('ignores a reading whose response was delayed', () => {
  expect(createClock([0, 5000, 40], [1000, 6000, 1400]).toEpochTime(6000)).toBe(START + 1016);
});

test('converts across the wrap of the uptime', () => {
  expect(createClock([0, 2 ** 32 - 1000, 0]).toEpochTime(500)).toBe(START + 1500);
});

test('keeps a message stored 30 days ago in the past', () => {
  expect(createClock([0, 31 * millisecondsInDay, 0]).toEpochTime(millisecondsInDay)).toBe(
    START - 30 * millisecondsInDay,
  );
});

test('follows the phone’s clock when it is set', () => {
  expect(createClock([0, 5000, 40], [4000, 6000, 4040]).toEpochTime(6000)).toBe(START + 4016);
});

/** Returns the largest error over two hours, with five reads at the start and one every 10 s. */
function measureLargestErrorMs(intervalMs, driftPpm) {
  const random = createRandom(intervalMs + driftPpm + 100);
  const getUptime = (time) => Math.floor(60_000 + time * (1 + driftPpm / 1e6));
  const getRetransmissionMs = () => (random.getUniform(0, 1) < 0.1 ? intervalMs : 0);
  const getStallMs = () => (random.getUniform(0, 1) < 0.2 ? random.getUniform(0, 200) : 0);
  const clock = new SensorClock();

  function readClock(sentAt) {
    const nextEventAt = Math.ceil((sentAt + random.getUniform(1, 5)) / intervalMs) * intervalMs;
    const readAt = nextEventAt + getRetransmissionMs();
    const receivedAt =
      readAt + intervalMs + getRetransmissionMs() + random.getUniform(1, 5) + getStallMs();
    clock.addSample({ sentAt, uptimeMs: getUptime(readAt), receivedAt });
    return receivedAt;
  }

  let time = 0;
  for (let count = 0; count < 5; count++) time = readClock(time);
  const errors = [];
  while (time < 2 * millisecondsInHour) {
    time += 10_000 + random.getUniform(0, 30);
    errors.push(Math.abs(clock.toEpochTime(getUptime(time)) - time));
    readClock(time);
  }
  return Math.max(...errors);
}

test.each([
  [15, -50, 10],
  [15, 50, 10],
  [30, -50, 16],
  [30, 50, 16],
])(
  'with a connection interval of %i ms and a drift of %i ppm, errs by under %i ms',
  (intervalMs, driftPpm, maxErrorMs) => {
    expect(measureLargestErrorMs(intervalMs, driftPpm)).toBeLessThan(maxErrorMs);
  },
);
