import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../../ui/IconButton';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column, Row } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import type { PlaybackController } from './PlaybackController';

const RATE_OPTIONS = [1, 0.5, 0.25].map((value) => ({ value, title: `${value}×` }));
const RATE_CONTROL_WIDTH = 168;

export function TransportControls({ controller }: { controller: PlaybackController }): ReactNode {
  const isPlaying = useStore(controller.store, (state) => state.isPlaying);
  const rate = useStore(controller.store, (state) => state.rate);
  const hasLargeText = useHasLargeText();
  return (
    <Row isWrapping gap={SPACING.sm} justify={hasLargeText ? 'center' : 'space-between'}>
      <Row gap={SPACING.xs}>
        <IconButton
          icon={StepBack}
          label="Previous frame"
          onPress={() => controller.stepFrames(-1)}
        />
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          color="onAccent"
          background="accent"
          isFilled
          onPress={() => controller.setPlaying(!isPlaying)}
        />
        <IconButton
          icon={StepForward}
          label="Next frame"
          onPress={() => controller.stepFrames(1)}
        />
      </Row>
      <Column style={{ width: hasLargeText ? '100%' : RATE_CONTROL_WIDTH }}>
        <SegmentedControl
          label="Playback speed"
          options={RATE_OPTIONS}
          value={rate}
          onChange={(value) => controller.setRate(value)}
        />
      </Column>
    </Row>
  );
}
