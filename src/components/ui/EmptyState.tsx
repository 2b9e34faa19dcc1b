import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useTheme';
import { getTint, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  body?: string;
}

/** An empty, blocked or failed state. `children` say what to do next. */
export function EmptyState({ icon, title, body, children }: EmptyStateProps) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: getTint(colors.primaryForeground) }]}>
        <Icon name={icon} size={28} color="primaryForeground" />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {body && (
        <AppText variant="caption" color="foregroundSubtle" align="center">
          {body}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
  actions: { minWidth: 200, gap: spacing.md, marginTop: spacing.md },
});
