import { clamp } from '@cricket/core/math/scalar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useCurrentTime } from '../../ui/useCurrentTime';

const SIZE = 38;
const RADIUS = 17;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function CountdownRing({
  deadline,
  durationMs,
}: {
  deadline: number;
  durationMs: number;
}): ReactNode {
  const { colors } = useTheme();
  const remainingMs = clamp(deadline - useCurrentTime(250), 0, durationMs);
  const secondCount = Math.ceil(remainingMs / 1000);
  return (
    <Column
      role="timer"
      accessible
      aria-label={`${secondCount} seconds left`}
      align="center"
      justify="center"
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
        fill="none"
        stroke={colors.onWarning}
        strokeWidth={3}
        style={StyleSheet.absoluteFill}
      >
        <Circle r={RADIUS} strokeOpacity={0.2} />
        <Circle
          r={RADIUS}
          transform="rotate(-90)"
          strokeDasharray={[(CIRCUMFERENCE * remainingMs) / durationMs, CIRCUMFERENCE]}
        />
      </Svg>
      <Text variant="captionStrong" color="onWarning" allowFontScaling={false}>
        {secondCount}s
      </Text>
    </Column>
  );
}
