import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CAMERA_PRESETS, getDefaultPreset } from './drawing/camera';
import { FixedCameraSwing } from './FixedCameraSwing';
import type { SwingData } from './model/scene';
import { usePlayback } from './usePlayback';
import { useScene } from './useScene';

const PADDING = { top: 6, bottom: 16, horizontal: 8 };

function AutoplayingSwing(swing: SwingData): ReactNode {
  const scene = useScene(swing);
  return (
    <FixedCameraSwing
      scene={scene}
      orbit={CAMERA_PRESETS[getDefaultPreset(scene)]}
      timeMs={usePlayback(scene).timeMs}
      hasStadium={false}
      padding={PADDING}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * Fills its parent, and plays each new `motion` once. It renders after the rest of the screen, and
 * keeps the last swing while the screen is covered.
 */
export function SmallSwing(swing: SwingData): ReactNode {
  const isFocused = useIsFocused();
  const [visibleSwing, setVisibleSwing] = useState(swing);
  if (isFocused && swing.motion !== visibleSwing.motion) setVisibleSwing(swing);
  const deferredSwing = useDeferredValue<SwingData | null>(visibleSwing, null);
  return deferredSwing && <AutoplayingSwing {...deferredSwing} />;
}
