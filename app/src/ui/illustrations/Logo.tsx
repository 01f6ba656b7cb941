import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { THEMES } from '../theme';

const { accent, onAccent } = THEMES.dark.colors;

export function Logo({ size = 32 }: { size?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Rect width={32} height={32} rx={8} fill={accent} />
      <Circle cx={16} cy={16} r={10.5} fill={onAccent} />
      <G transform="rotate(35 16 16)" stroke={accent} fill="none">
        <Path d="M16 5v22" strokeWidth={1.1} />
        <Path
          d="M13.4 6.6q-1 9.4 0 18.8M18.6 6.6q1 9.4 0 18.8"
          strokeWidth={1.2}
          strokeDasharray="1 1.2"
        />
      </G>
    </Svg>
  );
}
