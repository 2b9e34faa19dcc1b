import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TripRecord } from '../../domain/trips/tripRecord';
import { storedDataLoaded } from '../app/appSlice';

interface RecordsState {
  /** Every stored record, newest first. */
  tripIds: string[];
  /** The records read so far; null marks one that is unreadable. */
  byTripId: Record<string, TripRecord | null>;
}

const initialState: RecordsState = { tripIds: [], byTripId: {} };

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsRead(state, { payload }: PayloadAction<RecordsState['byTripId']>) {
      // A record that was stored during the read is newer than the copy read.
      state.byTripId = { ...payload, ...state.byTripId };
    },
    recordStored(state, { payload }: PayloadAction<TripRecord>) {
      state.byTripId[payload.trip.id] = payload;
      state.tripIds = [...new Set([...state.tripIds, payload.trip.id])].sort().reverse();
    },
    recordRemoved(state, { payload }: PayloadAction<string>) {
      state.tripIds = state.tripIds.filter((tripId) => tripId !== payload);
      state.byTripId[payload] = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedDataLoaded, (_state, { payload: { recordTripIds, newestRecord } }) => ({
      tripIds: recordTripIds,
      byTripId: newestRecord ? { [newestRecord.trip.id]: newestRecord } : {},
    }));
  },
  selectors: {
    /** Undefined until `loadRecord` has read it; null when there is no such record. */
    selectRecord: (state, tripId: string) =>
      state.tripIds.includes(tripId) ? state.byTripId[tripId] : null,
    /** The readable records down to the first that has not been read, newest first. */
    selectListedRecords: createSelector(
      (state: RecordsState) => state.tripIds,
      (state: RecordsState) => state.byTripId,
      (tripIds, byTripId) => {
        const unreadIndex = tripIds.findIndex((tripId) => !(tripId in byTripId));
        const listedTripIds = unreadIndex < 0 ? tripIds : tripIds.slice(0, unreadIndex);
        return listedTripIds.flatMap((tripId) => byTripId[tripId] ?? []);
      },
    ),
    selectHasUnreadRecords: ({ tripIds, byTripId }) =>
      tripIds.some((tripId) => !(tripId in byTripId)),
    /** The newest trip, when it was ended and never saved. */
    selectUnsavedRecord({ tripIds: [newestTripId = ''], byTripId }) {
      const record = byTripId[newestTripId];
      return record?.trip.state === 'ended' ? record : null;
    },
  },
});

export const { recordsRead, recordStored, recordRemoved } = recordsSlice.actions;

export const { selectRecord, selectListedRecords, selectHasUnreadRecords, selectUnsavedRecord } =
  recordsSlice.selectors;
