import type { TimeRange } from '@cricket/core/clips/cutClips';
import { clamp } from '@cricket/core/math/scalar';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Row } from '../../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { ClipSpeedCurve, type CurveSource } from './ClipSpeedCurve';

export const TRACK_BASELINE = 44;
const TRACK_HEIGHT = 52;
const MARK_HALF_HEIGHT = 5;
const LABEL_WIDTH = 52;

export interface ScrubberTrackProps {
  range: TimeRange;
  impactTimesMs: number[];
  /** Up to two shots whose bat speed is drawn. */
  curveSources: CurveSource[];
  formatTime: (timeMs: number) => string;
  width: number;
}

export function ScrubberTrack({
  range,
  impactTimesMs,
  curveSources,
  formatTime,
  width,
}: ScrubberTrackProps): ReactNode {
  const { colors } = useTheme();
  const toX = scaleLinear([range.startMs, range.endMs], [0, width]);
  const impactLabelLeft =
    impactTimesMs.length === 1
      ? clamp(toX(impactTimesMs[0]) - LABEL_WIDTH / 2, 0, width - LABEL_WIDTH)
      : null;
  const isCovered = (left: number): boolean =>
    impactLabelLeft !== null && Math.abs(left - impactLabelLeft) < LABEL_WIDTH;

  return (
    <View aria-hidden style={styles.track}>
      {curveSources.length > 0 && (
        <ClipSpeedCurve sources={curveSources} toX={toX} height={TRACK_BASELINE} />
      )}
      <Svg width={width} height={TRACK_HEIGHT}>
        <Line
          x2={width}
          y1={TRACK_BASELINE}
          y2={TRACK_BASELINE}
          stroke={colors.border}
          strokeWidth={2}
        />
        {impactTimesMs.map((timeMs, index) => (
          <Line
            key={index}
            x1={toX(timeMs)}
            x2={toX(timeMs)}
            y1={TRACK_BASELINE - MARK_HALF_HEIGHT}
            y2={TRACK_BASELINE + MARK_HALF_HEIGHT}
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <Row justify="space-between">
        <EdgeLabel text={formatTime(range.startMs)} isHidden={isCovered(0)} />
        <EdgeLabel text={formatTime(range.endMs)} isHidden={isCovered(width - LABEL_WIDTH)} />
        {impactLabelLeft !== null && (
          <Text
            variant="labelStrong"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.impactLabel, { left: impactLabelLeft }]}
          >
            Impact
          </Text>
        )}
      </Row>
    </View>
  );
}

function EdgeLabel({ text, isHidden }: { text: string; isHidden: boolean }): ReactNode {
  return (
    <Text
      variant="label"
      color={isHidden ? 'transparent' : 'textSecondary'}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  impactLabel: { position: 'absolute', width: LABEL_WIDTH },
});
