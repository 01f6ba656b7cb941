import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import { useLayoutSize } from '../../ui/useLayoutSize';
import type { Orbit, Size, Viewport } from './drawing/camera';
import type { Scene } from './model/scene';
import { SwingCanvas } from './SwingCanvas';
import { useSceneView } from './useSceneView';

interface FittedSwingProps extends Pick<Viewport, 'padding'> {
  scene: Scene;
  orbit: DerivedValue<Orbit>;
  timeMs: SharedValue<number>;
  hasStadium: boolean;
  style: StyleProp<ViewStyle>;
}

/** The scene without tags, fitted to whatever size `style` gives it. */
export function FittedSwing(props: FittedSwingProps): ReactNode {
  const [size, onLayout] = useLayoutSize();
  return (
    <View aria-hidden onLayout={onLayout} style={props.style}>
      {size && <SizedSwing {...props} {...size} />}
    </View>
  );
}

function SizedSwing({
  scene,
  orbit,
  timeMs,
  hasStadium,
  width,
  height,
  padding,
}: FittedSwingProps & Size): ReactNode {
  const view = useSceneView({ scene, hasStadium }, orbit, { width, height, padding });
  return <SwingCanvas {...view} timeMs={timeMs} />;
}
