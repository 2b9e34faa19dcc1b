import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { Button, Dialog } from '../../components/ui';
import { useStrings } from '../../hooks/useStrings';

interface LeaveGuardProps {
  hasChanges: boolean;
  /** While a write runs, an attempt to leave is ignored. */
  isBusy: boolean;
  /** True once the record is saved or deleted, when the editor closes itself. */
  isFinishedRef: RefObject<boolean>;
}

/** Asks before the back button, the back gesture or a link discards the user's changes. */
export function LeaveGuard({ hasChanges, isBusy, isFinishedRef }: LeaveGuardProps) {
  const navigation = useNavigation();
  const { editor } = useStrings().journal;
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // An action that was blocked once passes when it is dispatched again.
  usePreventRemove(hasChanges || isBusy, ({ data: { action } }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(action);
    } else if (!isBusy) {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title={editor.discardTitle}
      body={editor.discardBody}
      cancelLabel={editor.keepEditing}
      onCancel={() => setBlockedAction(null)}
    >
      <Button variant="destructive" label={editor.discard} onPress={discardChanges} />
    </Dialog>
  );
}
