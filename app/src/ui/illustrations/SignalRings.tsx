import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { useTheme } from '../theme';

const RINGS = [
  { radiusShare: 1, strokeOpacity: 0.22 },
  { radiusShare: 0.68, strokeOpacity: 0.5 },
  { radiusShare: 0.38, strokeOpacity: 0.9 },
];

/** SVG circles around a sensor at (`x`, `y`). */
export function SignalRings({ x, y, radius }: { x: number; y: number; radius: number }): ReactNode {
  const { colors } = useTheme();
  return RINGS.map(({ radiusShare, strokeOpacity }) => (
    <Circle
      key={radiusShare}
      cx={x}
      cy={y}
      r={radius * radiusShare}
      fill={colors.accent}
      fillOpacity={0.04}
      stroke={colors.accent}
      strokeOpacity={strokeOpacity}
      strokeWidth={1.3}
    />
  ));
}
