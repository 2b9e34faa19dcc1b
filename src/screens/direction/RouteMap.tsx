import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PositionDot } from '../../components/PositionDot';
import { AppText, Panel } from '../../components/ui';
import type { Coordinate } from '../../domain/geo/types';
import type { Route } from '../../domain/roads/routeCatalogue';
import { getRouteBounds, getRouteEndpoints, getRouteLines } from '../../domain/roads/routeGeometry';
import { useServices } from '../../hooks/useServices';
import { useLanguage } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import type { MapMarker } from '../../services/interfaces/map';
import { radii, spacing } from '../../theme';

/** A marker is centred on its coordinate, so the padding moves the label off the line's end. */
function TownLabel({ name, isAbove }: { name: string; isAbove: boolean }) {
  return (
    <View style={isAbove ? styles.above : styles.below}>
      <Panel style={styles.label}>
        <AppText variant="label" allowFontScaling={false}>
          {name}
        </AppText>
      </Panel>
    </View>
  );
}

export function RouteMap({ route, position }: { route: Route; position: Coordinate | null }) {
  const { MapView, roadNetwork } = useServices();
  const colors = useColors();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { start, end } = getRouteEndpoints(roadNetwork, route.routeId);
  const markers: MapMarker[] = [
    {
      id: 'start',
      coordinate: start,
      element: <TownLabel name={route.start[language]} isAbove={route.axis === 'eastWest'} />,
    },
    { id: 'end', coordinate: end, element: <TownLabel name={route.end[language]} isAbove /> },
  ];
  if (position) markers.unshift({ id: 'position', coordinate: position, element: <PositionDot /> });
  return (
    <MapView
      isInteractive
      bounds={getRouteBounds(roadNetwork, route.routeId)}
      padding={{ top: insets.top + 56, right: 56, bottom: spacing.xxl, left: insets.left + 56 }}
      lines={getRouteLines(roadNetwork, route.routeId)}
      lineColor={colors.primaryForeground}
      markers={markers}
    />
  );
}

const styles = StyleSheet.create({
  above: { paddingBottom: spacing.xxl },
  below: { paddingTop: spacing.xxl },
  label: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: radii.full },
});
