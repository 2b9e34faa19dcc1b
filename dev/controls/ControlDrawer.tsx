import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '../../src/components/ui';
import { useColors } from '../../src/hooks/useTheme';
import { radii, spacing } from '../../src/theme';
import { ControlPanel } from './ControlPanel';

/** On a phone, the controls open from a handle in the screens' side margin. */
export function ControlDrawer() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Touchable
        testID="simulator-handle"
        aria-label="Open the simulator"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={[styles.grip, { backgroundColor: colors.foregroundSubtle }]} />
      </Touchable>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
      <Pressable
        role="button"
        aria-label="Close the simulator"
        onPress={() => setIsOpen(false)}
        style={styles.backdrop}
      />
      <View style={[styles.sheet, { marginBottom: bottom + spacing.sm }]}>
        <ControlPanel />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '30%',
    width: spacing.md,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 5, height: 48, borderRadius: radii.full, opacity: 0.6 },
  backdrop: { flex: 1 },
  sheet: { flex: 2, marginHorizontal: spacing.sm },
});
