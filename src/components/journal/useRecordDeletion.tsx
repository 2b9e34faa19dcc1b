import { useNavigation, useRouter } from 'expo-router';
import { useState } from 'react';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStrings } from '../../hooks/useStrings';
import { deleteRecord } from '../../store/records/recordThunks';
import { Button, Dialog, showSuccessToast } from '../ui';

/**
 * Asks, deletes the record, calls `onDeleted`, and closes every screen that shows the record.
 * The caller renders `deletionDialog`.
 */
export function useRecordDeletion(tripId: string, onDeleted?: () => void) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const router = useRouter();
  const { common, journal } = useStrings();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeRecordScreens(): void {
    const routes = navigation.getState()?.routes ?? [];
    const firstIndex = routes.findIndex(
      ({ params }) => params && 'id' in params && params.id === tripId,
    );
    if (firstIndex >= 0) router.dismiss(routes.length - firstIndex);
  }

  const deletion = useAsyncAction(async () => {
    setIsConfirming(false);
    await dispatch(deleteRecord(tripId));
    onDeleted?.();
    closeRecordScreens();
    showSuccessToast(journal.deletion.done);
  }, journal.deletion.failed);

  return {
    requestDeletion: () => setIsConfirming(true),
    isDeleting: deletion.isRunning,
    deletionDialog: (
      <Dialog
        isVisible={isConfirming}
        title={journal.deletion.title}
        body={journal.deletion.body}
        onCancel={() => setIsConfirming(false)}
      >
        <Button variant="destructive" label={common.delete} onPress={() => deletion.run()} />
      </Dialog>
    ),
  };
}
