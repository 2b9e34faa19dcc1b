import type { Place } from '../domain/places/place';
import { selectIsPlaceSaved } from '../store/savedPlaces/savedPlacesSlice';
import { removeSavedPlace, savePlace } from '../store/savedPlaces/savedPlaceThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';
import { useStrings } from './useStrings';

export function useSavedPlaceToggle(place: Place) {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const isSaved = useAppSelector((state) => selectIsPlaceSaved(state, place.placeId));
  const toggle = useAsyncAction(async () => {
    await dispatch(isSaved ? removeSavedPlace(place.placeId) : savePlace(place));
    device.playHaptic('selection');
  }, useStrings().common.writeFailed);
  return { isSaved, toggleSaved: () => toggle.run() };
}
