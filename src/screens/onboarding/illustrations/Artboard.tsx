import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

export const ARTBOARD_SIZE = { width: 340, height: 340 };

const MAX_SCALE = 1.15;

/** Scales a drawing laid out at ARTBOARD_SIZE to fit its parent. */
export function Artboard({ children }: PropsWithChildren) {
  const { size, isMeasured, onLayout } = useLayoutSize();
  const scale = Math.min(
    size.width / ARTBOARD_SIZE.width,
    size.height / ARTBOARD_SIZE.height,
    MAX_SCALE,
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]} onLayout={onLayout}>
      {isMeasured && <View style={[ARTBOARD_SIZE, { transform: [{ scale }] }]}>{children}</View>}
    </View>
  );
}

/** Text that is part of a drawing, and so ignores the font scale. */
export function ArtboardText(props: ComponentProps<typeof AppText>) {
  return <AppText allowFontScaling={false} {...props} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
