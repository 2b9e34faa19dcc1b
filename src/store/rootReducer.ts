import { combineSlices } from '@reduxjs/toolkit';

import { appSlice } from './app/appSlice';
import { locationSlice } from './location/locationSlice';
import { placesSlice } from './places/placesSlice';
import { progressSlice } from './progress/progressSlice';
import { recordsSlice } from './records/recordsSlice';
import { savedPlacesSlice } from './savedPlaces/savedPlacesSlice';
import { settingsSlice } from './settings/settingsSlice';
import { tripSlice } from './trip/tripSlice';

export const rootReducer = combineSlices(
  appSlice,
  locationSlice,
  placesSlice,
  progressSlice,
  recordsSlice,
  savedPlacesSlice,
  settingsSlice,
  tripSlice,
);
