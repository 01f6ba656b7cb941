import { simulateSwing } from '../dev/simulator/simulateSwing';
import { analyzeSwing } from '../src/swing/analyzeSwing';
import { DEFAULT_CALIBRATION } from '../src/swing/batFrame';

export const DEFAULT_SETUP = { battingHand: 'right', calibration: DEFAULT_CALIBRATION };

/** Returns the simulator's truth together with the engine's analysis of it. */
export function analyzeSimulatedSwing(options) {
  const setup = { ...DEFAULT_SETUP, stroke: 'straightDrive', seed: 1, ...options };
  const swing = simulateSwing(setup);
  return { ...swing, ...analyzeSwing(swing.samples, setup) };
}

export function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
