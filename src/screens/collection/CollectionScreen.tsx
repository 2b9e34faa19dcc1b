import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useScreenSize } from '../../components/ScreenSize';
import { Banner, Screen, useBottomPadding } from '../../components/ui';
import { ROUTES } from '../../domain/roads/routeCatalogue';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useStrings } from '../../hooks/useStrings';
import {
  selectCollectedRouteCount,
  selectDistanceByRoute,
} from '../../store/progress/progressSelectors';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme';
import { CollectionSummary } from './CollectionSummary';
import { RouteTile } from './RouteTile';
import { useCoverage } from './useCoverage';

/** At 100% font scale, with the gap around it. */
const MIN_CELL_WIDTH = 96;
const MIN_COLUMN_COUNT = 2;
const CELL_PADDING = spacing.xs;

function useColumnCount(): number {
  const { width } = useScreenSize();
  const { fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * spacing.md;
  return Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(gridWidth / (MIN_CELL_WIDTH * Math.max(fontScale, 1))),
  );
}

export function CollectionScreen() {
  const strings = useStrings().collection;
  const distanceByRoute = useFocusedSelector(selectDistanceByRoute);
  const collectedCount = useFocusedSelector(selectCollectedRouteCount);
  const coverageByRoute = useCoverage();
  const columnCount = useColumnCount();
  const paddingBottom = useBottomPadding();
  const totalKm = ROUTES.reduce(
    (sumKm, { routeId }) => sumKm + (distanceByRoute[routeId]?.kmDriven ?? 0),
    0,
  );

  return (
    <Screen title={strings.title}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <CollectionSummary
          collectedCount={collectedCount}
          totalKm={totalKm}
          coverageByRoute={coverageByRoute}
        />
        {collectedCount === 0 && (
          <Banner icon="sparkles-outline" color="primaryForeground" message={strings.emptyHint} />
        )}
        {collectedCount === ROUTES.length && (
          <Banner icon="trophy-outline" color="primaryForeground" message={strings.completeHint} />
        )}
        <View style={styles.grid}>
          {ROUTES.map(({ routeId }) => (
            <View
              key={routeId}
              style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
            >
              <RouteTile
                routeId={routeId}
                distance={distanceByRoute[routeId]}
                share={coverageByRoute?.get(routeId)?.share ?? 0}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
