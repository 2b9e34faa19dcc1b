import { z } from 'zod';

import type { ActiveTrip } from './activeTrip';
import { tripSchema } from './trip';
import { closeAnnouncements, tripLogSchema, type TripLog } from './tripLog';

/** Crossing a route at a junction does not put it on the record. */
const MIN_LISTED_ROUTE_KM = 0.5;

const journalSchema = z.object({
  title: z.string(),
  notes: z.string(),
  /** Relative to the file store: resolve it with `FileStore.getUri`. */
  coverUri: z.string().nullable(),
  /** Relative to the file store. */
  posterUri: z.string().nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
});

export type Journal = z.infer<typeof journalSchema>;

/** An ended trip, without its track. `journal` is null until the user saves it. */
export const tripRecordSchema = tripLogSchema.extend({
  trip: tripSchema,
  distanceKm: z.number(),
  /** In the order first driven. */
  routeIds: z.array(z.string()),
  trackChunkCount: z.int(),
  journal: journalSchema.nullable(),
});

export type TripRecord = z.infer<typeof tripRecordSchema>;

export function createTripRecord(endedTrip: ActiveTrip, log: TripLog): TripRecord {
  const routeIds = Object.entries(endedTrip.distanceByRoute)
    .filter(([, { kmDriven }]) => kmDriven >= MIN_LISTED_ROUTE_KM)
    .sort(([, first], [, second]) => first.firstDrivenAt - second.firstDrivenAt)
    .map(([routeId]) => routeId);
  return {
    ...closeAnnouncements(log),
    trip: endedTrip.trip,
    distanceKm: endedTrip.distanceM / 1000,
    routeIds,
    trackChunkCount: endedTrip.sealedChunkCount,
    journal: null,
  };
}
