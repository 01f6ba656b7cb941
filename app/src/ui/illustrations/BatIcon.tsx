import type { ComponentProps, ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { IconSource } from '../Icon';

/** A bat and ball in the style of the Lucide icons. */
export function BatIcon({ size, color, strokeWidth }: ComponentProps<IconSource>): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M21 3l-6 6M13 7l4 4L7.5 20.5a1.5 1.5 0 0 1-2 0l-2-2a1.5 1.5 0 0 1 0-2z" />
      <Circle cx={19} cy={19} r={2.2} />
    </Svg>
  );
}
