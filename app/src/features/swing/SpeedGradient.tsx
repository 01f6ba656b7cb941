import type { ReactNode } from 'react';
import { Defs, LinearGradient, Stop, type LinearGradientProps } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { getPalette, getSpeedColor } from './drawing/palette';
import { createRange } from './model/geometry';

const STOP_OFFSETS = createRange(0, 1, 6);

/** Defines the ribbon's colours as an SVG gradient, from rest at (x1, y1) to top speed at (x2, y2). */
export function SpeedGradient(
  props: Pick<LinearGradientProps, 'id' | 'x1' | 'y1' | 'x2' | 'y2'>,
): ReactNode {
  const palette = getPalette(useTheme());
  return (
    <Defs>
      <LinearGradient gradientUnits="userSpaceOnUse" {...props}>
        {STOP_OFFSETS.map((offset) => (
          <Stop key={offset} offset={offset} stopColor={getSpeedColor(palette, offset)} />
        ))}
      </LinearGradient>
    </Defs>
  );
}
