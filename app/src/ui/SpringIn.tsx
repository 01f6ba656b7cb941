import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const START_SCALE = 0.8;

/** Springs its children to full size once, after mounting. */
export function SpringIn({ children }: PropsWithChildren): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isMotionReduced ? 1 : START_SCALE));

  useEffect(() => {
    Animated.spring(scale, { toValue: 1, bounciness: 12, useNativeDriver: true }).start();
  }, [scale]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
