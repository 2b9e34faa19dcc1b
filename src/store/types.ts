import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { GridKey } from '../domain/geo/grid';
import type { StoreServices } from '../services/interfaces';
import type { AppStorage } from '../services/storage/appStorage';
import type { rootReducer } from './rootReducer';
import type { TaskQueue } from './taskQueue';

/** Work in progress, which cannot be held in the serialisable state. */
export interface Runtime {
  storedDataLoad: Promise<void> | null;
  /** Every change to the user's stored data passes through this queue, fixes included. */
  enqueueWrite: TaskQueue;
  enqueueLocationChange: TaskQueue;
  pendingAreaFetches: Map<GridKey, Promise<unknown>>;
  isWatchingLocation: boolean;
  /** The last place that a notification alerted for. */
  notifiedPlaceId: string | null;
}

export interface ThunkContext extends StoreServices {
  storage: AppStorage;
  runtime: Runtime;
}

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkContext,
  UnknownAction
>;
