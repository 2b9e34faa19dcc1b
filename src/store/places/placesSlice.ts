import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GridKey } from '../../domain/geo/grid';
import type { Place } from '../../domain/places/place';
import type { EpochMs } from '../../domain/time/koreanTime';
import { allDataCleared } from '../app/appSlice';
import { createArea, type Area, type CachedArea } from './area';

/** Older areas leave memory and stay in the cache, so a fix costs the same however far the drive. */
const MAX_AREAS_IN_MEMORY = 48;

interface PlacesState {
  /** In the order restored. */
  areas: Record<GridKey, Area>;
  isConnected: boolean;
  /** The "sought together" places of the detail screens opened so far, by placeId. */
  relatedPlaces: Record<string, Place>;
  /** Rises with each "clear all data", so that the answer to an earlier request is discarded. */
  clearCount: number;
}

interface RestoredAreas {
  cachedAreas: Record<GridKey, CachedArea>;
  /** These are never evicted to make room. */
  usedGridKeys: readonly GridKey[];
}

const initialState: PlacesState = {
  areas: {},
  isConnected: true,
  relatedPlaces: {},
  clearCount: 0,
};

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    areasRestored(state, { payload: { cachedAreas, usedGridKeys } }: PayloadAction<RestoredAreas>) {
      for (const [gridKey, cachedArea] of Object.entries(cachedAreas)) {
        state.areas[gridKey] ??= createArea(cachedArea);
      }
      const entries = Object.entries(state.areas);
      const unusedEntries = entries.filter(
        ([gridKey, area]) => !area.isLoading && !usedGridKeys.includes(gridKey),
      );
      const evictedEntries = unusedEntries.slice(
        0,
        Math.max(entries.length - MAX_AREAS_IN_MEMORY, 0),
      );
      state.areas = Object.fromEntries(entries.filter((entry) => !evictedEntries.includes(entry)));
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
      area.isLoading = false;
      area.failedAt = at;
      area.failureCount += 1;
    },
    connectivityChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      if (isConnected && !state.isConnected) {
        for (const area of Object.values(state.areas)) {
          area.failedAt = null;
          area.sunRequestedAt = null;
        }
      }
      state.isConnected = isConnected;
    },
    relatedPlacesFound(state, { payload }: PayloadAction<Place[]>) {
      for (const place of payload) state.relatedPlaces[place.placeId] = place;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(allDataCleared, ({ isConnected, clearCount }) => ({
      ...initialState,
      isConnected,
      clearCount: clearCount + 1,
    }));
  },
});

export const { areasRestored, areaChanged, areaFailed, connectivityChanged, relatedPlacesFound } =
  placesSlice.actions;
