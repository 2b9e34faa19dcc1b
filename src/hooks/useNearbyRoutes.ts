import { useMemo } from 'react';

import type { Coordinate } from '../domain/geo/types';
import { findNearbyRoutes, findNearestRoute, type NearbyRoute } from '../domain/roads/nearbyRoutes';
import { useServices } from './useServices';

/** Nearer than this to a route, the user is told that they are on it. */
export const ON_ROAD_DISTANCE_M = 100;

/** The routes within 15 km; when there is none, the nearest one beyond. */
export function useNearbyRoutes(position: Coordinate | null): NearbyRoute[] {
  const { roadNetwork } = useServices();
  return useMemo(() => {
    if (!position) return [];
    const nearbyRoutes = findNearbyRoutes(roadNetwork, position);
    if (nearbyRoutes.length > 0) return nearbyRoutes;
    const nearestRoute = findNearestRoute(roadNetwork, position);
    return nearestRoute ? [nearestRoute] : [];
  }, [position, roadNetwork]);
}
