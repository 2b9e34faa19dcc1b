import { logOnFailure } from '../asyncHelpers';
import { enqueueWrite } from '../enqueueWrite';
import { permissionsRead } from '../location/locationSlice';
import { archiveEndedTrip } from '../trip/archiveEndedTrip';
import type { AppThunk } from '../types';
import { statusChanged, storedDataLoaded } from './appSlice';

/** Reads what the first screen and the radar need: no track but the active trip's, and one record. */
export const readStoredData =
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

const openStorage = (): AppThunk =>
  enqueueWrite(async (dispatch, _getState, { storage, permissions }) => {
    dispatch(permissionsRead(await permissions.getState()));
    await dispatch(readStoredData());
    // These finish an End trip or a delete that a kill interrupted; the next launch tries again.
    await logOnFailure('archiveEndedTrip', dispatch(archiveEndedTrip()));
    await logOnFailure('removeOrphans', storage.removeOrphans());
    dispatch(statusChanged('ready'));
  });

/** Loads the stored data once, however many callers ask. After a failure the next call tries again. */
export const loadStoredData =
  (): AppThunk =>
  (dispatch, _getState, { runtime }) => {
    runtime.storedDataLoad ??= dispatch(openStorage()).catch((error: unknown) => {
      runtime.storedDataLoad = null;
      dispatch(statusChanged('failed'));
      throw error;
    });
    return runtime.storedDataLoad;
  };
