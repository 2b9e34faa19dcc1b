import { Redirect, useRouter } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CoverImage } from '../../components/journal/CoverImage';
import { PosterCard } from '../../components/journal/PosterCard';
import { RecordLoader } from '../../components/journal/RecordLoader';
import { Section } from '../../components/journal/Section';
import { StopList } from '../../components/journal/StopList';
import { TripFigures } from '../../components/journal/TripFigures';
import { TripMap } from '../../components/journal/TripMap';
import { usePosterExport } from '../../components/journal/usePosterExport';
import { useRecordDeletion } from '../../components/journal/useRecordDeletion';
import { useTrack } from '../../components/journal/useTrack';
import { AppText, Button, Panel, Screen } from '../../components/ui';
import type { Journal, TripRecord } from '../../domain/trips/tripRecord';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { spacing } from '../../theme';

const COVER_ASPECT_RATIO = 4 / 3;
const MAP_HEIGHT = 268;

function JournalDetail({ record, journal }: { record: TripRecord; journal: Journal }) {
  const router = useRouter();
  const { files } = useServices();
  const { format, journal: strings } = useStrings();
  const track = useTrack(record);
  const { exportPoster, isExporting, offscreenPoster } = usePosterExport(record);
  const { requestDeletion, isDeleting, deletionDialog } = useRecordDeletion(record.trip.id);
  const params = { id: record.trip.id };
  const map = <TripMap track={track} visits={record.visits} height={MAP_HEIGHT} />;

  return (
    <Screen
      title={format.date(record.trip.startedAt)}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon="create-outline"
            label={strings.record.edit}
            onPress={() => router.navigate({ pathname: '/records/[id]/edit', params })}
          />
          <Button
            icon="image-outline"
            label={strings.poster.view}
            onPress={() => router.navigate({ pathname: '/records/[id]/poster', params })}
            style={styles.mainAction}
          />
        </View>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.lead}>
          {journal.coverUri ? (
            <Panel>
              <CoverImage
                uri={files.getUri(journal.coverUri)}
                label={strings.record.cover}
                aspectRatio={COVER_ASPECT_RATIO}
              />
            </Panel>
          ) : (
            map
          )}
          <AppText role="heading" variant="title">
            {journal.title}
          </AppText>
          <TripFigures record={record} />
        </View>
        {journal.notes !== '' && <AppText selectable>{journal.notes}</AppText>}
        {journal.coverUri && <Section title={strings.record.path}>{map}</Section>}
        {record.visits.length > 0 && (
          <Section title={strings.record.stops}>
            <StopList visits={record.visits} />
          </Section>
        )}
        <PosterCard
          record={record}
          track={track}
          title={journal.title}
          isExporting={isExporting}
          onExport={() => exportPoster(journal.title)}
        />
        <Button
          variant="destructive"
          size="regular"
          icon="trash-outline"
          label={strings.deletion.action}
          isLoading={isDeleting}
          onPress={requestDeletion}
        />
      </ScrollView>
      {deletionDialog}
      {offscreenPoster}
    </Screen>
  );
}

/** A trip that was never saved has nothing to read yet, so its link opens the editor. */
function DetailOrEditor({ record }: { record: TripRecord }) {
  if (record.journal) return <JournalDetail record={record} journal={record.journal} />;
  return <Redirect href={{ pathname: '/records/[id]/edit', params: { id: record.trip.id } }} />;
}

export function JournalDetailScreen() {
  return <RecordLoader Content={DetailOrEditor} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.md, paddingTop: spacing.sm },
  lead: { gap: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
});
