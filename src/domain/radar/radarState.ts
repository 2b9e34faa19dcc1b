import { z } from 'zod';

import type { RouteId } from '../roads/types';
import type { EpochMs } from '../time/koreanTime';
import { cardSchema } from './card';

const coordinateSchema = z.object({ lat: z.number(), lng: z.number() });

const timedCoordinateSchema = coordinateSchema.extend({ at: z.number() });

const lookaheadSchema = z.object({
  /** The edition of the road data that `legs` index. */
  editionId: z.string(),
  /** In travel order, from where the car was when the lookahead was planned. */
  legs: z.array(
    z.object({
      edgeIndex: z.number(),
      isForward: z.boolean(),
      fromOffsetM: z.number(),
      toOffsetM: z.number(),
    }),
  ),
  /** Exceeds the length of `legs` when the road ends first. */
  plannedLengthM: z.number(),
});

const roadMatchSchema = z.object({
  lookahead: lookaheadSchema,
  /** The car's distance along the lookahead. */
  offsetM: z.number(),
  /** The fix that gave `offsetM`. */
  fix: timedCoordinateSchema,
  /**
   * `beside` is too far from the road to count as progress. `unconfirmed` means that the newest
   * step did not fit the lookahead, and the next one decides.
   */
  status: z.enum(['on', 'beside', 'unconfirmed']),
});

export const radarStateSchema = z.object({
  /** The newest accepted fix. `speedKmh` is smoothed. */
  position: timedCoordinateSchema
    .extend({ speedKmh: z.number(), headingDeg: z.number().nullable() })
    .nullable(),
  /** Where the last step ended. Movement is measured from here. */
  anchor: timedCoordinateSchema.extend({ isRecorded: z.boolean() }).nullable(),
  /** The speed behind the ETA, which holds through a traffic light. */
  cruiseSpeedKmh: z.number(),
  /** When the phone last reported a speed above zero. */
  speedReportedAt: z.number().nullable(),
  lastDrivingAt: z.number(),
  /** Consecutive fixes that were too far from `position` and that agree with each other. */
  rejectedFixes: z.array(
    timedCoordinateSchema.extend({
      speedMps: z.number().nullable(),
      accuracyM: z.number().nullable(),
    }),
  ),
  /** The route that the lookahead follows at a junction. It outlasts a spell off the roads. */
  followedRouteId: z.string(),
  match: roadMatchSchema.nullable(),
  /** Null off the national roads. `otherRouteIds` are the other routes of a shared stretch. */
  road: z.object({ routeId: z.string(), otherRouteIds: z.array(z.string()) }).nullable(),
  /** The cells that can hold a place ahead: the car's own, then the nearest first. */
  gridKeys: z.array(z.string()),
  card: cardSchema.nullable(),
  /** The point of the road at which the card's place is passed. */
  cardRoadPoint: coordinateSchema.nullable(),
  /** The least straight distance to an "I'm going" place since it left the lookahead. */
  closestApproachM: z.number().nullable(),
  dismissedAt: z.number().nullable(),
});

export type RadarState = z.infer<typeof radarStateSchema>;

export type RadarPosition = NonNullable<RadarState['position']>;

export type Lookahead = z.infer<typeof lookaheadSchema>;

export type LookaheadLeg = Lookahead['legs'][number];

export type RoadMatch = z.infer<typeof roadMatchSchema>;

export type TimedCoordinate = z.infer<typeof timedCoordinateSchema>;

export function createRadarState(tripRouteId: RouteId, startedAt: EpochMs): RadarState {
  return {
    position: null,
    anchor: null,
    cruiseSpeedKmh: 0,
    speedReportedAt: null,
    lastDrivingAt: startedAt,
    rejectedFixes: [],
    followedRouteId: tripRouteId,
    match: null,
    road: null,
    gridKeys: [],
    card: null,
    cardRoadPoint: null,
    closestApproachM: null,
    dismissedAt: null,
  };
}
