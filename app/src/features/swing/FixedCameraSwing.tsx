import { useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { useTheme } from '../../ui/theme';
import { createCamera, type Orbit, type Size, type Viewport } from './drawing/camera';
import { getPalette } from './drawing/palette';
import type { Scene } from './model/scene';
import { SwingCanvas } from './SwingCanvas';
import { useLayoutSize } from './useLayoutSize';

interface FixedCameraSwingProps extends Pick<Viewport, 'padding'> {
  scene: Scene;
  orbit: Orbit;
  timeMs: SharedValue<number>;
  hasStadium: boolean;
  style: StyleProp<ViewStyle>;
}

/** A decorative view of the scene that takes no gestures. */
export function FixedCameraSwing(props: FixedCameraSwingProps): ReactNode {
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
}: FixedCameraSwingProps & Size): ReactNode {
  const palette = getPalette(useTheme());
  const content = useMemo(() => ({ scene, palette, hasStadium }), [scene, palette, hasStadium]);
  const camera = useDerivedValue(() => createCamera(scene, orbit, { width, height, padding }));
  return <SwingCanvas content={content} camera={camera} timeMs={timeMs} />;
}
