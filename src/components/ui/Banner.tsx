import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MIN_TARGET_SIZE, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { Touchable } from './Touchable';

/** A banner must leave room for the card or the list beneath it. */
const MAX_FONT_SCALE = 1.5;

interface BannerProps {
  icon: IconName;
  message: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, message, color = 'market', action, style }: BannerProps) {
  const isStacked = useHasLargeText();
  return (
    <Panel aria-live="polite" style={[styles.banner, !isStacked && styles.row, style]}>
      <View style={[styles.content, !isStacked && styles.fill]}>
        <Icon name={icon} size={18} color={color} />
        <AppText
          variant="label"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.fill}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 40 },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  fill: { flex: 1 },
  action: {
    justifyContent: 'center',
    alignItems: 'flex-end',
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingRight: spacing.md,
  },
});
