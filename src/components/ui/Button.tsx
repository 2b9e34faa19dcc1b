import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, radii, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface VariantColors {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { text: 'onPrimary', fill: 'primary' },
  secondary: { text: 'foreground', fill: 'surfaceRaised', border: 'outline' },
  destructive: { text: 'destructive', fill: 'surfaceRaised', border: 'outline' },
  plain: { text: 'foregroundSubtle' },
} satisfies Record<string, VariantColors>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { text, fill, border }: VariantColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} color={text} />}
      <AppText
        variant="bodyStrong"
        color={text}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: MIN_TARGET_SIZE, borderRadius: radii.md },
  large: { minHeight: 56, borderRadius: radii.lg },
  label: { flexShrink: 1 },
});
