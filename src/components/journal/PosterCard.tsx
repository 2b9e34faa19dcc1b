import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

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
  return (
    <Panel style={styles.card}>
      <FramedPoster {...posterProps} width={THUMBNAIL_WIDTH} />
      <View style={styles.text}>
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
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 12 },
  text: { flex: 1, gap: spacing.xs },
  description: { marginBottom: spacing.sm },
});
