import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The header, the swing controls, the parameter grid and the pager, at the default font scale. */
const RESERVED_HEIGHT = 380;
/** The line that a comparison adds to each band of the parameter grid. */
const COMPARISON_LINES_HEIGHT = 22;
const MIN_SCENE_HEIGHT = 280;

/** Returns the height of the 3D scene that leaves all 11 parameters visible, where the display allows. */
export function useSceneHeight(hasComparison: boolean): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const reservedHeight = RESERVED_HEIGHT + (hasComparison ? COMPARISON_LINES_HEIGHT : 0);
  const freeHeight = height - insets.top - insets.bottom - reservedHeight;
  return Math.max(MIN_SCENE_HEIGHT, Math.round(freeHeight));
}
