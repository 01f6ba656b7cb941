import { useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { useTheme } from '../../ui/theme';
import { createCamera, type Orbit, type Size, type Viewport } from './drawing/camera';
import { getPalette } from './drawing/palette';
import type { Scene } from './model/scene';
import { SwingCanvas } from './SwingCanvas';
import { useLayoutSize } from './useLayoutSize';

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
  const palette = getPalette(useTheme());
  const content = useMemo(() => ({ scene, palette, hasStadium }), [scene, palette, hasStadium]);
  const camera = useDerivedValue(() =>
    createCamera(scene, orbit.get(), { width, height, padding }),
  );
  return <SwingCanvas content={content} camera={camera} timeMs={timeMs} />;
}
