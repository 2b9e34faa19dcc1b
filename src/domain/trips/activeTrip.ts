import { z } from 'zod';

import { routeDistanceSchema } from '../progress/routeProgress';
import { isTripIdle } from '../radar/motion';
import { createRadarState, radarStateSchema } from '../radar/radarState';
import type { RadarEvent } from '../radar/types';
import type { EpochMs } from '../time/koreanTime';
import { appendTrackPoint, EMPTY_TRACK_CHUNK, trackChunkSchema } from './trackChunk';
import { tripSchema, type Trip } from './trip';

export const cellIdsByRouteSchema = z.record(z.string(), z.array(z.int()));

export type CellIdsByRoute = z.infer<typeof cellIdsByRouteSchema>;

/**
 * The checkpoint of the trip being driven, written after each batch of fixes. Its size does not
 * grow with the trip: full chunks of the track and of the coverage are stored apart.
 */
export const activeTripSchema = z.object({
  trip: tripSchema,
  /** When the user last had the app open during the trip. */
  resumedAt: z.number(),
  /** The last card that a notification alerted for, so that none alerts twice. */
  notifiedPlaceId: z.string().nullable(),
  radar: radarStateSchema,
  distanceM: z.number(),
  distanceByRoute: z.record(z.string(), routeDistanceSchema),
  sealedChunkCount: z.int(),
  openTrackChunk: trackChunkSchema,
  openCellIdsByRoute: cellIdsByRouteSchema,
});

export type ActiveTrip = z.infer<typeof activeTripSchema>;

export function createActiveTrip(trip: Trip): ActiveTrip {
  return {
    trip,
    resumedAt: trip.startedAt,
    notifiedPlaceId: null,
    radar: createRadarState(trip.routeId, trip.startedAt),
    distanceM: 0,
    distanceByRoute: {},
    sealedChunkCount: 0,
    openTrackChunk: EMPTY_TRACK_CHUNK,
    openCellIdsByRoute: {},
  };
}

/** True once the car has not moved, and the app has not been opened, for the idle period. */
export function isTripForgotten({ radar, resumedAt }: ActiveTrip, now: EpochMs): boolean {
  return isTripIdle({ ...radar, lastDrivingAt: Math.max(radar.lastDrivingAt, resumedAt) }, now);
}

/** `at` is the time of the fix that caused `event`. */
export function applyEventToTrip(
  activeTrip: ActiveTrip,
  event: RadarEvent,
  at: EpochMs,
): ActiveTrip {
  if (event.type === 'pointRecorded') {
    return {
      ...activeTrip,
      distanceM: activeTrip.distanceM + event.distanceM,
      openTrackChunk: appendTrackPoint(activeTrip.openTrackChunk, event.point),
    };
  }
  if (event.type !== 'routeDriven') return activeTrip;

  const { distanceByRoute, openCellIdsByRoute } = activeTrip;
  const { kmDriven = 0, firstDrivenAt = at } = distanceByRoute[event.routeId] ?? {};
  const cellIds = openCellIdsByRoute[event.routeId] ?? [];
  const newCellIds = event.cellIds.filter((cellId) => !cellIds.includes(cellId));
  return {
    ...activeTrip,
    distanceByRoute: {
      ...distanceByRoute,
      [event.routeId]: { kmDriven: kmDriven + event.distanceM / 1000, firstDrivenAt },
    },
    openCellIdsByRoute: { ...openCellIdsByRoute, [event.routeId]: [...cellIds, ...newCellIds] },
  };
}
