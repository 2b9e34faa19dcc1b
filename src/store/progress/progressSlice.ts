import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RouteProgress } from '../../domain/progress/routeProgress';
import type { RouteId } from '../../domain/roads/types';
import { storedDataLoaded } from '../app/appSlice';

/** The progress of ended trips. `selectDistanceByRoute` adds the active trip's. */
const initialState: Record<RouteId, RouteProgress> = {};

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    progressStored(state, { payload }: PayloadAction<RouteProgress>) {
      state[payload.routeId] = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedDataLoaded, (_state, { payload }) =>
      Object.fromEntries(payload.progress.map((progress) => [progress.routeId, progress])),
    );
  },
});

export const { progressStored } = progressSlice.actions;
