import fc from 'fast-check';
import { SHOT_STROKE_NAMES } from '../../dev/simulator/strokes';
import { analyzeSimulatedSwing, expectWithin } from '../../test/swings';
import { getDistance } from '../math/vector';
import { BAT_SIZES } from './batSizes';

describe.each(SHOT_STROKE_NAMES)('%s', (stroke) => {
  const { params, events, path, shape, motion } = analyzeSimulatedSwing({ stroke });

  test('has the simulated impact speed within 2 km/h', () => {
    expectWithin(params.impactBatSpeed, shape.speedKmh, 2);
  });

  test('has the simulated face angle within 3°', () => {
    expectWithin(params.impactFaceAngle, shape.faceAngleDeg, 3);
  });

  test('has the simulated impact time within 3 ms', () => {
    expectWithin(events.impactMs, 1000 * motion.impactTimeS, 3);
  });

  test('has the simulated impact time within 10 ms as a shadow swing', () => {
    const shadowSwing = analyzeSimulatedSwing({ stroke, hasContact: false });

    expectWithin(shadowSwing.events.impactMs, 1000 * shadowSwing.motion.impactTimeS, 10);
  });

  test('keeps the hands within 15 cm of the simulated path up to impact', () => {
    const errorsM = path
      .filter(([timeMs]) => timeMs <= events.impactMs)
      .map(([timeMs, x, y, z]) => getDistance({ x, y, z }, motion.getPose(timeMs / 1000).position));

    expect(Math.max(...errorsM)).toBeLessThan(0.15);
  });

  test('has identical parameters for a mirrored left-hander', () => {
    expect(analyzeSimulatedSwing({ stroke, battingHand: 'left' }).params).toEqual(params);
  });
});

describe('any stroke, seed, bat, mount, hand and stance', () => {
  const optionsArbitrary = fc.record({
    stroke: fc.constantFrom(...SHOT_STROKE_NAMES),
    seed: fc.nat(1_000_000),
    battingHand: fc.constantFrom('right', 'left'),
    stance: fc.constantFrom('still', 'tap', 'moving'),
    hasContact: fc.boolean(),
    calibration: fc.record({
      sweetSpotDistanceM: fc.constantFrom(...BAT_SIZES.map((size) => size.sweetSpotDistanceM)),
      mountAngleDeg: fc.integer({ min: -180, max: 180 }),
      stanceAngleDeg: fc.integer({ min: -30, max: 30 }),
    }),
  });

  test('is accepted', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        expect(analyzeSimulatedSwing(options).rejectionReason).toBeNull();
      }),
    );
  });

  test('has contact only when the ball was hit', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        expect(analyzeSimulatedSwing(options).hasContact).toBe(options.hasContact);
      }),
    );
  });
});

test.each([
  ['a moving start', { stance: 'moving' }],
  ['a bat tap', { stance: 'tap' }],
  ['a miss', { hasContact: false }],
])('measures the impact speed within 2 km/h despite %s', (_, options) => {
  const { params, shape } = analyzeSimulatedSwing(options);

  expectWithin(params.impactBatSpeed, shape.speedKmh, 2);
});

test('sets the impact of a miss at its peak speed', () => {
  const { params } = analyzeSimulatedSwing({ hasContact: false });

  expect(params.impactBatSpeed).toBe(params.maxBatSpeed);
});

test('detects a soft defensive contact that takes a tenth of the speed', () => {
  const shape = { speedKmh: 24, speedLossShare: 0.1 };

  expect(analyzeSimulatedSwing({ stroke: 'defence', shape }).hasContact).toBe(true);
});

describe('clipping', () => {
  const countClippedSamples = (samples, sensor, range) =>
    samples.filter((sample) => Object.values(sample[sensor]).map(Math.abs).includes(range)).length;

  test.each([true, false])(
    'reads 115 km/h within 4 km/h at 2,000°/s, hasContact %s',
    (hasContact) => {
      const { samples, params } = analyzeSimulatedSwing({
        stroke: 'loftedDrive',
        hasContact,
        shape: { speedKmh: 115 },
      });

      expect(countClippedSamples(samples, 'gyroscope', 20_000)).toBeGreaterThan(1);
      expectWithin(params.impactBatSpeed, 115, 4);
    },
  );

  test('reads the same speed at 16 g as at 32 g', () => {
    const shape = { speedKmh: 95, speedLossShare: 0.9 };
    const seeds = Array.from({ length: 10 }, (_, seed) => seed);
    const seed = seeds.find(
      (seed) =>
        countClippedSamples(
          analyzeSimulatedSwing({ seed, shape }).samples,
          'accelerometer',
          16_000,
        ) > 0,
    );
    const getSpeed = (accelerometerG) =>
      analyzeSimulatedSwing({ seed, shape, ranges: { accelerometerG } }).params.impactBatSpeed;

    expect(seed).toBeDefined();
    expect(getSpeed(16)).toBe(getSpeed(32));
  });
});

describe('a message that ends soon after impact', () => {
  const { motion, shape } = analyzeSimulatedSwing();
  const analyzeTruncatedSwing = (timeAfterImpactMs) =>
    analyzeSimulatedSwing({
      sampleCount: 1 + Math.round(100 * motion.impactTimeS + timeAfterImpactMs / 10),
    });

  test('is accepted at 70 ms', () => {
    expect(analyzeTruncatedSwing(70).rejectionReason).toBeNull();
  });

  test('has the impact speed within 2 km/h at 70 ms', () => {
    expectWithin(analyzeTruncatedSwing(70).params.impactBatSpeed, shape.speedKmh, 2);
  });

  test.each([0, 10, 20, 40])('is incomplete at %i ms', (timeAfterImpactMs) => {
    expect(analyzeTruncatedSwing(timeAfterImpactMs).rejectionReason).toBe('incompleteRecording');
  });
});

test('rejects a 10 km/h movement as practice', () => {
  expect(analyzeSimulatedSwing({ stroke: 'practice' }).rejectionReason).toBe('practiceMovement');
});
