import { useWindowDimensions } from 'react-native';

/** In points, at a font scale of 1. */
const MIN_WINDOW_HEIGHT = 480;

/** False when large text and an illustration together would push the main action out of view. */
export function useCanShowIllustration(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height >= MIN_WINDOW_HEIGHT * fontScale;
}
