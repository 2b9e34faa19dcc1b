import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PositionDot } from '../../components/PositionDot';
import { RouteShield } from '../../components/ui';
import { getBoundsAround } from '../../domain/geo/distance';
import { KOREA_BOUNDS } from '../../domain/geo/land';
import type { Coordinate } from '../../domain/geo/types';
import { NEARBY_RADIUS_M } from '../../domain/roads/nearbyRoutes';
import { getRouteLines } from '../../domain/roads/routeGeometry';
import { useAnchor } from '../../hooks/useAnchor';
import { useNearbyRoutes } from '../../hooks/useNearbyRoutes';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../hooks/useTheme';
import type { MapMarker } from '../../services/interfaces/map';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import { placeShields } from './placeShields';

/** The camera does not follow the car, so that tile requests cannot trace it. */
const RECENTER_DISTANCE_M = 3000;

interface HomeMapProps {
  position: Coordinate | null;
  sheetHeight: number;
  onTilesUnavailable: (isUnavailable: boolean) => void;
}

export function HomeMap({ position, sheetHeight, onTilesUnavailable }: HomeMapProps) {
  const { MapView, roadNetwork } = useServices();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const center = useAnchor(position, RECENTER_DISTANCE_M);
  const routes = useNearbyRoutes(center);

  const lines = useMemo(
    () => routes.flatMap(({ routeId }) => getRouteLines(roadNetwork, routeId)),
    [roadNetwork, routes],
  );
  const shields = useMemo(
    (): MapMarker[] =>
      [...(center ? placeShields(roadNetwork, center, routes) : [])].map(
        ([routeId, coordinate]) => ({
          id: routeId,
          coordinate,
          element: <RouteShield routeId={routeId} width={42} />,
        }),
      ),
    [roadNetwork, center, routes],
  );

  const [nearestRoute] = routes;
  const viewRadiusM = Math.max(NEARBY_RADIUS_M, (nearestRoute?.distanceM ?? 0) * 1.2);
  return (
    <MapView
      isInteractive
      bounds={center && nearestRoute ? getBoundsAround(center, viewRadiusM) : KOREA_BOUNDS}
      padding={{
        top: insets.top + MIN_TARGET_SIZE + spacing.md,
        right: spacing.md,
        bottom: sheetHeight + spacing.sm,
        left: insets.left + spacing.md,
      }}
      lines={lines}
      lineColor={colors.primaryForeground}
      markers={
        position
          ? [...shields, { id: 'position', coordinate: position, element: <PositionDot /> }]
          : []
      }
      radius={center ? { center, radiusM: NEARBY_RADIUS_M } : undefined}
      onTilesUnavailable={onTilesUnavailable}
    />
  );
}
