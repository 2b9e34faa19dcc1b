import { Text, type TextProps, type TextStyle } from 'react-native';

import { useColors } from '../../hooks/useTheme';
import { textVariants, type ColorName, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Tabular numerals, for a figure that changes or lines up with others. */
  isFigure?: boolean;
}

const FIGURE_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

/** Large text grows less than body text, as in the system's own type scale. */
function getMaxFontScale(fontSize: number): number {
  if (fontSize >= 32) return 1.2;
  return fontSize >= 22 ? 1.5 : 2;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  align,
  isFigure = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const variantStyle = textVariants[variant];
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        isFigure && FIGURE_STYLE,
        style,
      ]}
      {...textProps}
    />
  );
}
