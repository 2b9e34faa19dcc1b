import { createContext, use, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../domain/geo/viewport';
import { useLayoutSize } from '../hooks/useLayoutSize';

const ScreenSizeContext = createContext<Size>({ width: 0, height: 0 });

/** Measures the navigator once, so that each screen has its size on its first render. */
export function ScreenSizeProvider({ children }: PropsWithChildren) {
  const { size, onLayout } = useLayoutSize();
  return (
    <View style={styles.fill} onLayout={onLayout}>
      <ScreenSizeContext value={size}>{children}</ScreenSizeContext>
    </View>
  );
}

export function useScreenSize(): Size & { isLandscape: boolean } {
  const size = use(ScreenSizeContext);
  return { ...size, isLandscape: size.width > size.height };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
