import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../domain/journal/journalText';
import { useStrings } from '../../hooks/useStrings';
import { CoverField } from './CoverField';
import { LimitedTextField } from './LimitedTextField';
import type { DraftState } from './useJournalDraft';

interface JournalFieldsProps {
  draft: DraftState;
  onTitleBlur: () => void;
}

export function JournalFields({ draft, onTitleBlur }: JournalFieldsProps) {
  const { editor } = useStrings().journal;
  const notesRef = useRef<TextInput>(null);
  return (
    <>
      <LimitedTextField
        label={editor.titleLabel}
        limit={MAX_TITLE_LENGTH}
        value={draft.title}
        placeholder={draft.defaultTitle}
        selectTextOnFocus={draft.title === draft.defaultTitle}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={draft.setTitle}
        onBlur={onTitleBlur}
        onSubmitEditing={() => notesRef.current?.focus()}
      />
      <LimitedTextField
        ref={notesRef}
        multiline
        label={editor.notesLabel}
        limit={MAX_NOTES_LENGTH}
        value={draft.notes}
        placeholder={editor.notesPlaceholder}
        onChangeText={draft.setNotes}
      />
      <CoverField draft={draft} />
    </>
  );
}
