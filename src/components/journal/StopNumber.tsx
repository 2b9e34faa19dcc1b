import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useTheme';
import { radii } from '../../theme';
import { AppText } from '../ui';

const SIZE = 24;

/** Ties a marker on the map to its row in the list of stops. */
export function StopNumber({ index }: { index: number }) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: colors.foreground, borderColor: colors.surface }]}
    >
      <AppText variant="label" color="background" allowFontScaling={false} style={styles.number}>
        {index + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
  },
  number: { fontSize: 12, lineHeight: 16 },
});
