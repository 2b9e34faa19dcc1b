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

/** Room for the back button and the town labels, inside the safe area. */
const PADDING_BY_AXIS = {
  northSouth: { top: 24, right: 112, bottom: 24, left: 80 },
  eastWest: { top: 64, right: 56, bottom: 48, left: 56 },
};

const LABEL_BOX_WIDTH = 240;

/** A marker is centred on its coordinate, so padding moves the label beside or below the line. */
function TownLabel({ name, axis }: { name: string; axis: Route['axis'] }) {
  return (
    <View style={axis === 'northSouth' ? styles.beside : styles.below}>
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
  const padding = PADDING_BY_AXIS[route.axis];
  const { start, end } = getRouteEndpoints(roadNetwork, route.routeId);
  const markers: MapMarker[] = [
    {
      id: 'start',
      coordinate: start,
      element: <TownLabel name={route.start[language]} axis={route.axis} />,
    },
    {
      id: 'end',
      coordinate: end,
      element: <TownLabel name={route.end[language]} axis={route.axis} />,
    },
  ];
  if (position) markers.unshift({ id: 'position', coordinate: position, element: <PositionDot /> });
  return (
    <MapView
      isInteractive
      bounds={getRouteBounds(roadNetwork, route.routeId)}
      padding={{ ...padding, top: insets.top + padding.top, left: insets.left + padding.left }}
      lines={getRouteLines(roadNetwork, route.routeId)}
      lineColor={colors.primaryForeground}
      markers={markers}
    />
  );
}

const styles = StyleSheet.create({
  beside: {
    alignItems: 'flex-start',
    width: LABEL_BOX_WIDTH,
    paddingLeft: LABEL_BOX_WIDTH / 2 + spacing.md,
  },
  below: { paddingTop: 56 },
  label: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: radii.full },
});
