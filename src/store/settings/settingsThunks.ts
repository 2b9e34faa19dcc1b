import type { Settings } from '../../domain/settings';
import { enqueueWrite } from '../enqueueWrite';
import type { AppThunk } from '../types';
import { selectSettings, settingsChanged } from './settingsSlice';

/** Call it inside the write queue. */
export const storeSettings =
  (changes: Partial<Settings>): AppThunk =>
  async (dispatch, getState, { storage }) => {
    const settings = { ...selectSettings(getState()), ...changes };
    await storage.settings.write(settings);
    dispatch(settingsChanged(settings));
  };

/** Rejects, and changes nothing, when the write fails. */
export const updateSettings = (changes: Partial<Settings>): AppThunk =>
  enqueueWrite(storeSettings(changes));
