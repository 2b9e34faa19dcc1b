import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName } from '../../components/ui';
import { useColors } from '../../hooks/useTheme';
import { getTint, radii, spacing } from '../../theme';

interface InfoRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  body: string;
  trailingIcon?: IconName;
}

export function InfoRow({ icon, title, subtitle, body, trailingIcon }: InfoRowProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={[styles.badge, { backgroundColor: getTint(colors.primaryForeground) }]}>
          <Icon name={icon} color="primaryForeground" />
        </View>
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle && (
            <AppText variant="footnote" color="primaryForeground">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailingIcon && <Icon name={trailingIcon} size={16} color="foregroundSubtle" />}
      </View>
      <AppText variant="caption" color="foregroundSubtle">
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.md,
  },
  titles: { flex: 1 },
});
