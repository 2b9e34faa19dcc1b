import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, message, color = 'market', action, style }: BannerProps) {
  return (
    <Panel aria-live="polite" style={[styles.banner, style]}>
      <View style={styles.content}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="label" color={color} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label">{action.label}</AppText>
        </Touchable>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', minHeight: 40 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  message: { flex: 1 },
  action: {
    justifyContent: 'center',
    alignItems: 'flex-end',
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingRight: spacing.md,
  },
});
