import { useRouter } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';

import { AppText, Divider, Screen, useBottomPadding } from '../../components/ui';
import { useStrings } from '../../hooks/useStrings';
import { spacing } from '../../theme';
import { LinkRow } from '../settings/LinkRow';
import { LICENSED_WORKS } from './licenses';

/** Enough rows to fill a tall phone. */
const INITIAL_ROW_COUNT = 16;

export function LicenseListScreen() {
  const router = useRouter();
  const strings = useStrings().about.licenses;
  const paddingBottom = useBottomPadding();
  return (
    <Screen title={strings.title}>
      <FlatList
        data={LICENSED_WORKS}
        keyExtractor={({ name }) => name}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={
          <AppText color="foregroundSubtle" style={styles.intro}>
            {strings.intro(LICENSED_WORKS.length)}
          </AppText>
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { name, license } }) => (
          <LinkRow
            label={name}
            value={license}
            onPress={() => router.navigate({ pathname: '/settings/license', params: { name } })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md },
  intro: { paddingVertical: spacing.md },
});
