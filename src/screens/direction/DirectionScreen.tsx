import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotFound } from '../../components/NotFound';
import { useScreenSize } from '../../components/ScreenSize';
import { BackButton } from '../../components/ui';
import { findRoute, type Route } from '../../domain/roads/routeCatalogue';
import { getRouteLines } from '../../domain/roads/routeGeometry';
import { usePosition } from '../../hooks/usePosition';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import { RouteMap } from './RouteMap';
import { RouteSummary } from './RouteSummary';
import { TripForm } from './TripForm';

function Direction({ route }: { route: Route }) {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const position = usePosition();
  const { isLandscape } = useScreenSize();
  return (
    <View
      style={[
        styles.screen,
        isLandscape && styles.landscapeScreen,
        { backgroundColor: colors.mapWater },
      ]}
    >
      <View style={styles.map}>
        <RouteMap route={route} position={position} />
      </View>
      <View
        style={[
          isLandscape ? [styles.sidePanel, { paddingRight: right }] : styles.bottomPanel,
          { backgroundColor: colors.background, borderColor: colors.outline },
        ]}
      >
        <TripForm route={route} header={<RouteSummary route={route} position={position} />} />
      </View>
      <View style={[styles.backButton, { top: top + spacing.sm, left: left + spacing.md }]}>
        <BackButton />
      </View>
    </View>
  );
}

export function DirectionScreen() {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const route = findRoute(routeId);
  // The catalogue also knows route 12, which an edition of the road data may lack.
  const isDrawn = getRouteLines(useServices().roadNetwork, routeId).length > 0;
  return route && isDrawn ? <Direction route={route} /> : <NotFound />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  landscapeScreen: { flexDirection: 'row' },
  map: { flex: 1 },
  bottomPanel: {
    maxHeight: '70%',
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  sidePanel: { width: '55%', borderLeftWidth: 1 },
  backButton: { position: 'absolute' },
});
