import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedPlace } from '../../domain/places/savedPlace';
import { storedDataLoaded } from '../app/appSlice';

const adapter = createEntityAdapter({
  selectId: ({ place }: SavedPlace) => place.placeId,
  sortComparer: (first, second) => second.savedAt - first.savedAt,
});

const { selectAll } = adapter.getSelectors();

export const savedPlacesSlice = createSlice({
  name: 'savedPlaces',
  initialState: adapter.getInitialState(),
  reducers: {
    placeSaved: (state, { payload }: PayloadAction<SavedPlace>) => adapter.setOne(state, payload),
    savedPlaceRemoved: (state, { payload }: PayloadAction<string>) =>
      adapter.removeOne(state, payload),
  },
  extraReducers: (builder) => {
    builder.addCase(storedDataLoaded, (state, { payload }) =>
      adapter.setAll(state, payload.savedPlaces),
    );
  },
  selectors: {
    /** Newest first. */
    selectSavedPlaces: selectAll,
    selectIsPlaceSaved: (state, placeId: string) => state.ids.includes(placeId),
  },
});

export const { placeSaved, savedPlaceRemoved } = savedPlacesSlice.actions;

export const { selectSavedPlaces, selectIsPlaceSaved } = savedPlacesSlice.selectors;
