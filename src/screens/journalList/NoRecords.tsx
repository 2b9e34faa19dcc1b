import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, EmptyState, Icon } from '../../components/ui';
import { useStrings } from '../../hooks/useStrings';
import { spacing } from '../../theme';

export function NoRecords() {
  const router = useRouter();
  const { list } = useStrings().journal;
  return (
    <View style={styles.container}>
      <EmptyState icon="book-outline" title={list.emptyTitle} body={list.emptyBody}>
        <Button icon="navigate" label={list.pickRoad} onPress={() => router.dismissTo('/')} />
      </EmptyState>
      <View style={styles.privacyNote}>
        <Icon name="lock-closed-outline" size={14} color="foregroundSubtle" />
        <AppText variant="caption" color="foregroundSubtle" style={styles.privacyText}>
          {list.privacyNote}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
