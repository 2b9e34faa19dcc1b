import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useTheme';
import { radii, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
  color?: ColorName;
  height?: number;
}

/** Decorative: the figure beside it carries the value. */
export function ProgressBar({ share, color = 'primaryForeground', height = 6 }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.min(Math.max(share, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors.outline }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
});
