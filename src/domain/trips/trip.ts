import { z } from 'zod';

import { placeSchema, reasonSchema } from '../places/place';
import type { EpochMs } from '../time/koreanTime';

export const tripSchema = z.object({
  id: z.string(),
  routeId: z.string(),
  direction: z.enum(['forward', 'reverse']),
  state: z.enum(['active', 'ended', 'saved']),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  voiceOn: z.boolean(),
});

export type Trip = z.infer<typeof tripSchema>;

export type Direction = Trip['direction'];

/** `reason` and `etaMin` are as first shown. */
export const announcementSchema = z.object({
  placeId: z.string(),
  reason: reasonSchema.nullable(),
  etaMin: z.number(),
  shownAt: z.number(),
  outcome: z.enum(['pending', 'saved', 'going', 'dismissed', 'passed']),
});

export type Announcement = z.infer<typeof announcementSchema>;

/** A visit keeps its own copy of the place, so that it outlives the place cache. */
export const visitSchema = z.object({ place: placeSchema, at: z.number() });

export type Visit = z.infer<typeof visitSchema>;

/** Returns a version 7 UUID, so that trip ids sort by `startedAt`. */
export function createTripId(startedAt: EpochMs, randomUuid: string): string {
  const timestampHex = Math.floor(startedAt).toString(16).padStart(12, '0');
  return `${timestampHex.slice(0, 8)}-${timestampHex.slice(8)}-7${randomUuid.slice(15)}`;
}
