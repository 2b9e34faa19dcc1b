import { useRouter } from 'expo-router';
import { useState } from 'react';

import { Button, Dialog } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStrings } from '../../hooks/useStrings';
import { clearAllData } from '../../store/app/appThunks';

export function ClearDataButton() {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const strings = useStrings().settings;
  const [isConfirming, setIsConfirming] = useState(false);

  const clear = useAsyncAction(async () => {
    // A failure's toast would appear beneath the dialog.
    setIsConfirming(false);
    await dispatch(clearAllData());
    // Home replaces itself with onboarding, which leaves nothing to go back to.
    router.dismissTo('/');
  }, strings.clearFailed);

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={strings.clear}
        isLoading={clear.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        title={strings.clearTitle}
        body={strings.clearBody}
        onCancel={() => setIsConfirming(false)}
      >
        <Button variant="destructive" label={strings.clearConfirm} onPress={() => clear.run()} />
      </Dialog>
    </>
  );
}
