import { clamp } from '@cricket/core/math/scalar';
import { useId, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { BatShape } from '../../ui/illustrations/BatShape';
import { SignalRings } from '../../ui/illustrations/SignalRings';
import { GUTTER, RADII, useTheme } from '../../ui/theme';
import { usePulse } from '../../ui/usePulse';

const SENSOR = { x: 128, y: 96, radius: 92 };
const HEIGHT = { min: 190, max: 270, windowShare: 0.32 };
const FADE_HEIGHT = 44;

export function ScanIllustration(): ReactNode {
  const { colors } = useTheme();
  // On a short phone the bat is cropped, to keep the first sensors in view.
  const height = Math.round(
    clamp(useWindowDimensions().height * HEIGHT.windowShare, HEIGHT.min, HEIGHT.max),
  );
  const fadeId = useId();
  const pulse = usePulse();
  const opacity = pulse.interpolate({ inputRange: [0, 0.2, 1], outputRange: [0, 0.9, 0] });
  return (
    <View aria-hidden style={styles.container}>
      <Animated.View
        style={[
          styles.pulse,
          { borderColor: colors.accent, opacity, transform: [{ scale: pulse }] },
        ]}
      />
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <SignalRings {...SENSOR} />
        <BatShape transform={`translate(${SENSOR.x} ${SENSOR.y}) rotate(-56) scale(1.5)`} />
        <Rect y={height - FADE_HEIGHT} width="100%" height={FADE_HEIGHT} fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -GUTTER },
  pulse: {
    position: 'absolute',
    left: SENSOR.x - SENSOR.radius,
    top: SENSOR.y - SENSOR.radius,
    width: 2 * SENSOR.radius,
    height: 2 * SENSOR.radius,
    borderWidth: 2,
    borderRadius: RADII.full,
  },
});
