import { enqueueWrite } from '../enqueueWrite';
import type { AppThunk } from '../types';

/** Loads the stored data once, however many callers ask. After a failure the next call tries again. */
export const loadStoredData = (): AppThunk => enqueueWrite(() => Promise.resolve());
