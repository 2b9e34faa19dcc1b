import type { RouteId } from '../roads/types';
import { MINUTE_MS, toKoreanTime, type EpochMs } from '../time/koreanTime';
import type { TripRecord } from '../trips/tripRecord';

const MIN_MOVEMENT_KM = 0.2;

type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export function getDayPeriod(at: EpochMs): DayPeriod {
  const hour = toKoreanTime(at).hour();
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** The routes driven, or the chosen route when the trip reached none. */
export function getDisplayedRouteIds({ routeIds, trip }: TripRecord): RouteId[] {
  return routeIds.length > 0 ? routeIds : [trip.routeId];
}

/** The first route driven, which need not be the chosen one. */
export function getFirstRouteId({ routeIds, trip }: TripRecord): RouteId {
  return routeIds[0] ?? trip.routeId;
}

export function getDurationMin({ trip: { startedAt, endedAt } }: TripRecord): number {
  return Math.ceil(((endedAt ?? startedAt) - startedAt) / MINUTE_MS);
}

export function isStationaryTrip({ distanceKm }: TripRecord): boolean {
  return distanceKm < MIN_MOVEMENT_KM;
}
