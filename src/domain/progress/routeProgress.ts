import { decode, encode } from 'vlq';
import { z } from 'zod';

import { encodedIntegersSchema } from '../trips/trackChunk';

const MIN_COLLECTED_KM = 1;

export const routeDistanceSchema = z.object({ kmDriven: z.number(), firstDrivenAt: z.number() });

export type RouteDistance = z.infer<typeof routeDistanceSchema>;

export const routeProgressSchema = routeDistanceSchema.extend({
  routeId: z.string(),
  /** The newest trip that `kmDriven` includes, so that adding a trip again changes nothing. */
  lastTripId: z.string(),
  /** Coverage cell ids, sorted and delta-encoded. */
  coveredCells: encodedIntegersSchema,
});

export type RouteProgress = z.infer<typeof routeProgressSchema>;

export function isRouteCollected(distance: RouteDistance | undefined): boolean {
  return distance !== undefined && distance.kmDriven >= MIN_COLLECTED_KM;
}

export function addTripDistance(
  progress: RouteProgress | undefined,
  tripId: string,
  tripDistance: RouteDistance,
): RouteDistance {
  if (!progress) return tripDistance;
  const addedKm = progress.lastTripId === tripId ? 0 : tripDistance.kmDriven;
  return { kmDriven: progress.kmDriven + addedKm, firstDrivenAt: progress.firstDrivenAt };
}

export function encodeCellIds(cellIds: Iterable<number>): string {
  const sortedIds = [...new Set(cellIds)].sort((first, second) => first - second);
  return encode(sortedIds.map((cellId, index) => cellId - (sortedIds[index - 1] ?? 0)));
}

export function decodeCellIds(coveredCells: string): number[] {
  let cellId = 0;
  return decode(coveredCells).map((delta) => (cellId += delta));
}
