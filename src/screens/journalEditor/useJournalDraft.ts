import { useState } from 'react';

import { getDefaultTitle } from '../../components/journal/recordTitle';
import { isWithinLimits, normalizeText } from '../../domain/journal/journalText';
import type { TripRecord } from '../../domain/trips/tripRecord';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import type { JournalDraft } from '../../store/records/recordThunks';
import { useCoverPicker } from './useCoverPicker';

/** The editor's fields, which start from the record as it was when the editor opened. */
export function useJournalDraft(record: TripRecord) {
  const { files } = useServices();
  const defaultTitle = getDefaultTitle(record, useStrings());
  const [initial] = useState(() => ({
    title: record.journal?.title ?? defaultTitle,
    notes: record.journal?.notes ?? '',
    coverUri: record.journal?.coverUri ? files.getUri(record.journal.coverUri) : null,
    isFirstSave: record.journal === null,
  }));
  const [title, setTitle] = useState(initial.title);
  const [notes, setNotes] = useState(initial.notes);
  const [coverUri, setCoverUri] = useState(initial.coverUri);
  const coverPicker = useCoverPicker(setCoverUri);

  const isCoverChanged = coverUri !== initial.coverUri;
  const normalized: JournalDraft = {
    ...normalizeText({ title, notes }, defaultTitle),
    coverSourceUri: isCoverChanged ? coverUri : undefined,
  };

  return {
    title,
    setTitle,
    notes,
    setNotes,
    coverUri,
    coverPicker,
    removeCover: () => setCoverUri(null),
    defaultTitle,
    normalized,
    isFirstSave: initial.isFirstSave,
    isValid: isWithinLimits({ title, notes }),
    hasChanges: title !== initial.title || notes !== initial.notes || isCoverChanged,
  };
}

export type DraftState = ReturnType<typeof useJournalDraft>;
