import { useCallback, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Size } from '../domain/geo/viewport';

/** Measures the view that receives `onLayout`. Until its first layout, `size` is the window's. */
export function useLayoutSize() {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width, height });
  const [isMeasured, setIsMeasured] = useState(false);

  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another screen covers can report an empty layout.
    if (layout.width === 0 || layout.height === 0) return;
    setIsMeasured(true);
    setSize((current) =>
      current.width === layout.width && current.height === layout.height
        ? current
        : { width: layout.width, height: layout.height },
    );
  }, []);

  return { size, isMeasured, onLayout };
}
