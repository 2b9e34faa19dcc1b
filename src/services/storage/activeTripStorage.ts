import { z } from 'zod';

import { createRadarState, radarStateSchema } from '../../domain/radar/radarState';
import {
  activeTripSchema,
  cellIdsByRouteSchema,
  type ActiveTrip,
  type CellIdsByRoute,
} from '../../domain/trips/activeTrip';
import { EMPTY_TRACK_CHUNK } from '../../domain/trips/trackChunk';
import {
  closeAnnouncements,
  EMPTY_TRIP_LOG,
  tripLogSchema,
  type TripLog,
} from '../../domain/trips/tripLog';
import type { Clock } from '../interfaces/device';
import type { DocumentStore } from './documentStore';
import { listChunkKeys, storageKeys } from './storageKeys';

/** The radar's state is no part of the stored format: a few fixes rebuild it. */
const checkpointSchema = activeTripSchema.extend({ radar: z.unknown() });

export function createActiveTripStorage(documents: DocumentStore, clock: Clock) {
  let storedLog = EMPTY_TRIP_LOG;

  async function read(): Promise<{ activeTrip: ActiveTrip; log: TripLog } | null> {
    const keys = await documents.listKeys(storageKeys.activeTrip());
    const checkpoint = (await documents.readAll(keys.sort(), checkpointSchema)).at(-1);
    if (!checkpoint) return null;
    const radar =
      radarStateSchema.safeParse(checkpoint.radar).data ??
      createRadarState(checkpoint.trip.routeId, clock.getNow());
    const activeTrip = { ...checkpoint, radar };
    storedLog =
      (await documents.read(storageKeys.log(activeTrip.trip.id), tripLogSchema)) ?? EMPTY_TRIP_LOG;
    return { activeTrip, log: closeAnnouncements(storedLog, activeTrip.radar.card?.place.placeId) };
  }

  /** The log goes first: a kill between the writes can lose a card, but never repeats one. */
  async function write(activeTrip: ActiveTrip, log: TripLog): Promise<void> {
    if (log !== storedLog && log !== EMPTY_TRIP_LOG) {
      await documents.write(storageKeys.log(activeTrip.trip.id), log);
      storedLog = log;
    }
    await documents.write(storageKeys.activeTrip(activeTrip.trip.id), activeTrip);
  }

  /** Stores the open chunks, and returns the trip that refers to them once it is written. */
  async function sealChunks(activeTrip: ActiveTrip): Promise<ActiveTrip> {
    const { trip, sealedChunkCount, openTrackChunk, openCellIdsByRoute } = activeTrip;
    await documents.write(storageKeys.trackChunk(trip.id, sealedChunkCount), openTrackChunk);
    await documents.write(storageKeys.cellChunk(trip.id, sealedChunkCount), openCellIdsByRoute);
    return {
      ...activeTrip,
      sealedChunkCount: sealedChunkCount + 1,
      openTrackChunk: EMPTY_TRACK_CHUNK,
      openCellIdsByRoute: {},
    };
  }

  async function readCellChunks(activeTrip: ActiveTrip): Promise<CellIdsByRoute[]> {
    const keys = listChunkKeys(
      storageKeys.cellChunk,
      activeTrip.trip.id,
      activeTrip.sealedChunkCount,
    );
    return [
      ...(await documents.readAll(keys, cellIdsByRouteSchema)),
      activeTrip.openCellIdsByRoute,
    ];
  }

  async function remove(tripId: string): Promise<void> {
    await documents.remove(storageKeys.activeTrip(tripId));
  }

  return { read, write, sealChunks, readCellChunks, remove };
}
