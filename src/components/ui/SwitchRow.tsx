import { StyleSheet, Switch, View } from 'react-native';

import { useColors } from '../../hooks/useTheme';
import { spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the Switch inside only shows its value. */
export function SwitchRow({ icon, iconColor, label, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon name={icon} color={iconColor} />
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.onPrimary}
          trackColor={{ true: colors.primary, false: colors.mapRoad }}
          ios_backgroundColor={colors.mapRoad}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56 },
  label: { flex: 1, paddingVertical: spacing.sm },
  indicator: { pointerEvents: 'none' },
});
