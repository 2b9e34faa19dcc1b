import { clearCard } from '../../domain/radar/cardActions';
import { createActiveTrip, type ActiveTrip } from '../../domain/trips/activeTrip';
import { createTripId, type Trip } from '../../domain/trips/trip';
import { EMPTY_TRIP_LOG } from '../../domain/trips/tripLog';
import { logOnFailure } from '../asyncHelpers';
import { enqueueWrite } from '../enqueueWrite';
import { syncLocationUpdates } from '../location/locationUpdates';
import type { AppThunk } from '../types';
import { stopAnnouncements } from './announcements';
import { archiveEndedTrip } from './archiveEndedTrip';
import { checkpointTrip } from './checkpoint';
import { selectTrip, tripUpdated } from './tripSlice';

type TripChoice = Pick<Trip, 'routeId' | 'direction' | 'voiceOn'>;

const storeNewTrip = (choice: TripChoice): AppThunk =>
  enqueueWrite(async (dispatch, getState, { storage, clock, device }) => {
    await dispatch(archiveEndedTrip());
    const otherTrip = selectTrip(getState());
    if (otherTrip) throw new Error(`Cannot start a trip while trip "${otherTrip.id}" is active`);

    const startedAt = clock.getNow();
    const id = createTripId(startedAt, device.createUuid());
    const activeTrip = createActiveTrip({
      ...choice,
      id,
      state: 'active',
      startedAt,
      endedAt: null,
    });
    await storage.activeTrip.write(activeTrip, EMPTY_TRIP_LOG);
    dispatch(tripUpdated({ activeTrip, log: EMPTY_TRIP_LOG }));
  });

/** Rejects when the write fails, or when another trip is active. */
export const startTrip =
  (choice: TripChoice): AppThunk =>
  async (dispatch) => {
    await dispatch(storeNewTrip(choice));
    await dispatch(syncLocationUpdates());
  };

const storeEndedTrip = (): AppThunk =>
  enqueueWrite(async (dispatch, getState, { storage, clock }) => {
    const { active, log } = getState().trip;
    if (active?.trip.state === 'active') {
      const endedTrip: ActiveTrip = {
        ...(await storage.activeTrip.sealChunks(active)),
        trip: { ...active.trip, state: 'ended', endedAt: clock.getNow() },
        radar: clearCard(active.radar),
      };
      await storage.activeTrip.write(endedTrip, log);
      dispatch(tripUpdated({ activeTrip: endedTrip, log }));
    }
    await dispatch(archiveEndedTrip());
    await logOnFailure('removeOrphans', storage.removeOrphans());
  });

/** Turns the active trip into an unsaved record. After a rejection, dispatch it again. */
export const endTrip = (): AppThunk => async (dispatch) => {
  try {
    await dispatch(storeEndedTrip());
  } finally {
    await Promise.all([dispatch(stopAnnouncements()), dispatch(syncLocationUpdates())]);
  }
};

export const setTripVoice = (voiceOn: boolean): AppThunk =>
  enqueueWrite(async (dispatch, getState) => {
    const { active, log } = getState().trip;
    if (!active) return;
    await dispatch(checkpointTrip({ ...active, trip: { ...active.trip, voiceOn } }, log));
    if (!voiceOn) await dispatch(stopAnnouncements());
  });

/** Restarts the six hours after which a forgotten trip stops using location. */
export const markAppOpen = (): AppThunk =>
  enqueueWrite(async (dispatch, getState, { clock }) => {
    const { active, log } = getState().trip;
    if (active) await dispatch(checkpointTrip({ ...active, resumedAt: clock.getNow() }, log));
  });
