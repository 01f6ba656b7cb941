import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.1;

/** Whether the system font scale is too large for layouts that put several texts in one row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
