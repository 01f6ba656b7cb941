import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

/** The size is null until the first layout. A hidden view, which reports no area, keeps its last size. */
export function useLayoutSize(): [size: Size | null, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width * height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  return [size, updateSize];
}
