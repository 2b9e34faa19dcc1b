import { createSelector } from '@reduxjs/toolkit';

import {
  addTripDistance,
  isRouteCollected,
  type RouteDistance,
} from '../../domain/progress/routeProgress';
import { ROUTES } from '../../domain/roads/routeCatalogue';
import type { RouteId } from '../../domain/roads/types';
import type { RootState } from '../types';

/** Distance driven on each route, the active trip included. */
export const selectDistanceByRoute = createSelector(
  (state: RootState) => state.progress,
  (state: RootState) => state.trip.active?.trip.id ?? '',
  (state: RootState) => state.trip.active?.distanceByRoute,
  (progress, tripId, tripDistanceByRoute = {}) => {
    const distanceByRoute: Record<RouteId, RouteDistance> = { ...progress };
    for (const [routeId, tripDistance] of Object.entries(tripDistanceByRoute)) {
      distanceByRoute[routeId] = addTripDistance(progress[routeId], tripId, tripDistance);
    }
    return distanceByRoute;
  },
);

export const selectCollectedRouteIds = createSelector(selectDistanceByRoute, (distanceByRoute) =>
  ROUTES.map(({ routeId }) => routeId).filter((routeId) =>
    isRouteCollected(distanceByRoute[routeId]),
  ),
);

/** The N of "N / 51". */
export function selectCollectedRouteCount(state: RootState): number {
  return selectCollectedRouteIds(state).length;
}
