import { useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useTheme } from '../../ui/theme';
import { createCamera, type Camera, type Orbit, type Viewport } from './drawing/camera';
import { includeComparisonBounds } from './drawing/comparison';
import type { SceneContent } from './drawing/composeFrame';
import { getPalette } from './drawing/palette';

export interface SceneView {
  content: DerivedValue<SceneContent>;
  camera: DerivedValue<Camera>;
}

/**
 * Holds a scene and its camera on the UI thread. Worklets read the scene from `content`, because
 * each one that captured it would copy its thousands of values again.
 */
export function useSceneView(
  { scene, comparison, hasStadium }: Omit<SceneContent, 'palette'>,
  orbit: DerivedValue<Orbit>,
  { width, height, padding: { top, bottom, horizontal } }: Viewport,
): SceneView {
  const palette = getPalette(useTheme());
  const boundedScene = useMemo(
    () => (comparison ? includeComparisonBounds(scene, comparison) : scene),
    [scene, comparison],
  );
  const content = useDerivedValue<SceneContent>(() => ({
    scene: boundedScene,
    comparison,
    palette,
    hasStadium,
  }));
  // Captures the viewport as numbers, so that a render with an equal viewport draws nothing.
  const camera = useDerivedValue(() =>
    createCamera(content.get().scene, orbit.get(), {
      width,
      height,
      padding: { top, bottom, horizontal },
    }),
  );
  return { content, camera };
}
