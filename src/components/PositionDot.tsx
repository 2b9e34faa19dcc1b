import { StyleSheet, View } from 'react-native';

import { useStrings } from '../hooks/useStrings';
import { useColors } from '../hooks/useTheme';
import { radii } from '../theme';

const POSITION_DOT_SIZE = 44;

export function PositionDot() {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={useStrings().home.yourPosition}
      style={[styles.halo, { backgroundColor: `${colors.primary}40` }]}
    >
      <View
        style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.onPrimary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: POSITION_DOT_SIZE,
    height: POSITION_DOT_SIZE,
    borderRadius: radii.full,
  },
  dot: { width: 20, height: 20, borderWidth: 3, borderRadius: radii.full },
});
