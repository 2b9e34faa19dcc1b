import { logOnFailure } from '../asyncHelpers';
import { permissionsRead } from '../location/locationSlice';
import { archiveEndedTrip } from '../trip/archiveEndedTrip';
import { selectCard } from '../trip/tripSlice';
import type { AppThunk } from '../types';
import { statusChanged, storedDataLoaded } from './appSlice';

/** Reads what the first screen and the radar need: no track but the active trip's, and one record. */
const readStoredData =
  (): AppThunk =>
  async (dispatch, _getState, { storage }) => {
    const [settings, savedPlaces, progress, trip, recordTripIds] = await Promise.all([
      storage.settings.read(),
      storage.savedPlaces.readAll(),
      storage.progress.readAll(),
      storage.activeTrip.read(),
      storage.records.listTripIds(),
    ]);
    const [newestTripId] = recordTripIds;
    const newestRecord = newestTripId ? await storage.records.read(newestTripId) : null;
    dispatch(
      storedDataLoaded({ settings, savedPlaces, progress, trip, recordTripIds, newestRecord }),
    );
  };

/** Finishes the work that a kill interrupted. After a failure the next launch tries again. */
const finishInterruptedWork =
  (): AppThunk =>
  async (dispatch, getState, { storage, notifications }) => {
    await logOnFailure('archiveEndedTrip', dispatch(archiveEndedTrip()));
    await logOnFailure('removeOrphans', storage.removeOrphans());
    if (!selectCard(getState()))
      void logOnFailure('notifications.dismiss', notifications.dismiss());
  };

/** Replaces the state with what is stored. Call it inside the write queue. */
export const openStorage =
  (): AppThunk =>
  async (dispatch, _getState, { permissions }) => {
    try {
      dispatch(permissionsRead(await permissions.getState()));
      await dispatch(readStoredData());
    } catch (error) {
      dispatch(statusChanged('failed'));
      throw error;
    }
    await dispatch(finishInterruptedWork());
    dispatch(statusChanged('ready'));
  };
