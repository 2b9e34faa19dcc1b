import { addTripDistance, decodeCellIds, encodeCellIds } from '../../domain/progress/routeProgress';
import type { ActiveTrip } from '../../domain/trips/activeTrip';
import { createTripRecord } from '../../domain/trips/tripRecord';
import { progressStored } from '../progress/progressSlice';
import { recordStored } from '../records/recordsSlice';
import type { AppThunk } from '../types';
import { tripArchived } from './tripSlice';

const addTripProgress =
  (endedTrip: ActiveTrip): AppThunk =>
  async (dispatch, getState, { storage }) => {
    const tripId = endedTrip.trip.id;
    const cellChunks = await storage.activeTrip.readCellChunks(endedTrip);
    for (const [routeId, tripDistance] of Object.entries(endedTrip.distanceByRoute)) {
      const previous = getState().progress[routeId];
      const tripCellIds = cellChunks.flatMap((chunk) => chunk[routeId] ?? []);
      const progress = {
        ...addTripDistance(previous, tripId, tripDistance),
        routeId,
        lastTripId: tripId,
        coveredCells: encodeCellIds([
          ...decodeCellIds(previous?.coveredCells ?? ''),
          ...tripCellIds,
        ]),
      };
      await storage.progress.write(progress);
      dispatch(progressStored(progress));
    }
  };

/**
 * Turns the ended trip, if there is one, into route progress and a record. Every step can be
 * repeated, so an interrupted run is finished by the next. Call it inside the write queue.
 */
export const archiveEndedTrip =
  (): AppThunk =>
  async (dispatch, getState, { storage }) => {
    const { active: endedTrip, log } = getState().trip;
    if (endedTrip?.trip.state !== 'ended') return;
    await dispatch(addTripProgress(endedTrip));
    const record = await storage.records.writeIfAbsent(createTripRecord(endedTrip, log));
    await storage.activeTrip.remove(endedTrip.trip.id);
    dispatch(recordStored(record));
    dispatch(tripArchived());
  };
