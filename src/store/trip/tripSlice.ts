import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GridKey } from '../../domain/geo/grid';
import type { ActiveTrip } from '../../domain/trips/activeTrip';
import { EMPTY_TRIP_LOG, type TripLog } from '../../domain/trips/tripLog';
import { storedDataLoaded } from '../app/appSlice';

interface TripState {
  /** Its `trip.state` is "ended" only between End trip and the end of archiving. */
  active: ActiveTrip | null;
  log: TripLog;
  /** The last checkpoint failed, so the newest part of the trip is in memory only. */
  isCheckpointFailing: boolean;
}

const NO_GRID_KEYS: GridKey[] = [];

const initialState: TripState = { active: null, log: EMPTY_TRIP_LOG, isCheckpointFailing: false };

export const tripSlice = createSlice({
  name: 'trip',
  initialState,
  reducers: {
    tripUpdated(state, { payload }: PayloadAction<{ activeTrip: ActiveTrip; log: TripLog }>) {
      state.active = payload.activeTrip;
      state.log = payload.log;
    },
    checkpointFailureChanged(state, { payload }: PayloadAction<boolean>) {
      state.isCheckpointFailing = payload;
    },
    tripArchived: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(storedDataLoaded, (_state, { payload: { trip } }) =>
      trip ? { ...initialState, active: trip.activeTrip, log: trip.log } : initialState,
    );
  },
  selectors: {
    selectTrip: (state) => state.active?.trip ?? null,
    selectRadar: (state) => state.active?.radar ?? null,
    selectRadarGridKeys: (state) => state.active?.radar.gridKeys ?? NO_GRID_KEYS,
    selectCard: (state) => state.active?.radar.card ?? null,
    selectAnnouncedPlaceIds: createSelector(
      (state: TripState) => state.log.announcements,
      (announcements) => new Set(announcements.map(({ placeId }) => placeId)),
    ),
  },
});

export const { tripUpdated, checkpointFailureChanged, tripArchived } = tripSlice.actions;

export const { selectTrip, selectRadar, selectRadarGridKeys, selectCard, selectAnnouncedPlaceIds } =
  tripSlice.selectors;
