import { StyleSheet } from 'react-native';

import { useColors } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, radii, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isLabelVisible?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isLabelVisible = false,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        isLabelVisible && styles.labelled,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <Icon name={icon} size={isLabelVisible ? 18 : 22} color={color} />
      {isLabelVisible && (
        <AppText variant="label" color={color} allowFontScaling={false}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  labelled: { gap: 6, paddingHorizontal: 12 },
});
