import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useTheme';
import { getTint, radii, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function Pill({ label, icon, color = 'primaryForeground' }: PillProps) {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
