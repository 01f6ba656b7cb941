import type { TimeRange } from '@cricket/core/clips/cutClips';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { SLIDER_PROPS } from '../../../ui/accessibilityProps';
import { MIN_TARGET_SIZE, RADII, useTheme } from '../../../ui/theme';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import type { PlaybackController } from './PlaybackController';
import { ScrubberTrack, TRACK_BASELINE, type ScrubberTrackProps } from './ScrubberTrack';

const THUMB_SIZE = 16;
/** A drag scrubs once it has moved this far sideways. A vertical drag scrolls the screen. */
const DRAG_THRESHOLD = 4;
/** A tap this near an impact mark goes to that impact. */
const IMPACT_SNAP_DISTANCE = 16;
/** The number of screen reader adjustments that cross the range. */
const ADJUSTMENT_COUNT = 20;

interface ScrubberProps extends Omit<ScrubberTrackProps, 'width'> {
  controller: PlaybackController;
}

export function Scrubber({ controller, ...trackProps }: ScrubberProps): ReactNode {
  const { range, impactTimesMs, formatTime } = trackProps;
  const [size, onLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const toTimeMs = scaleLinear([0, width], [range.startMs, range.endMs]);

  function seekToTap({ x }: { x: number }): void {
    const getDistance = (timeMs: number): number => Math.abs(toTimeMs.invert(timeMs) - x);
    const nearbyImpactsMs = impactTimesMs
      .filter((timeMs) => getDistance(timeMs) <= IMPACT_SNAP_DISTANCE)
      .sort((a, b) => getDistance(a) - getDistance(b));
    controller.seekTo(nearbyImpactsMs.at(0) ?? toTimeMs(x));
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate: ({ x }) => controller.seekTo(toTimeMs(x)),
    }),
    useTapGesture({ disableReanimated: true, onActivate: seekToTap }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout}>
        <ScrubberTrack {...trackProps} width={width} />
        <Playhead controller={controller} range={range} width={width} formatTime={formatTime} />
      </View>
    </GestureDetector>
  );
}

interface PlayheadProps {
  controller: PlaybackController;
  range: TimeRange;
  width: number;
  formatTime: (timeMs: number) => string;
}

/** The only part of the scrubber that renders during playback. */
function Playhead({ controller, range, width, formatTime }: PlayheadProps): ReactNode {
  const { colors } = useTheme();
  const timeMs = useStore(controller.store, (state) => state.timeMs);
  const durationMs = range.endMs - range.startMs;
  const fraction = (timeMs - range.startMs) / durationMs;
  return (
    <View
      {...SLIDER_PROPS}
      aria-label="Video position"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      aria-valuetext={formatTime(timeMs)}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        controller.seekTo(timeMs + (direction * durationMs) / ADJUSTMENT_COUNT);
      }}
      style={styles.slider}
    >
      <View style={[styles.playhead, { transform: [{ translateX: fraction * width }] }]}>
        <View style={[styles.line, { backgroundColor: colors.textPrimary }]} />
        <View
          style={[
            styles.thumb,
            { backgroundColor: colors.textPrimary, borderColor: colors.background },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { position: 'absolute', inset: 0, minHeight: MIN_TARGET_SIZE },
  playhead: { width: THUMB_SIZE, marginLeft: -THUMB_SIZE / 2, alignItems: 'center' },
  line: { width: 2, height: TRACK_BASELINE - THUMB_SIZE / 2, borderRadius: 1 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderWidth: 2, borderRadius: RADII.full },
});
