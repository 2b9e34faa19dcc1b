import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '../../hooks/useTheme';
import { MOTION_DURATION_MS, radii, spacing, type ColorName } from '../../theme';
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

const THUMB_TRAVEL = 20;

/** The whole row is one switch, so that its target is wide enough to hit in a car. */
export function SwitchRow({ icon, iconColor, label, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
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
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.mapRoad }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56 },
  label: { flex: 1, paddingVertical: spacing.sm },
  track: { width: 30 + THUMB_TRAVEL, padding: 3, borderRadius: radii.full },
  thumb: { width: 24, height: 24, borderRadius: radii.full },
});
