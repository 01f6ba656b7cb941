import { useMemo } from 'react';
import { createScene, type Scene, type SwingData } from './model/scene';

/** Keeps the scene while the values are equal: a live session's row changes with every shot. */
export function useScene({ motion, battingHand, calibration, hasContact }: SwingData): Scene {
  const { sweetSpotDistanceM } = calibration;
  return useMemo(
    () => createScene({ motion, battingHand, calibration: { sweetSpotDistanceM }, hasContact }),
    [motion, battingHand, sweetSpotDistanceM, hasContact],
  );
}
