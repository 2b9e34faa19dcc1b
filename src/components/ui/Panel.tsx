import { View, type ViewProps } from 'react-native';

import { useColors } from '../../hooks/useTheme';
import { radii } from '../../theme';

/** The hairline card's style, for a Touchable that looks like a Panel. */
export function usePanelStyle() {
  const colors = useColors();
  return {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radii.lg,
    overflow: 'hidden',
  } as const;
}

/** A hairline card. */
export function Panel({ style, ...viewProps }: ViewProps) {
  return <View style={[usePanelStyle(), style]} {...viewProps} />;
}
