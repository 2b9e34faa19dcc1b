import { useRouter } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText, Divider, Icon, Screen, Touchable, useBottomPadding } from '../../components/ui';
import { useStrings } from '../../hooks/useStrings';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import { LICENSED_WORKS } from './licenses';

/** Enough rows to fill a tall phone. */
const INITIAL_ROW_COUNT = 16;

function LicenseRow({ name, license }: { name: string; license: string }) {
  const router = useRouter();
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/settings/license', params: { name } })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="footnote" color="foregroundSubtle">
          {license}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="foregroundSubtle" />
    </Touchable>
  );
}

export function LicenseListScreen() {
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
        renderItem={({ item }) => <LicenseRow name={item.name} license={item.license} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md },
  intro: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TARGET_SIZE },
  texts: { flex: 1, paddingVertical: spacing.sm },
});
