import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';

import { usePosterCapture } from '../../components/journal/usePosterCapture';
import { showErrorToast, showSuccessToast } from '../../components/ui';
import type { TripRecord } from '../../domain/trips/tripRecord';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import type { Strings } from '../../i18n';
import { saveJournal, type JournalDraft } from '../../store/records/recordThunks';

type SaveResult = keyof Strings['journal']['saveResults'];

interface JournalSaveOptions {
  /** The first save of a trip also adds its poster to Photos. */
  isFirstSave: boolean;
  onSaved: () => void;
}

/** Saves the draft and its poster, then opens the record. The caller renders `offscreenPoster`. */
export function useJournalSave(record: TripRecord, { isFirstSave, onSaved }: JournalSaveOptions) {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { photoLibrary, device } = useServices();
  const { common, journal } = useStrings();
  const { capturePoster, offscreenPoster } = usePosterCapture(record);
  const tripId = record.trip.id;

  async function exportToPhotos(posterUri: string): Promise<SaveResult> {
    try {
      return (await photoLibrary.savePhoto(posterUri)) === 'saved' ? 'exported' : 'denied';
    } catch {
      return 'exportFailed';
    }
  }

  async function savePoster({ title, notes }: JournalDraft): Promise<SaveResult> {
    try {
      const posterSourceUri = await capturePoster(title);
      await dispatch(saveJournal(tripId, { title, notes, posterSourceUri }));
      return isFirstSave ? await exportToPhotos(posterSourceUri) : 'saved';
    } catch {
      return 'posterFailed';
    }
  }

  const { run, isRunning } = useAsyncAction(async (draft: JournalDraft) => {
    Keyboard.dismiss();
    // The text is stored first, so that neither a failed capture nor a kill during it loses any.
    await dispatch(saveJournal(tripId, draft));
    const result = await savePoster(draft);

    const showToast =
      result === 'saved' || result === 'exported' ? showSuccessToast : showErrorToast;
    showToast(journal.saveResults[result]);
    device.playHaptic('success');
    onSaved();
    // Returns to the detail screen when it opened the editor, and replaces the editor otherwise.
    router.dismissTo({ pathname: '/records/[id]', params: { id: tripId } });
  }, common.writeFailed);

  return { save: run, isSaving: isRunning, offscreenPoster };
}
