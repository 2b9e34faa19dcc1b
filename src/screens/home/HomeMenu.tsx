import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/ui';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { spacing } from '../../theme';

/** A narrow phone has no room for the two labels. */
/** A narrower menu shows icons only. */
const MIN_LABELLED_WIDTH = { ko: 280, en: 326 };

export function HomeMenu() {
  const router = useRouter();
  const { home } = useStrings();
  const language = useLanguage();
  const { top, left } = useSafeAreaInsets();
  const { size, onLayout } = useLayoutSize();
  const isLabelVisible = size.width >= MIN_LABELLED_WIDTH[language];
  return (
    <View
      onLayout={onLayout}
      style={[styles.menu, { top: top + spacing.sm, left: left + spacing.md, right: spacing.md }]}
    >
      <IconButton
        icon="book-outline"
        label={home.records}
        isLabelVisible={isLabelVisible}
        onPress={() => router.navigate('/records')}
      />
      <IconButton
        icon="grid-outline"
        label={home.collection}
        isLabelVisible={isLabelVisible}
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
  menu: { position: 'absolute', flexDirection: 'row', gap: spacing.xs, pointerEvents: 'box-none' },
  spacer: { flex: 1, pointerEvents: 'none' },
});
