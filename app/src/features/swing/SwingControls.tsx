import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl, type SegmentOption } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import type { CameraPreset } from './drawing/camera';
import type { SpeedCurveProps } from './SpeedCurve';
import { SpeedScrubber } from './SpeedScrubber';
import type { OrbitControl } from './useOrbit';
import { PLAYBACK_RATES, type Playback } from './usePlayback';

const PRESET_OPTIONS: SegmentOption<CameraPreset>[] = [
  { value: 'cover', title: 'Cover' },
  { value: 'side', title: 'Side' },
  { value: 'bowler', title: 'Bowler' },
  { value: 'keeper', title: 'Keeper' },
  { value: 'above', title: 'Above' },
];
const RATE_OPTIONS = PLAYBACK_RATES.map((value) => ({ value, title: `${value}×` }));
const RATE_CONTROL_WIDTH = { regular: 108, large: 120 };

interface SwingControlsProps extends SpeedCurveProps {
  orbitControl: OrbitControl;
  playback: Playback;
}

export function SwingControls({
  orbitControl,
  playback,
  ...curveProps
}: SwingControlsProps): ReactNode {
  const rateControlWidth = useHasLargeText()
    ? RATE_CONTROL_WIDTH.large
    : RATE_CONTROL_WIDTH.regular;
  return (
    <Column gap={SPACING.sm} style={styles.controls}>
      <SegmentedControl
        label="Camera"
        options={PRESET_OPTIONS}
        value={orbitControl.preset}
        onChange={orbitControl.selectPreset}
      />
      <Row gap={SPACING.md}>
        <PlayButton {...playback} />
        <View style={styles.scrubber}>
          <SpeedScrubber {...curveProps} timeMs={playback.timeMs} />
        </View>
        <View style={{ width: rateControlWidth }}>
          <SegmentedControl
            label="Playback speed"
            options={RATE_OPTIONS}
            value={playback.rate}
            onChange={playback.changeRate}
          />
        </View>
      </Row>
    </Column>
  );
}

function PlayButton({ isPlaying, startPlayback, pausePlayback }: Playback): ReactNode {
  const [canPause, setCanPause] = useState(false);
  useAnimatedReaction(
    () => isPlaying.get(),
    (current, previous) => {
      if (current !== Boolean(previous)) scheduleOnRN(setCanPause, current);
    },
  );
  return (
    <IconButton
      icon={canPause ? Pause : Play}
      label={canPause ? 'Pause swing' : 'Play swing'}
      color="onAccent"
      background="accent"
      isFilled
      onPress={canPause ? pausePlayback : startPlayback}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: SPACING.md },
  scrubber: { flex: 1 },
});
