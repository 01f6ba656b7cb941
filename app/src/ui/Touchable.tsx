import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from './theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS = { scale: 0.97, opacity: 0.75, durationMs: 100 };
const DISABLED_OPACITY = 0.45;

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, a 48 pt target and press feedback. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  // Not animated: once the native driver has set a view's opacity, iOS ignores React's value for it.
  const [isPressed, setIsPressed] = useState(false);
  const enabledOpacity = isPressed ? PRESS.opacity : 1;

  function showPressFeedback(isDown: boolean): void {
    setIsPressed(isDown);
    const toValue = isDown ? PRESS.scale : 1;
    Animated.timing(scale, { toValue, duration: PRESS.durationMs, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => showPressFeedback(true)}
      onPressOut={() => showPressFeedback(false)}
      style={[
        styles.target,
        style,
        { opacity: props.disabled ? DISABLED_OPACITY : enabledOpacity, transform: [{ scale }] },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
