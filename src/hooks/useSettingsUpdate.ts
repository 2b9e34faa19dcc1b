import type { Settings } from '../domain/settings';
import { useAppDispatch } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';
import { useStrings } from './useStrings';
import { updateSettings } from '../store/settings/settingsThunks';

/** Returns a function that stores `changes`, and shows a toast when the write fails. */
export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  const dispatch = useAppDispatch();
  const update = useAsyncAction(
    (changes: Partial<Settings>) => dispatch(updateSettings(changes)),
    useStrings().common.writeFailed,
  );
  return update.run;
}
