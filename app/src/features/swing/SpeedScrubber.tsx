import { clamp, interpolateNumber } from '@cricket/core/math/scalar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { SLIDER_PROPS } from '../../ui/accessibilityProps';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, useTheme } from '../../ui/theme';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { SpeedCurve, type SpeedCurveProps } from './SpeedCurve';

const CURVE_HEIGHT = 44;
const THUMB_SIZE = 16;
const LABEL_WIDTH = 44;
/** A sideways drag scrubs. A vertical one is left to the scroll view. */
const DRAG_THRESHOLD = { x: 4, y: 10 };
const IMPACT_SNAP_MS = 8;
/** The playhead's step for each screen reader adjustment. */
const STEP_MS = 50;

function describeTime(timeMs: number): string {
  if (timeMs === 0) return 'Impact';
  return `${Math.round(Math.abs(timeMs))} milliseconds ${timeMs < 0 ? 'before' : 'after'} impact`;
}

export function SpeedScrubber({
  timeMs,
  ...curveProps
}: SpeedCurveProps & { timeMs: SharedValue<number> }): ReactNode {
  const { startMs, endMs, hasContact } = curveProps.scene;
  const { colors } = useTheme();
  const [size, onLayout] = useLayoutSize();
  const [announcedTimeMs, setAnnouncedTimeMs] = useState(0);
  const width = size?.width ?? 0;

  const seekToTouch = ({ x }: { x: number }): void => {
    'worklet';
    const touchedMs = interpolateNumber(startMs, endMs, clamp(x / width, 0, 1));
    timeMs.set(Math.abs(touchedMs) < IMPACT_SNAP_MS ? 0 : touchedMs);
  };
  const gesture = useCompetingGestures(
    usePanGesture({
      activeOffsetX: [-DRAG_THRESHOLD.x, DRAG_THRESHOLD.x],
      failOffsetY: [-DRAG_THRESHOLD.y, DRAG_THRESHOLD.y],
      onUpdate: seekToTouch,
    }),
    useTapGesture({ onActivate: seekToTouch }),
  );

  function stepPlayhead({ nativeEvent }: AccessibilityActionEvent): void {
    const stepIndex =
      Math.round(timeMs.get() / STEP_MS) + (nativeEvent.actionName === 'increment' ? 1 : -1);
    const steppedMs = clamp(stepIndex * STEP_MS, startMs, endMs);
    timeMs.set(steppedMs);
    setAnnouncedTimeMs(steppedMs);
  }

  const pointsPerMs = width / (endMs - startMs);
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (timeMs.get() - startMs) * pointsPerMs }],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...SLIDER_PROPS}
        aria-label="Swing position"
        aria-valuetext={describeTime(announcedTimeMs)}
        onAccessibilityAction={stepPlayhead}
        collapsable={false}
        onLayout={onLayout}
      >
        <SpeedCurve {...curveProps} width={width} height={CURVE_HEIGHT} />
        <PhaseLabels width={width} impactX={-startMs * pointsPerMs} hasContact={hasContact} />
        <Animated.View style={[styles.playhead, playheadStyle]}>
          <View style={[styles.line, { backgroundColor: colors.textPrimary }]} />
          <View
            style={[
              styles.thumb,
              { backgroundColor: colors.textPrimary, borderColor: colors.background },
            ]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface PhaseLabelsProps {
  width: number;
  impactX: number;
  hasContact: boolean;
}

/** An end label is omitted where it would collide with the middle one. */
function PhaseLabels({ width, impactX, hasContact }: PhaseLabelsProps): ReactNode {
  const endProps = { variant: 'label', color: 'textSecondary', allowFontScaling: false } as const;
  return (
    <Row justify="space-between" style={styles.labels}>
      <Text {...endProps}>{impactX > 1.5 * LABEL_WIDTH && 'Backlift'}</Text>
      <Text
        variant="labelStrong"
        align="center"
        allowFontScaling={false}
        style={[styles.impactLabel, { left: impactX - LABEL_WIDTH / 2 }]}
      >
        {hasContact ? 'Impact' : 'Fastest'}
      </Text>
      <Text {...endProps}>{width - impactX > 1.25 * LABEL_WIDTH && 'Finish'}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  playhead: { position: 'absolute', left: -THUMB_SIZE / 2, alignItems: 'center' },
  line: { width: 2, height: CURVE_HEIGHT - THUMB_SIZE / 2, borderRadius: 1 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderWidth: 2, borderRadius: RADII.full },
  labels: { height: 16, marginTop: THUMB_SIZE / 2 - 2 },
  impactLabel: { position: 'absolute', width: LABEL_WIDTH },
});
