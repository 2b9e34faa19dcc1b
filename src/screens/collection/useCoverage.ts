import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { showErrorToast } from '../../components/ui';
import { getRouteCoverage, type RouteCoverage } from '../../domain/progress/coverage';
import type { RouteId } from '../../domain/roads/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { loadCoveredCellIds } from '../../store/progress/progressThunks';

export type CoverageByRoute = ReadonlyMap<RouteId, RouteCoverage>;

/**
 * Returns the coverage of each driven route, or of `onlyRouteId` alone; null until it has loaded.
 * It is computed when the screen gains focus, since doing so on each fix of a trip would be slow.
 */
export function useCoverage(onlyRouteId?: RouteId): CoverageByRoute | null {
  const dispatch = useAppDispatch();
  const { roadNetwork } = useServices();
  const { loadFailed } = useStrings().collection;
  const [coverageByRoute, setCoverageByRoute] = useState<CoverageByRoute | null>(null);

  useFocusEffect(
    useCallback(() => {
      dispatch(loadCoveredCellIds())
        .then((cellIdsByRoute) => {
          const entries = [...cellIdsByRoute]
            .filter(([routeId]) => onlyRouteId === undefined || routeId === onlyRouteId)
            .map(
              ([routeId, cellIds]) =>
                [routeId, getRouteCoverage(roadNetwork, routeId, cellIds)] as const,
            );
          setCoverageByRoute(new Map(entries));
        })
        .catch(() => showErrorToast(loadFailed));
    }, [dispatch, roadNetwork, onlyRouteId, loadFailed]),
  );

  return coverageByRoute;
}
