import type { NotificationResponse } from '../../services/interfaces/announcements';
import { logOnFailure } from '../asyncHelpers';
import { enqueueWrite } from '../enqueueWrite';
import { refreshPermissions, syncLocationUpdates } from '../location/locationUpdates';
import { selectPlace } from '../places/placeSelectors';
import { savePlace } from '../savedPlaces/savedPlaceThunks';
import { deviceLanguageDetected } from '../settings/settingsSlice';
import { dismissNotification, notifyCard, stopAnnouncements } from '../trip/announcements';
import { goToCardPlace } from '../trip/cardThunks';
import { selectCard } from '../trip/tripSlice';
import { markAppOpen } from '../trip/tripThunks';
import type { AppThunk } from '../types';
import { allDataCleared, foregroundChanged, placeToOpenChanged } from './appSlice';
import { loadStoredData } from './loadStoredData';
import { openStorage } from './openStorage';

/** Runs when the UI mounts, and whenever the app returns to the foreground. */
export const resumeApp =
  (): AppThunk =>
  async (dispatch, getState, { device }) => {
    await dispatch(loadStoredData());
    // The system can also mount the UI in the background, to deliver fixes.
    if (!getState().app.isForeground) return;
    dispatch(deviceLanguageDetected(device.getLanguage()));
    await dispatch(dismissNotification());
    await dispatch(markAppOpen());
    await dispatch(refreshPermissions());
  };

const leaveForeground = (): AppThunk => async (dispatch) => {
  await dispatch(markAppOpen());
  await Promise.all([dispatch(syncLocationUpdates()), dispatch(notifyCard())]);
};

export const handleForegroundChange =
  (isForeground: boolean): AppThunk =>
  (dispatch) => {
    dispatch(foregroundChanged(isForeground));
    const transition = isForeground ? resumeApp() : leaveForeground();
    return logOnFailure('handleForegroundChange', dispatch(transition));
  };

export const handleNotificationResponse =
  ({ action, placeId }: NotificationResponse): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(loadStoredData());
    if (action === 'open') {
      dispatch(placeToOpenChanged(placeId));
      return;
    }
    // The card may have been passed since the press, and the place can still be saved.
    const place = selectPlace(getState(), placeId);
    if (place) await dispatch(action === 'save' ? savePlace(place) : goToCardPlace(placeId));

    const card = selectCard(getState());
    if (!card || card.place.placeId === placeId) await dispatch(dismissNotification());
  };

const clearStorage = (): AppThunk =>
  enqueueWrite(
    async (dispatch, _getState, { storage, placeSource, cache, photoCache, mapCache }) => {
      try {
        await storage.clear();
        placeSource.discardPendingLoads();
        await Promise.all([cache.clear(), photoCache.clear(), mapCache.clear()]);
      } finally {
        dispatch(allDataCleared());
        await dispatch(openStorage());
      }
    },
  );

/** After a failure the state shows whatever is still stored. */
export const clearAllData = (): AppThunk => async (dispatch) => {
  try {
    await dispatch(clearStorage());
  } finally {
    await Promise.all([dispatch(stopAnnouncements()), dispatch(syncLocationUpdates())]);
  }
};
