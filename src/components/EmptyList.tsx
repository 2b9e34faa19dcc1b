import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '../hooks/useStrings';
import { spacing } from '../theme';
import { AppText, Button, EmptyState, Icon, type IconName } from './ui';

interface EmptyListProps {
  icon: IconName;
  title: string;
  body: string;
  privacyNote: string;
}

/** The empty state of a list that trips fill. */
export function EmptyList({ privacyNote, ...emptyStateProps }: EmptyListProps) {
  const router = useRouter();
  const { common } = useStrings();
  return (
    <View style={styles.container}>
      <EmptyState {...emptyStateProps}>
        <Button icon="navigate" label={common.pickRoad} onPress={() => router.dismissTo('/')} />
      </EmptyState>
      <View style={styles.privacyNote}>
        <Icon name="lock-closed-outline" size={14} color="foregroundSubtle" />
        <AppText variant="caption" color="foregroundSubtle" style={styles.privacyText}>
          {privacyNote}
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
