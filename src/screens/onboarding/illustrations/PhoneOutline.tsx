import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../../hooks/useTheme';
import { radii, spacing } from '../../../theme';

/** Inside the bezel. */
export const PHONE_SCREEN_SIZE = { width: 168, height: 312 };

const BEZEL_WIDTH = 4;

/** A phone standing on an Artboard, `left` from its edge. */
export function PhoneOutline({ left, children }: PropsWithChildren<{ left: number }>) {
  const colors = useColors();
  return (
    <View style={[styles.phone, { left, borderColor: colors.mapRoad }]}>
      <View style={[PHONE_SCREEN_SIZE, { backgroundColor: colors.mapLand }]}>{children}</View>
      <View style={[styles.camera, { backgroundColor: colors.mapRoad }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: {
    position: 'absolute',
    top: 10,
    borderWidth: BEZEL_WIDTH,
    borderRadius: 32,
    overflow: 'hidden',
  },
  camera: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 44,
    height: 12,
    borderRadius: radii.full,
  },
});
