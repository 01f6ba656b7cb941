import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const MOWN_RING_RADIUS_SHARES = [0.75, 0.42];
const MOWN_RING_WIDTH_SHARE = 0.17;
const INNER_CIRCLE_RADIUS_SHARE = 0.58;
const MIN_RADIUS_WITH_INNER_CIRCLE = 60;

/** SVG shapes of the grass, centred on the origin. */
export function Outfield({ radius }: { radius: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Circle r={radius} fill={colors.chartSurface} stroke={colors.border} strokeWidth={1.2} />
      {MOWN_RING_RADIUS_SHARES.map((share) => (
        <Circle
          key={share}
          r={share * radius}
          fill="none"
          stroke={colors.chartSurfaceAlt}
          strokeWidth={MOWN_RING_WIDTH_SHARE * radius}
        />
      ))}
      {radius >= MIN_RADIUS_WITH_INNER_CIRCLE && (
        <Circle
          r={INNER_CIRCLE_RADIUS_SHARE * radius}
          fill="none"
          stroke={colors.border}
          strokeDasharray="3 4"
        />
      )}
    </>
  );
}
