import { StyleSheet, View } from 'react-native';

import { LocationBlocked } from '../../components/LocationBlocked';
import { PermissionBanner } from '../../components/PermissionBanner';
import { AppText, Banner, Headline } from '../../components/ui';
import type { Coordinate } from '../../domain/geo/types';
import { NEARBY_RADIUS_M, type NearbyRoute } from '../../domain/roads/nearbyRoutes';
import { useNearbyRoutes } from '../../hooks/useNearbyRoutes';
import { useStrings } from '../../hooks/useStrings';
import type { Strings } from '../../i18n';
import { spacing } from '../../theme';
import { RoadRow, RoadRowSkeleton } from './RoadRow';
import { TripNotices } from './TripNotices';
import { useRoadHints } from './useRoadHints';

function describeRoutes(routes: NearbyRoute[], home: Strings['home']): string {
  const [nearestRoute] = routes;
  if (!nearestRoute) return home.noRoadAnywhere;
  return nearestRoute.distanceM > NEARBY_RADIUS_M
    ? home.onlyFarRoad
    : home.roadCount(routes.length);
}

function RoadList({ position, routes }: { position: Coordinate; routes: NearbyRoute[] }) {
  const hintByRouteId = useRoadHints(position, routes);
  return routes.map((route) => (
    <RoadRow key={route.routeId} nearbyRoute={route} hint={hintByRouteId.get(route.routeId)} />
  ));
}

interface RoadPickerProps {
  position: Coordinate | null;
  isBlocked: boolean;
  areTilesUnavailable: boolean;
}

export function RoadPicker({ position, isBlocked, areTilesUnavailable }: RoadPickerProps) {
  const { home, permissions } = useStrings();
  const routes = useNearbyRoutes(position);
  return (
    <>
      <TripNotices />
      {isBlocked ? (
        <LocationBlocked title={permissions.locationNeeded} body={permissions.locationNeededBody} />
      ) : (
        <>
          <View style={styles.header}>
            <Headline text={home.title} />
            <AppText variant="caption" color="foregroundSubtle">
              {position ? describeRoutes(routes, home) : home.locating}
            </AppText>
          </View>
          <PermissionBanner />
          {position ? (
            <RoadList position={position} routes={routes} />
          ) : (
            [0, 1, 2].map((index) => <RoadRowSkeleton key={index} />)
          )}
          {areTilesUnavailable && (
            <Banner icon="map-outline" color="foregroundSubtle" message={home.noTiles} />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: 2, paddingVertical: spacing.xs } });
