import type { ActiveTrip } from '../../domain/trips/activeTrip';
import { POINTS_PER_CHUNK } from '../../domain/trips/trackChunk';
import type { TripLog } from '../../domain/trips/tripLog';
import type { AppThunk } from '../types';
import { checkpointFailureChanged, tripUpdated } from './tripSlice';

/**
 * Applies a change to the active trip and stores it. When the write fails the drive goes on in
 * memory, Driving says so, and the next checkpoint stores everything. Call it inside the write queue.
 */
export const checkpointTrip =
  (activeTrip: ActiveTrip, log: TripLog): AppThunk =>
  async (dispatch, getState, { storage }) => {
    dispatch(tripUpdated({ activeTrip, log }));
    let isFailing = false;
    try {
      if (activeTrip.openTrackChunk.pointCount < POINTS_PER_CHUNK) {
        await storage.activeTrip.write(activeTrip, log);
      } else {
        const sealedTrip = await storage.activeTrip.sealChunks(activeTrip);
        dispatch(tripUpdated({ activeTrip: sealedTrip, log }));
        await storage.activeTrip.write(sealedTrip, log);
      }
    } catch {
      isFailing = true;
    }
    if (isFailing !== getState().trip.isCheckpointFailing) {
      dispatch(checkpointFailureChanged(isFailing));
    }
  };
