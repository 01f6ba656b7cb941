import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

interface IllustrationProps {
  viewBox: string;
  grass: { cx: number; cy: number; rx: number; ry: number };
  children: ReactNode;
}

/** A drawing on a patch of grass. Grows to fill the free height. */
export function Illustration({ viewBox, grass, children }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const grassId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={grassId}>
            <Stop offset="0.5" stopColor={colors.chartSurfaceAlt} />
            <Stop offset="1" stopColor={colors.chartSurfaceAlt} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse {...grass} fill={`url(#${grassId})`} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, minHeight: 140 } });
