import { StyleSheet, View } from 'react-native';

import { FramedPoster } from '../../components/journal/FramedPoster';
import { RecordLoader } from '../../components/journal/RecordLoader';
import { getRecordTitle } from '../../components/journal/recordTitle';
import { TrackPlaceholder } from '../../components/journal/TripMap';
import { usePosterExport } from '../../components/journal/usePosterExport';
import { useTrack } from '../../components/journal/useTrack';
import { POSTER_ASPECT_RATIO } from '../../components/poster/Poster';
import { Button, Screen } from '../../components/ui';
import type { TripRecord } from '../../domain/trips/tripRecord';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStrings } from '../../hooks/useStrings';
import { spacing } from '../../theme';

function PosterViewer({ record }: { record: TripRecord }) {
  const strings = useStrings();
  const track = useTrack(record);
  const { exportPoster, isExporting, offscreenPoster } = usePosterExport(record);
  const { size, isMeasured, onLayout } = useLayoutSize();
  const title = getRecordTitle(record, strings);
  const width = Math.min(size.width, size.height * POSTER_ASPECT_RATIO);

  return (
    <Screen
      title={strings.journal.poster.title}
      footer={
        <Button
          icon="download-outline"
          label={strings.journal.poster.export}
          isLoading={isExporting}
          isDisabled={!track.points}
          onPress={() => exportPoster(title)}
        />
      }
    >
      <View onLayout={onLayout} style={styles.stage}>
        {!track.points && <TrackPlaceholder track={track} />}
        {track.points && isMeasured && (
          <FramedPoster record={record} track={track} title={title} width={width} />
        )}
      </View>
      {offscreenPoster}
    </Screen>
  );
}

export function PosterScreen() {
  return <RecordLoader Content={PosterViewer} />;
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.md,
    marginVertical: spacing.sm,
  },
});
