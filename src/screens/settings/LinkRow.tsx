import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '../../components/ui';
import { spacing, type ColorName } from '../../theme';

interface LinkRowProps {
  icon: IconName;
  label: string;
  value?: string;
  valueColor?: ColorName;
  hint?: string;
  onPress: () => void;
}

/** A row that leads elsewhere. `value` wraps beneath `label` when the two do not fit on a line. */
export function LinkRow({
  icon,
  label,
  value,
  valueColor = 'foregroundSubtle',
  hint,
  onPress,
}: LinkRowProps) {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color="foregroundSubtle" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" style={styles.text}>
          {label}
        </AppText>
        {value && (
          <AppText variant="caption" color={valueColor} style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={16} color="foregroundSubtle" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
