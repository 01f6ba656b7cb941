import { simulateSwing } from '../../dev/simulator/simulateSwing';
import { SHOT_STROKE_NAMES } from '../../dev/simulator/strokes';
import { analyzeSwing } from './analyzeSwing';
import { DEFAULT_CALIBRATION } from './batFrame';

function analyzeSimulatedSwing(options) {
  const setup = { battingHand: 'right', calibration: DEFAULT_CALIBRATION, seed: 1, ...options };
  const swing = simulateSwing(setup);
  return { ...swing, ...analyzeSwing(swing.samples, setup) };
}

describe.each(SHOT_STROKE_NAMES)('%s', (stroke) => {
  const { rejectionReason, params, shape } = analyzeSimulatedSwing({ stroke });

  test('is accepted', () => {
    expect(rejectionReason).toBeNull();
  });

  test('has the simulated impact speed within 3 km/h', () => {
    expect(Math.abs(params.impactBatSpeed - shape.speedKmh)).toBeLessThan(3);
  });

  test('has the simulated face angle within 3°', () => {
    expect(Math.abs(params.impactFaceAngle - shape.faceAngleDeg)).toBeLessThan(3);
  });

  test('has identical parameters for a mirrored left-hander', () => {
    expect(analyzeSimulatedSwing({ stroke, battingHand: 'left' }).params).toEqual(params);
  });
});

test('rejects a 10 km/h movement as practice', () => {
  expect(analyzeSimulatedSwing({ stroke: 'practice' }).rejectionReason).toBe('practiceMovement');
});

test('accepts a shadow swing without contact', () => {
  expect(analyzeSimulatedSwing({ stroke: 'straightDrive', hasContact: false })).toMatchObject({
    rejectionReason: null,
    hasContact: false,
  });
});
