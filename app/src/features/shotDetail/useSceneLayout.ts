import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../ui/theme';
import { useLayoutSize } from '../../ui/useLayoutSize';
import type { Size } from '../swing/drawing/camera';

/** The header and the toolbar, until the scroll view between them is measured. */
const ESTIMATED_BARS_HEIGHT = 105;
const CONTROLS_HEIGHT = 134;
const MIN_SCENE_HEIGHT = 248;
/** One band of the parameter grid. Only its text grows with the font scale. */
const BAND = { textHeight: 54, comparisonTextHeight: 18, spacing: 10, minHeight: 72 };

interface SceneLayout {
  sceneSize: Size;
  /** The scroll offset that brings the parameter grid to the top. */
  gridOffset: number;
  onScrollViewLayout: (event: LayoutChangeEvent) => void;
}

/** Sizes the 3D scene so that the first screen ends under a whole band: the second if it fits, or else the first. */
export function useSceneLayout(hasComparison: boolean): SceneLayout {
  const { width, height: windowHeight, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [scrollViewSize, onScrollViewLayout] = useLayoutSize();
  const visibleHeight =
    scrollViewSize?.height ?? windowHeight - insets.top - insets.bottom - ESTIMATED_BARS_HEIGHT;

  const textHeight = BAND.textHeight + (hasComparison ? BAND.comparisonTextHeight : 0);
  const bandHeight = Math.max(BAND.minHeight, textHeight * fontScale + BAND.spacing);
  const freeHeight = visibleHeight - CONTROLS_HEIGHT;
  const bandCount = freeHeight - 2 * bandHeight >= MIN_SCENE_HEIGHT ? 2 : 1;
  const height = Math.max(MIN_SCENE_HEIGHT, Math.round(freeHeight - bandCount * bandHeight));
  return {
    sceneSize: { width, height },
    gridOffset: height + CONTROLS_HEIGHT - SPACING.sm,
    onScrollViewLayout,
  };
}
