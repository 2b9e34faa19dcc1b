import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GridKey } from '../../domain/geo/grid';
import type { Place } from '../../domain/places/place';
import type { SunTimes } from '../../domain/sun/sunTimes';
import { MINUTE_MS, SECOND_MS, type EpochMs } from '../../domain/time/koreanTime';
import { allDataCleared } from '../app/appSlice';

/** Older areas leave memory and stay in the cache, so a fix costs the same however far the drive. */
const MAX_AREAS_IN_MEMORY = 48;
const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface Area {
  places: Place[];
  /** Null while the area has never been fetched. */
  fetchedAt: EpochMs | null;
  sunTimes: SunTimes | null;
  /** Failures and timeouts since the last answer. */
  failureCount: number;
  /** No place request starts before this time. */
  retryAt: EpochMs;
  /** No sun request starts before this time. */
  sunRetryAt: EpochMs;
}

export type CachedArea = Pick<Area, 'places' | 'fetchedAt' | 'sunTimes'>;

interface PlacesState {
  /** In the order restored. */
  areas: Record<GridKey, Area>;
  isConnected: boolean;
  /** The "sought together" places of the detail screens opened so far, by placeId. */
  relatedPlaces: Record<string, Place>;
}

const initialState: PlacesState = { areas: {}, isConnected: true, relatedPlaces: {} };

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    areasRestored(state, { payload }: PayloadAction<Record<GridKey, CachedArea>>) {
      for (const [gridKey, cachedArea] of Object.entries(payload)) {
        state.areas[gridKey] ??= { ...cachedArea, failureCount: 0, retryAt: 0, sunRetryAt: 0 };
      }
      state.areas = Object.fromEntries(Object.entries(state.areas).slice(-MAX_AREAS_IN_MEMORY));
    },
    areaChanged(
      state,
      { payload: { gridKey, ...changes } }: PayloadAction<{ gridKey: GridKey } & Partial<Area>>,
    ) {
      const area = state.areas[gridKey];
      if (area) Object.assign(area, changes);
    },
    areaFailed(
      state,
      { payload: { gridKey, at } }: PayloadAction<{ gridKey: GridKey; at: EpochMs }>,
    ) {
      const area = state.areas[gridKey];
      if (!area) return;
      area.retryAt =
        at + Math.min(FIRST_RETRY_DELAY_MS * 2 ** area.failureCount, MAX_RETRY_DELAY_MS);
      area.failureCount += 1;
    },
    connectivityChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      if (isConnected && !state.isConnected) {
        for (const area of Object.values(state.areas)) area.retryAt = 0;
      }
      state.isConnected = isConnected;
    },
    relatedPlacesFound(state, { payload }: PayloadAction<Place[]>) {
      for (const place of payload) state.relatedPlaces[place.placeId] = place;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(allDataCleared, ({ isConnected }) => ({ ...initialState, isConnected }));
  },
});

export const { areasRestored, areaChanged, areaFailed, connectivityChanged, relatedPlacesFound } =
  placesSlice.actions;
