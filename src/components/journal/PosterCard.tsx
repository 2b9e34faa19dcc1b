import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStrings } from '../../hooks/useStrings';
import { spacing } from '../../theme';
import { AppText, Button, Panel } from '../ui';
import { FramedPoster } from './FramedPoster';

const THUMBNAIL_WIDTH = 104;

interface PosterCardProps extends Omit<ComponentProps<typeof FramedPoster>, 'width'> {
  isExporting: boolean;
  onExport: () => void;
}

export function PosterCard({ isExporting, onExport, ...posterProps }: PosterCardProps) {
  const { poster } = useStrings().journal;
  const isStacked = useHasLargeText();
  return (
    <Panel style={[styles.card, !isStacked && styles.row]}>
      <FramedPoster {...posterProps} width={THUMBNAIL_WIDTH} />
      <View style={[styles.text, !isStacked && styles.fill]}>
        <AppText role="heading" variant="bodyStrong">
          {poster.title}
        </AppText>
        <AppText variant="caption" color="foregroundSubtle" style={styles.description}>
          {poster.description}
        </AppText>
        <Button
          variant="secondary"
          size="regular"
          label={poster.export}
          isLoading={isExporting}
          onPress={onExport}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: spacing.xs },
  fill: { flex: 1 },
  description: { marginBottom: spacing.sm },
});
