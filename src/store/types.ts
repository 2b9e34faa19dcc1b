import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { StoreServices } from '../services/interfaces';
import type { AppStorage } from '../services/storage/appStorage';
import type { rootReducer } from './rootReducer';

/** Work in progress, which cannot be held in the serialisable state. */
export interface Runtime {
  /** Held for every change to the user's stored data, fixes included. It is not reentrant. */
  writeMutex: Mutex;
  locationMutex: Mutex;
  notificationMutex: Mutex;
  /** Area requests and their photos, which a background job waits for. None rejects. */
  pendingDownloads: Set<Promise<unknown>>;
  isWatchingLocation: boolean;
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
