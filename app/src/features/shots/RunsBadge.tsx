import { getOutcomeLabel } from '@cricket/core/scoring/describeScore';
import type { ShotScore } from '@cricket/core/scoring/scoreShot';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Disc } from '../../ui/Disc';
import { Text } from '../../ui/Text';
import { useTheme, type ColorName } from '../../ui/theme';

const MIN_STITCHED_SIZE = 56;

type Outcome = Pick<ShotScore, 'runs' | 'isOut'>;

function getBadgeColors({ runs, isOut }: Outcome): [background: ColorName, foreground: ColorName] {
  if (isOut) return ['danger', 'onDanger'];
  return runs >= 4 ? ['accent', 'onAccent'] : ['surfaceRaised', 'textPrimary'];
}

export function RunsBadge({ score, size = 32 }: { score: Outcome; size?: number }): ReactNode {
  const { colors } = useTheme();
  const [background, foreground] = getBadgeColors(score);
  return (
    <Disc role="img" accessible aria-label={getOutcomeLabel(score)} size={size} color={background}>
      {size >= MIN_STITCHED_SIZE && (
        <Svg viewBox="0 0 92 92" style={StyleSheet.absoluteFill}>
          <Circle
            cx={46}
            cy={46}
            r={39}
            fill="none"
            stroke={colors[foreground]}
            strokeOpacity={0.6}
            strokeWidth={2}
            strokeDasharray="1.2 3.7"
          />
        </Svg>
      )}
      <Text
        variant="title"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: 0.62 * size, lineHeight: 0.74 * size, marginTop: -0.05 * size }}
      >
        {score.isOut ? 'W' : score.runs}
      </Text>
    </Disc>
  );
}
