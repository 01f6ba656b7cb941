// The readings and expected values come from closed-form mechanics, and share no code with the engine.
import { DEFAULT_SETUP, expectWithin } from '../../test/swings';
import { analyzeSwing } from './analyzeSwing';

const GRAVITY = 9.80665;
const DEGREE = Math.PI / 180;
const SWEET_SPOT_M = DEFAULT_SETUP.calibration.sweetSpotDistanceM;

/**
 * Returns the reading of a bat that swings in the plane of the pitch, on an arm of `armLengthM` in
 * line with it. `angle` is in radians from straight down, positive towards the keeper.
 */
function createPlanarSample({ angle, rate, acceleration = 0, armLengthM = 0 }) {
  const toMilliG = (force) => Math.round((1000 * force) / GRAVITY);
  return {
    accelerometer: {
      x: toMilliG(-GRAVITY * Math.sin(angle) - armLengthM * acceleration),
      y: 0,
      z: toMilliG(GRAVITY * Math.cos(angle) + armLengthM * rate ** 2),
    },
    gyroscope: { x: 0, y: Math.round((10 * rate) / DEGREE), z: 0 },
  };
}

describe('a pure rotation from 120° to −120° in a half cosine of 400 ms', () => {
  const amplitude = 120 * DEGREE;
  const angularFrequency = Math.PI / 0.4;
  const peakRate = amplitude * angularFrequency;
  const samples = Array.from({ length: 100 }, (_, index) => {
    const phase = angularFrequency * Math.min(Math.max(index / 100 - 0.3, 0), 0.4);
    return createPlanarSample({
      angle: amplitude * Math.cos(phase),
      rate: -peakRate * Math.sin(phase),
    });
  });
  const { params, events, path } = analyzeSwing(samples, DEFAULT_SETUP);

  const speedKmh = 3.6 * peakRate * SWEET_SPOT_M;
  const phaseAt100Dps = Math.asin((100 * DEGREE) / peakRate);
  const timeToImpactMs = 200 - (1000 * phaseAt100Dps) / angularFrequency;

  test.each([
    ['maxBatSpeed', speedKmh, 0.2],
    ['impactBatSpeed', speedKmh, 0.2],
    ['backliftAngle', 120, 0.2],
    ['backliftDirection', 0, 0.2],
    ['downswingAngle', 0, 0.2],
    ['impactFaceAngle', 0, 0.2],
    ['impactLiftAngle', 0, 0.2],
    ['followThroughAngle', 120 * Math.cos(phaseAt100Dps), 0.3],
    ['timeToImpact', timeToImpactMs, 1],
    ['powerIndex', ((100 * speedKmh) / 120) * Math.sqrt(200 / timeToImpactMs), 0.2],
  ])('has the derived %s', (name, expected, tolerance) => {
    expectWithin(params[name], expected, tolerance);
  });

  test('has its impact at the lowest point', () => {
    expect(events.impactMs).toBe(500);
  });

  test('keeps the hands within 1 cm of the origin', () => {
    expect(Math.max(...path.map(([, x, y, z]) => Math.hypot(x, y, z)))).toBeLessThan(0.01);
  });
});

describe('a 0.8 m pendulum released from 100°, with the sensor 0.3 m from its pivot', () => {
  const [lengthM, armLengthM, releaseAngle] = [0.8, 0.3, 100 * DEGREE];
  const getAcceleration = (angle) => (-GRAVITY / lengthM) * Math.sin(angle);

  function simulatePendulum() {
    const samples = Array(30).fill(createPlanarSample({ angle: releaseAngle, rate: 0 }));
    const stepS = 0.0001;
    let [angle, rate] = [releaseAngle, 0];
    for (let step = 1; step <= 10_000; step++) {
      rate += getAcceleration(angle) * stepS;
      angle += rate * stepS;
      if (step % 100 === 50) {
        samples.push(
          createPlanarSample({ angle, rate, acceleration: getAcceleration(angle), armLengthM }),
        );
      }
    }
    return samples;
  }

  const { params, events, path } = analyzeSwing(simulatePendulum(), DEFAULT_SETUP);
  const [, x, , z] = path[Math.round(events.impactMs / 10)];

  test('reaches the speed that conservation of energy gives', () => {
    const peakRate = Math.sqrt((2 * GRAVITY * (1 - Math.cos(releaseAngle))) / lengthM);

    expectWithin(params.maxBatSpeed, 3.6 * peakRate * (armLengthM + SWEET_SPOT_M), 0.2);
  });

  test('lowers the hands by the height of their arc', () => {
    expectWithin(z, -armLengthM * (1 - Math.cos(releaseAngle)), 0.02);
  });

  test('advances the hands by the width of their arc', () => {
    expectWithin(x, armLengthM * Math.sin(releaseAngle), 0.02);
  });
});

test('rejects a bat that is whirled at 30 km/h as practice', () => {
  const samples = Array.from({ length: 200 }, (_, index) => {
    const timeS = index / 100;
    return createPlanarSample({
      angle: -10 * timeS + Math.cos(2 * timeS),
      rate: -10 - 2 * Math.sin(2 * timeS),
    });
  });

  expect(analyzeSwing(samples, DEFAULT_SETUP).rejectionReason).toBe('practiceMovement');
});
