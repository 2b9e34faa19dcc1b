import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { PosterCard } from '../../components/journal/PosterCard';
import { RecordLoader } from '../../components/journal/RecordLoader';
import { Section } from '../../components/journal/Section';
import { StopList } from '../../components/journal/StopList';
import { TripFigures } from '../../components/journal/TripFigures';
import { TripMap } from '../../components/journal/TripMap';
import { usePosterExport } from '../../components/journal/usePosterExport';
import { useRecordDeletion } from '../../components/journal/useRecordDeletion';
import { useTrack } from '../../components/journal/useTrack';
import { Banner, Button, Screen } from '../../components/ui';
import { isStationaryTrip } from '../../domain/journal/tripSummary';
import type { TripRecord } from '../../domain/trips/tripRecord';
import { useStrings } from '../../hooks/useStrings';
import { spacing } from '../../theme';
import { JournalFields } from './JournalFields';
import { LeaveGuard } from './LeaveGuard';
import { SaveFooter } from './SaveFooter';
import { useJournalDraft } from './useJournalDraft';
import { useJournalSave } from './useJournalSave';

const MAP_HEIGHT = 220;
/** Room between the caret and the keyboard for the field's edge and its error. */
const KEYBOARD_OFFSET = 64;

function JournalEditor({ record }: { record: TripRecord }) {
  const { common, journal: strings } = useStrings();
  const track = useTrack(record);
  const draft = useJournalDraft(record);
  // Follows the title when its field loses focus, so that typing does not redraw the poster.
  const [previewTitle, setPreviewTitle] = useState(draft.normalized.title);

  const isFinishedRef = useRef(false);
  function markFinished(): void {
    isFinishedRef.current = true;
  }
  const saving = useJournalSave(record, { isFirstSave: draft.isFirstSave, onSaved: markFinished });
  const deletion = useRecordDeletion(record.trip.id, markFinished);
  const posterExport = usePosterExport(record);
  const isBusy = saving.isSaving || deletion.isDeleting;

  return (
    <Screen
      title={draft.isFirstSave ? strings.editor.summaryTitle : strings.editor.editTitle}
      footer={
        <SaveFooter
          draft={draft}
          isSaving={saving.isSaving}
          isDisabled={deletion.isDeleting || posterExport.isExporting}
          onSave={() => saving.save(draft.normalized)}
        />
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        style={isBusy && styles.inert}
      >
        <View style={styles.summary}>
          {draft.isFirstSave && isStationaryTrip(record) && (
            <Banner
              icon="information-circle-outline"
              color="primaryForeground"
              message={strings.editor.stationaryTrip}
              action={{ label: common.delete, onPress: deletion.requestDeletion }}
            />
          )}
          <TripMap track={track} visits={record.visits} height={MAP_HEIGHT} />
          <TripFigures record={record} />
        </View>
        <JournalFields draft={draft} onTitleBlur={() => setPreviewTitle(draft.normalized.title)} />
        <Section title={strings.record.stops}>
          <StopList visits={record.visits} />
        </Section>
        <PosterCard
          record={record}
          track={track}
          title={previewTitle}
          isExporting={posterExport.isExporting}
          onExport={() => posterExport.exportPoster(draft.normalized.title)}
        />
        <Button
          variant="destructive"
          size="regular"
          icon="trash-outline"
          label={strings.deletion.action}
          isLoading={deletion.isDeleting}
          onPress={deletion.requestDeletion}
        />
      </KeyboardAwareScrollView>
      <LeaveGuard hasChanges={draft.hasChanges} isBusy={isBusy} isFinishedRef={isFinishedRef} />
      {deletion.deletionDialog}
      {saving.offscreenPoster}
      {posterExport.offscreenPoster}
    </Screen>
  );
}

export function JournalEditorScreen() {
  return <RecordLoader Content={JournalEditor} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.md, paddingTop: spacing.sm },
  summary: { gap: 12 },
  // A change made during a write would be lost when the editor closes.
  inert: { pointerEvents: 'none', opacity: 0.6 },
});
