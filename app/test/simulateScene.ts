import { simulateSwing } from '@cricket/core/dev/simulator/simulateSwing';
import { analyzeSwing } from '@cricket/core/swing/analyzeSwing';
import { DEFAULT_CALIBRATION } from '@cricket/core/swing/batFrame';
import { createScene } from '../src/features/swing/model/scene';

export const TEST_VIEWPORT = {
  width: 360,
  height: 300,
  padding: { top: 38, bottom: 70, horizontal: 16 },
};

export function simulateScene(
  stroke,
  { battingHand = 'right', sweetSpotDistanceM = 0.68, hasContact = true } = {},
) {
  const setup = {
    battingHand: 'right',
    calibration: { ...DEFAULT_CALIBRATION, sweetSpotDistanceM },
  };
  const motion = analyzeSwing(simulateSwing({ ...setup, stroke, seed: 1 }).samples, setup);
  return createScene({ ...setup, battingHand, motion, hasContact });
}
