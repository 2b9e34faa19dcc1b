import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Panel } from '../../../components/ui';
import { useStrings } from '../../../hooks/useStrings';
import { useColors } from '../../../hooks/useTheme';
import { radii, spacing } from '../../../theme';
import { ArtboardText } from './Artboard';

const WAVE_BAR_HEIGHTS = [8, 18, 26, 14, 20];

/** An announcement, as the voice says it. */
export function SpeechBubble({ style }: { style: StyleProp<ViewStyle> }) {
  const { example } = useStrings().onboarding;
  const colors = useColors();
  return (
    <Panel style={[styles.bubble, { backgroundColor: colors.surfaceRaised }, style]}>
      <View style={[styles.wave, { backgroundColor: colors.primary }]}>
        {WAVE_BAR_HEIGHTS.map((height) => (
          <View key={height} style={[styles.bar, { height, backgroundColor: colors.onPrimary }]} />
        ))}
      </View>
      <View style={styles.text}>
        <ArtboardText variant="label">{example.placeName}</ArtboardText>
        <ArtboardText variant="footnote" color="foregroundSubtle">
          {example.announcement}
        </ArtboardText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: 232,
    padding: 12,
    borderRadius: radii.xl,
  },
  wave: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    width: 44,
    height: 44,
    borderRadius: radii.full,
  },
  bar: { width: 3, borderRadius: radii.full },
  text: { flex: 1 },
});
