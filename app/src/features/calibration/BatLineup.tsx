import { BAT_SIZES, type BatSize } from '@cricket/core/swing/batSizes';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { SignalRings } from '../../ui/illustrations/SignalRings';
import { useTheme } from '../../ui/theme';
import type { Point } from '../parameters/diagrams/geometry';
import { Bat } from '../parameters/diagrams/shapes';

const GROUND_Y = 262;
const POINTS_PER_CM = 2.6;
const BAT_SPACING = 37;

function getSensorPoint(size: BatSize): Point {
  return {
    x: 30 + BAT_SPACING * BAT_SIZES.indexOf(size),
    y: GROUND_Y - POINTS_PER_CM * size.lengthCm,
  };
}

/** Every bat size to scale, with `selectedSize` lit. Grows to fill the free height. */
export function BatLineup({ selectedSize }: { selectedSize: BatSize }): ReactNode {
  const { colors, isDark } = useTheme();
  const grassId = useId();
  const dimmedOpacity = isDark ? 0.2 : 0.35;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 360 296" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={grassId}>
            <Stop offset="0.5" stopColor={colors.chartSurfaceAlt} />
            <Stop offset="1" stopColor={colors.chartSurfaceAlt} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={180} cy={GROUND_Y} rx={180} ry={26} fill={`url(#${grassId})`} />
        <SignalRings {...getSensorPoint(selectedSize)} radius={30} />
        {BAT_SIZES.map((size) => (
          <Bat
            key={size.label}
            origin={getSensorPoint(size)}
            angleDeg={0}
            length={POINTS_PER_CM * size.lengthCm}
            opacity={size === selectedSize ? 1 : dimmedOpacity}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, minHeight: 140 } });
