import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const COUNT_UP_DURATION_MS = 350;
/** Starting near the value keeps the number readable from its first frame. */
const START_SHARE = 0.8;

/** Returns a number that rises to `value` once, after mounting. */
export function useCountUp(value: number): number {
  const isMotionReduced = useReducedMotion();
  const [share, setShare] = useState(START_SHARE);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animatedShare = new Animated.Value(START_SHARE);
    animatedShare.addListener((state) => setShare(state.value));
    const animation = Animated.timing(animatedShare, {
      toValue: 1,
      duration: COUNT_UP_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced]);

  return isMotionReduced ? value : value * share;
}
