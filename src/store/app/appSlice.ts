import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedPlace } from '../../domain/places/savedPlace';
import type { RouteProgress } from '../../domain/progress/routeProgress';
import type { Settings } from '../../domain/settings';
import type { ActiveTrip } from '../../domain/trips/activeTrip';
import type { TripLog } from '../../domain/trips/tripLog';
import type { TripRecord } from '../../domain/trips/tripRecord';

/** Replaces what each slice holds of the user's data. */
export const storedDataLoaded = createAction<{
  settings: Settings | null;
  savedPlaces: SavedPlace[];
  progress: RouteProgress[];
  trip: { activeTrip: ActiveTrip; log: TripLog } | null;
  /** Newest first. */
  recordTripIds: string[];
  newestRecord: TripRecord | null;
}>('app/storedDataLoaded');

export const allDataCleared = createAction('app/allDataCleared');

interface AppState {
  status: 'loading' | 'ready' | 'failed';
  isForeground: boolean;
  hasUnreadableData: boolean;
  /** A place whose notification was tapped, until the router has opened it. */
  placeIdToOpen: string | null;
}

const initialState: AppState = {
  status: 'loading',
  isForeground: false,
  hasUnreadableData: false,
  placeIdToOpen: null,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    statusChanged(state, { payload }: PayloadAction<AppState['status']>) {
      state.status = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    unreadableDataFound(state) {
      state.hasUnreadableData = true;
    },
    placeToOpenChanged(state, { payload }: PayloadAction<string | null>) {
      state.placeIdToOpen = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(allDataCleared, (state) => {
      state.hasUnreadableData = false;
    });
  },
});

export const { statusChanged, foregroundChanged, unreadableDataFound, placeToOpenChanged } =
  appSlice.actions;
