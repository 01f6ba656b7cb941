import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const PULSE_DURATION_MS = 1600;

/** Returns a value that repeatedly runs from 0 to 1 on the UI thread. With reduced motion it stays 0. */
export function usePulse(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const loop = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [progress, isMotionReduced]);

  return progress;
}
