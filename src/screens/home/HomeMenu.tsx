import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/ui';
import { useStrings } from '../../hooks/useStrings';
import { spacing } from '../../theme';

/** A narrow phone has no room for the two labels. */
export function HomeMenu({ isCompact }: { isCompact: boolean }) {
  const router = useRouter();
  const { home } = useStrings();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.menu,
        { top: top + spacing.sm, left: left + spacing.md, right: right + spacing.md },
      ]}
    >
      <IconButton
        icon="book-outline"
        label={home.records}
        isLabelVisible={!isCompact}
        onPress={() => router.navigate('/records')}
      />
      <IconButton
        icon="grid-outline"
        label={home.collection}
        isLabelVisible={!isCompact}
        onPress={() => router.navigate('/collection')}
      />
      <View style={styles.spacer} />
      <IconButton
        icon="bookmark-outline"
        label={home.savedPlaces}
        onPress={() => router.navigate('/saved')}
      />
      <IconButton
        icon="settings-outline"
        label={home.settings}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', flexDirection: 'row', gap: 6, pointerEvents: 'box-none' },
  spacer: { flex: 1, pointerEvents: 'none' },
});
