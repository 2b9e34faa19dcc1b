import { openStorage } from './app/openStorage';
import type { AppThunk } from './types';

/**
 * Runs `thunk` once every earlier change to the stored data has finished. The stored data is loaded
 * first, so that no write replaces it with the initial state.
 */
export function enqueueWrite<Result>(thunk: AppThunk<Result>): AppThunk<Result> {
  return (dispatch, getState, { runtime }) =>
    runtime.writeMutex.runExclusive(async () => {
      if (getState().app.status !== 'ready') await dispatch(openStorage());
      return dispatch(thunk);
    });
}
