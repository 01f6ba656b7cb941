import fc from 'fast-check';
import { createRandom } from '../../dev/random';
import { analyzeSimulatedSwing, DEFAULT_SETUP } from '../../test/swings';
import { clamp } from '../math/scalar';
import { scaleVector } from '../math/vector';
import { MAX_SAMPLE_COUNT, SAMPLE_INTERVAL_MS } from '../sensor/sensorMessage';
import { analyzeSwing } from './analyzeSwing';

const INT16_MAX = 32_767;

/** Each returns one channel's value as a function of the sample index. */
const CHANNEL_FACTORIES = {
  random: (random, amplitude) => () => random.getUniform(-amplitude, amplitude),
  constant: (random, amplitude) => {
    const value = random.pickItem([
      0,
      1000,
      16_000,
      -20_000,
      random.getUniform(-amplitude, amplitude),
    ]);
    return () => value;
  },
  'random walk': (random, amplitude) => {
    let value = 0;
    return () => (value += random.getNormal(0, amplitude / 15));
  },
  sinusoidal: (random, amplitude) => {
    const waves = [0, 1, 2].map(() => [
      random.getUniform(0, 0.3),
      random.getUniform(0, 2 * Math.PI),
    ]);
    return (index) =>
      waves.reduce(
        (sum, [step, phase]) => sum + (amplitude / 3) * Math.sin(step * index + phase),
        0,
      );
  },
};

function createGarbage(createChannel, sampleCount, seed) {
  const random = createRandom(seed);
  const [getAccelerometer, getGyroscope] = [0, 1].map(() => {
    const amplitude = 2 ** random.getUniform(9, 15);
    const channels = [0, 1, 2].map(() => createChannel(random, amplitude));
    return (index) => {
      const [x, y, z] = channels.map((getValue) =>
        Math.round(clamp(getValue(index), -INT16_MAX, INT16_MAX)),
      );
      return { x, y, z };
    };
  });
  return Array.from({ length: sampleCount }, (_, index) => ({
    accelerometer: getAccelerometer(index),
    gyroscope: getGyroscope(index),
  }));
}

describe.each(Object.entries(CHANNEL_FACTORIES))('%s garbage', (_, createChannel) => {
  const analysisArbitrary = fc
    .tuple(fc.integer({ min: 1, max: MAX_SAMPLE_COUNT }), fc.nat(1_000_000))
    .map(([sampleCount, seed]) =>
      analyzeSwing(createGarbage(createChannel, sampleCount, seed), DEFAULT_SETUP),
    );

  test('is rejected', () => {
    fc.assert(
      fc.property(analysisArbitrary, ({ rejectionReason }) => {
        expect(rejectionReason).not.toBeNull();
      }),
      { numRuns: 250 },
    );
  });

  test('has a finite path', () => {
    fc.assert(
      fc.property(analysisArbitrary, ({ path }) => {
        expect(path.flat().every(Number.isFinite)).toBe(true);
      }),
    );
  });
});

describe('a drive', () => {
  const { samples, events } = analyzeSimulatedSwing();
  const getReason = (changedSamples) => analyzeSwing(changedSamples, DEFAULT_SETUP).rejectionReason;

  test.each([0, 0.5, 2])(
    'has implausible gravity with its accelerometer scaled by %d',
    (factor) => {
      const scaledSamples = samples.map((sample) => ({
        ...sample,
        accelerometer: scaleVector(sample.accelerometer, factor),
      }));

      expect(getReason(scaledSamples)).toBe('implausibleGravity');
    },
  );

  test('has a noisy gyroscope with a spike in every tenth sample', () => {
    const spike = { x: 9000, y: 0, z: 0 };
    const noisySamples = samples.map((sample, index) =>
      index % 10 === 0 ? { ...sample, gyroscope: spike } : sample,
    );

    expect(getReason(noisySamples)).toBe('noisyGyroscope');
  });

  test('is incomplete when it starts 150 ms before impact', () => {
    expect(getReason(samples.slice(Math.round(events.impactMs / 10) - 15))).toBe(
      'incompleteRecording',
    );
  });
});

test('rejects a 40 km/h shadow swing as practice when the hands shake at 4 g in its backlift', () => {
  const { samples, events } = analyzeSimulatedSwing({ hasContact: false, shape: { speedKmh: 40 } });
  const shakePeriodMs = 100;
  const shakenSamples = samples.map(({ accelerometer, gyroscope }, index) => {
    const timeMs = index * SAMPLE_INTERVAL_MS;
    const amplitudeMg = timeMs < events.topMs ? 4000 : 0;
    const shakeMg = amplitudeMg * Math.cos((2 * Math.PI * timeMs) / shakePeriodMs);
    return { accelerometer: { ...accelerometer, y: accelerometer.y + shakeMg }, gyroscope };
  });

  expect(analyzeSwing(shakenSamples, DEFAULT_SETUP).rejectionReason).toBe('practiceMovement');
});
