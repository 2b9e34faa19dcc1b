import { AppText, Button } from '../../components/ui';
import { useStrings } from '../../hooks/useStrings';
import type { DraftState } from './useJournalDraft';

interface SaveFooterProps {
  draft: DraftState;
  isSaving: boolean;
  isDisabled: boolean;
  onSave: () => void;
}

export function SaveFooter({ draft, isSaving, isDisabled, onSave }: SaveFooterProps) {
  const { common, journal } = useStrings();
  const { isValid, isFirstSave, coverPicker } = draft;
  return (
    <>
      {(isFirstSave || !isValid) && (
        <AppText
          variant="footnote"
          color={isValid ? 'foregroundSubtle' : 'destructive'}
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          {isValid ? journal.editor.firstSaveHint : journal.editor.limitExceeded}
        </AppText>
      )}
      <Button
        label={common.save}
        isLoading={isSaving}
        isDisabled={isDisabled || !isValid || coverPicker.isPicking}
        onPress={onSave}
      />
    </>
  );
}
