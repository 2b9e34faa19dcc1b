import type { Place } from '../../domain/places/place';
import type { EpochMs } from '../../domain/time/koreanTime';
import { setOutcome } from '../../domain/trips/tripLog';
import { enqueueWrite } from '../enqueueWrite';
import { checkpointTrip } from '../trip/checkpoint';
import type { AppThunk } from '../types';
import { placeSaved, savedPlaceRemoved } from './savedPlacesSlice';

/** Undo passes the original `savedAt`, so that the place returns to its position in the list. */
export const savePlace = (place: Place, savedAt?: EpochMs): AppThunk =>
  enqueueWrite(async (dispatch, getState, { storage, clock }) => {
    const savedPlace = { place, savedAt: savedAt ?? clock.getNow() };
    await storage.savedPlaces.write(savedPlace);
    dispatch(placeSaved(savedPlace));

    const { active, log } = getState().trip;
    if (active?.radar.card?.place.placeId === place.placeId) {
      await dispatch(checkpointTrip(active, setOutcome(log, place.placeId, 'saved')));
    }
  });

export const removeSavedPlace = (placeId: string): AppThunk =>
  enqueueWrite(async (dispatch, _getState, { storage }) => {
    await storage.savedPlaces.remove(placeId);
    dispatch(savedPlaceRemoved(placeId));
  });
