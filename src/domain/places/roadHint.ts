import { CORRIDOR_RADIUS_M } from '../radar/corridor';
import { findNearbyRoutes } from '../roads/nearbyRoutes';
import type { RoadNetwork, RouteId } from '../roads/types';
import type { EpochMs } from '../time/koreanTime';
import { getReason, isEligible } from './eligibility';
import type { Category, Place, Reason } from './place';

/** A place worth naming in the road list. With no `reason`, visitors look for it with others. */
export interface RoadHint {
  place: Place;
  reason: Exclude<Reason, { kind: 'sunset' }> | null;
}

interface HintContext {
  network: RoadNetwork;
  now: EpochMs;
  sunset: EpochMs;
  enabledCategories: readonly Category[];
}

function getHint(place: Place, { now, sunset, enabledCategories }: HintContext): RoadHint | null {
  const anyReason = getReason(place, now, sunset);
  const reason = anyReason?.kind === 'sunset' ? null : anyReason;
  // Eligibility is checked last, because it parses the opening hours.
  const hasHint =
    Boolean(reason ?? place.hintText) && isEligible(place, now, sunset, enabledCategories);
  return hasHint ? { place, reason } : null;
}

/** Gives each route at most one hint, time-limited first, from the places that it is nearest to. */
export function findRoadHints(
  places: readonly Place[],
  context: HintContext,
): Map<RouteId, RoadHint> {
  const hints = places.flatMap((place) => getHint(place, context) ?? []);
  const hintByRouteId = new Map<RouteId, RoadHint>();
  for (const hint of hints.sort(
    (first, second) => Number(!first.reason) - Number(!second.reason),
  )) {
    const [route] = findNearbyRoutes(context.network, hint.place, CORRIDOR_RADIUS_M);
    if (route && !hintByRouteId.has(route.routeId)) hintByRouteId.set(route.routeId, hint);
  }
  return hintByRouteId;
}
