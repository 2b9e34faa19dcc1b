import type { AppThunk } from './types';

/** Runs `thunk` once every earlier change to the stored data has finished. */
export function enqueueWrite<Result>(thunk: AppThunk<Result>): AppThunk<Result> {
  return (dispatch, _getState, { runtime }) => runtime.enqueueWrite(() => dispatch(thunk));
}
