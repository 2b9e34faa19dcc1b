import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavigationChooser } from '../../components/NavigationChooser';
import { AppText, Banner, RouteShield } from '../../components/ui';
import type { Coordinate } from '../../domain/geo/types';
import type { NearbyRoute } from '../../domain/roads/nearbyRoutes';
import type { Route } from '../../domain/roads/routeCatalogue';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { ON_ROAD_DISTANCE_M, useNearbyRoutes } from '../../hooks/useNearbyRoutes';
import { useStrings } from '../../hooks/useStrings';
import { formatDistance, formatKm } from '../../i18n/formatNumbers';
import { selectDistanceByRoute } from '../../store/progress/progressSelectors';

const COMPASS_POINT_COUNT = 8;

function AccessBanner({ routeId, accessPoint, distanceM, bearingDeg }: NearbyRoute) {
  const { direction, common } = useStrings();
  const [isChoosing, setIsChoosing] = useState(false);
  if (distanceM < ON_ROAD_DISTANCE_M)
    return <Banner icon="location" color="foregroundSubtle" message={direction.onRoad} />;

  const compassIndex = Math.round((bearingDeg / 360) * COMPASS_POINT_COUNT) % COMPASS_POINT_COUNT;
  return (
    <>
      <Banner
        icon="compass-outline"
        color="foregroundSubtle"
        message={direction.access(formatDistance(distanceM), compassIndex)}
        action={{ label: direction.navigate, onPress: () => setIsChoosing(true) }}
      />
      <NavigationChooser
        destination={{ ...accessPoint, name: common.routeName(routeId) }}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

export function RouteSummary({
  route: { routeId, lengthKm },
  position,
}: {
  route: Route;
  position: Coordinate | null;
}) {
  const { direction, common } = useStrings();
  const drivenKm = useFocusedSelector((state) =>
    Math.floor(selectDistanceByRoute(state)[routeId]?.kmDriven ?? 0),
  );
  const access = useNearbyRoutes(position).find((route) => route.routeId === routeId);
  const facts = [
    direction.length(formatKm(lengthKm)),
    ...(drivenKm > 0 ? [direction.driven(String(drivenKm))] : []),
  ];
  return (
    <>
      <View style={styles.header}>
        <RouteShield routeId={routeId} width={64} />
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {common.routeName(routeId)}
          </AppText>
          <AppText variant="caption" color="foregroundSubtle">
            {facts.join(' · ')}
          </AppText>
        </View>
      </View>
      {access && <AccessBanner {...access} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  text: { flex: 1 },
});
