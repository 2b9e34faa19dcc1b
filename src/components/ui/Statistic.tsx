import { View } from 'react-native';

import type { ColorName, TextVariant } from '../../theme';
import { AppText } from './AppText';

interface StatisticProps {
  value: string;
  caption: string;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center';
  maxFontScale?: number;
}

/** A big figure over a small caption. */
export function Statistic({
  value,
  caption,
  variant = 'title',
  color,
  align,
  maxFontScale = 1.4,
}: StatisticProps) {
  return (
    <View accessible aria-label={`${value} ${caption}`}>
      <AppText
        isFigure
        variant={variant}
        color={color}
        align={align}
        maxFontSizeMultiplier={maxFontScale}
      >
        {value}
      </AppText>
      <AppText
        variant="caption"
        color="foregroundSubtle"
        align={align}
        maxFontSizeMultiplier={maxFontScale}
      >
        {caption}
      </AppText>
    </View>
  );
}
