import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { FittedSwing } from './FittedSwing';
import type { SwingData } from './model/scene';
import { useOrbit } from './useOrbit';
import { usePlayback } from './usePlayback';
import { useScene } from './useScene';

const PADDING = { top: 6, bottom: 16, horizontal: 8 };

interface SmallSwingProps extends SwingData {
  isRotatable?: boolean;
}

/**
 * Fills its parent, and plays each new `motion` once. It renders one frame after the rest of the
 * screen, and keeps the last swing while the screen is covered.
 */
export function SmallSwing(props: SmallSwingProps): ReactNode {
  const isFocused = useIsFocused();
  const [visibleProps, setVisibleProps] = useState<SmallSwingProps | null>(null);
  const showLatestSwing = useEffectEvent(() => setVisibleProps(props));
  useEffect(() => {
    if (!isFocused) return undefined;
    const frameId = requestAnimationFrame(() => showLatestSwing());
    return () => cancelAnimationFrame(frameId);
  }, [isFocused, props.motion]);
  return useMemo(() => visibleProps && <AutoplayingSwing {...visibleProps} />, [visibleProps]);
}

function AutoplayingSwing({ isRotatable, ...swing }: SmallSwingProps): ReactNode {
  const scene = useScene(swing);
  const { timeMs } = usePlayback(scene);
  const { orbit, gesture } = useOrbit(scene);
  const view = (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <FittedSwing
        scene={scene}
        orbit={orbit}
        timeMs={timeMs}
        hasStadium={false}
        padding={PADDING}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
  return isRotatable ? <GestureDetector gesture={gesture}>{view}</GestureDetector> : view;
}
