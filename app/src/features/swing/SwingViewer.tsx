import type { ShotParameters } from '@cricket/core/swing/parameters';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { GUTTER, useTheme } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import { describeSwing } from './describeSwing';
import { createCamera, type Size } from './drawing/camera';
import { includeComparisonBounds } from './drawing/comparison';
import { getPalette } from './drawing/palette';
import { MarkerTags } from './MarkerTags';
import type { Scene } from './model/scene';
import { SwingCanvas } from './SwingCanvas';
import type { OrbitControl } from './useOrbit';

/** Keeps room for a tag above and below the swing. */
const TAG_CLEARANCE = 38;

interface SwingViewerProps extends Size {
  scene: Scene;
  comparison?: Scene;
  params: ShotParameters;
  orbitControl: OrbitControl;
  timeMs: SharedValue<number>;
  /** Heights of whatever the parent lays over the top and the bottom of the view. */
  topInset: number;
  bottomInset: number;
}

/** The full scene, which a drag turns and a pinch zooms. */
export function SwingViewer(props: SwingViewerProps): ReactNode {
  const { scene, comparison, params, timeMs, width, height, topInset, bottomInset } = props;
  const { orbit, gesture } = props.orbitControl;
  const { speedUnit } = useUser();
  const palette = getPalette(useTheme());
  const content = useMemo(
    () => ({
      scene: comparison ? includeComparisonBounds(scene, comparison) : scene,
      comparison,
      palette,
      hasStadium: true,
    }),
    [scene, comparison, palette],
  );
  const camera = useDerivedValue(() => {
    const padding = {
      top: topInset + TAG_CLEARANCE,
      bottom: bottomInset + TAG_CLEARANCE,
      horizontal: GUTTER,
    };
    return createCamera(content.scene, orbit.get(), { width, height, padding });
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="img"
        accessible
        aria-label={describeSwing({ params, hasContact: scene.hasContact }, speedUnit)}
        collapsable={false}
        style={[styles.viewer, { width, height }]}
      >
        <SwingCanvas content={content} camera={camera} timeMs={timeMs} />
        <MarkerTags
          scene={scene}
          camera={camera}
          params={params}
          minY={topInset}
          maxY={height - bottomInset}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewer: { overflow: 'hidden' } });
