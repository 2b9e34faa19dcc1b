import type { NotificationResponse } from '../../services/interfaces/announcements';
import { logOnFailure } from '../asyncHelpers';
import { enqueueWrite } from '../enqueueWrite';
import { refreshPermissions, syncLocationUpdates } from '../location/locationUpdates';
import { savePlace } from '../savedPlaces/savedPlaceThunks';
import { deviceLanguageDetected } from '../settings/settingsSlice';
import { dismissNotification, notifyCard, stopAnnouncements } from '../trip/announcements';
import { goToCardPlace } from '../trip/cardThunks';
import { selectCard } from '../trip/tripSlice';
import { markTripResumed } from '../trip/tripThunks';
import type { AppThunk } from '../types';
import { allDataCleared, foregroundChanged, placeToOpenChanged } from './appSlice';
import { loadStoredData, readStoredData } from './loadStoredData';

/** Runs when the UI mounts, and whenever the app returns to the foreground. */
export const resumeApp =
  (): AppThunk =>
  async (dispatch, getState, { device }) => {
    await dispatch(loadStoredData());
    // The system can also mount the UI in the background, to deliver fixes.
    if (!getState().app.isForeground) return;
    dispatch(deviceLanguageDetected(device.getLanguage()));
    await dispatch(dismissNotification());
    await dispatch(markTripResumed());
    await dispatch(refreshPermissions());
  };

export const handleForegroundChange =
  (isForeground: boolean): AppThunk =>
  async (dispatch, getState) => {
    dispatch(foregroundChanged(isForeground));
    if (isForeground) {
      await logOnFailure('resumeApp', dispatch(resumeApp()));
    } else if (getState().app.status === 'ready') {
      await dispatch(syncLocationUpdates());
      await dispatch(notifyCard());
    }
  };

export const handleNotificationResponse =
  ({ action, placeId }: NotificationResponse): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(loadStoredData());
    if (action === 'open') {
      dispatch(placeToOpenChanged(placeId));
      return;
    }
    const card = selectCard(getState());
    if (card?.place.placeId === placeId) {
      await dispatch(action === 'save' ? savePlace(card.place) : goToCardPlace(placeId));
    }
    await dispatch(dismissNotification());
  };

/** After a failure the state shows whatever is still stored. */
export const clearAllData =
  (): AppThunk =>
  async (dispatch, _getState, { storage, photoCache }) => {
    try {
      await dispatch(
        enqueueWrite(async () => {
          try {
            await photoCache.clear();
            await storage.clear();
            dispatch(allDataCleared());
          } finally {
            await dispatch(readStoredData());
          }
        }),
      );
    } finally {
      await dispatch(stopAnnouncements());
      await dispatch(syncLocationUpdates());
    }
  };
