import type { ComponentProps } from 'react';
import { Text } from 'react-native';

import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface HeadlineProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  /** A locale string whose accent phrase is marked with asterisks: "Pick a *road*". */
  text: string;
}

export function Headline({ text, variant = 'title', ...textProps }: HeadlineProps) {
  const colors = useColors();
  const [before, accent, after] = text.split('*');
  return (
    <AppText role="heading" variant={variant} {...textProps}>
      {before}
      <Text style={{ color: colors.primaryForeground }}>{accent}</Text>
      {after}
    </AppText>
  );
}
