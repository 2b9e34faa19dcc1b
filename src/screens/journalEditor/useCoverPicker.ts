import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { selectPermissions } from '../../store/location/locationSlice';
import { requestPermission } from '../../store/location/locationUpdates';

/** Opens the photo library, asking for the permission first when it has not been answered. */
export function useCoverPicker(onPicked: (uri: string) => void) {
  const dispatch = useAppDispatch();
  const { photoLibrary, permissions } = useServices();
  const status = useAppSelector((state) => selectPermissions(state).photoLibrary);

  const { run, isRunning } = useAsyncAction(async () => {
    if (status === 'undetermined') {
      await dispatch(requestPermission('photoLibrary'));
      if ((await permissions.getState()).photoLibrary !== 'granted') return;
    }
    const pickedUri = await photoLibrary.pickPhoto();
    if (pickedUri) onPicked(pickedUri);
  }, useStrings().journal.editor.coverFailed);

  return { pickCover: () => run(), isPicking: isRunning, isDenied: status === 'denied' };
}
