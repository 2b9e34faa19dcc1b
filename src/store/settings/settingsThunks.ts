import type { Settings } from '../../domain/settings';
import { enqueueWrite } from '../enqueueWrite';
import type { AppThunk } from '../types';
import { selectSettings, settingsChanged } from './settingsSlice';

/** Rejects, and changes nothing, when the write fails. */
export const updateSettings = (changes: Partial<Settings>): AppThunk =>
  enqueueWrite(async (dispatch, getState, { storage }) => {
    const settings = { ...selectSettings(getState()), ...changes };
    await storage.settings.write(settings);
    dispatch(settingsChanged(settings));
  });
