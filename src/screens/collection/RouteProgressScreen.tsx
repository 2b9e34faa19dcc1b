import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NotFound } from '../../components/NotFound';
import {
  AppText,
  Button,
  Panel,
  ProgressBar,
  RouteShield,
  Screen,
  Statistic,
} from '../../components/ui';
import { isRouteCollected } from '../../domain/progress/routeProgress';
import { type Route, ROUTES } from '../../domain/roads/routeCatalogue';
import type { RouteId } from '../../domain/roads/types';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useServices } from '../../hooks/useServices';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { formatKm } from '../../i18n/formatNumbers';
import { selectDistanceByRoute } from '../../store/progress/progressSelectors';
import { spacing } from '../../theme';
import { formatShare } from './formatShare';
import { RouteMap } from './RouteMap';
import { useCoverage } from './useCoverage';

function useRouteLines(routeId: RouteId) {
  const { edges } = useServices().roadNetwork;
  return useMemo(
    () => ({
      ownLines: edges.filter((edge) => edge.routeId === routeId).map((edge) => edge.coordinates),
      sharedLines: edges
        .filter((edge) => edge.sharedRouteIds.includes(routeId))
        .map((edge) => edge.coordinates),
    }),
    [edges, routeId],
  );
}

function RouteProgress({ route }: { route: Route }) {
  const { routeId } = route;
  const { collection, common, format } = useStrings();
  const language = useLanguage();
  const distance = useFocusedSelector((state) => selectDistanceByRoute(state)[routeId]);
  const coverageByRoute = useCoverage(routeId);
  const { ownLines, sharedLines } = useRouteLines(routeId);
  const coverage = coverageByRoute?.get(routeId);
  const share = coverage?.share ?? 0;
  const isCollected = isRouteCollected(distance);

  return (
    <Screen
      title={common.routeName(routeId)}
      footer={
        <Button label={collection.driveRoute} onPress={() => router.navigate(`/road/${routeId}`)} />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Panel
          accessible
          role="img"
          aria-label={collection.routeMapLabel(routeId)}
          style={styles.map}
        >
          <RouteMap ownLines={ownLines} sharedLines={sharedLines} drivenLines={coverage?.lines} />
        </Panel>
        <View style={styles.heading}>
          <RouteShield routeId={routeId} width={60} isMuted={!isCollected} />
          <View style={styles.name}>
            <AppText variant="subtitle">{`${route.start[language]} – ${route.end[language]}`}</AppText>
            <AppText variant="caption" color="foregroundSubtle">
              {distance && isCollected
                ? collection.firstDriven(format.date(distance.firstDrivenAt))
                : collection.notCollectedHint}
            </AppText>
          </View>
        </View>
        <Panel style={styles.progress}>
          <View style={styles.figures}>
            <Statistic
              color="primaryForeground"
              value={coverageByRoute ? formatShare(share) : '–'}
              caption={collection.covered}
            />
            <Statistic value={formatKm(distance?.kmDriven ?? 0)} caption={collection.kmDriven} />
            <Statistic value={formatKm(route.lengthKm)} caption={collection.kmLong} />
          </View>
          <ProgressBar share={share} />
        </Panel>
        <AppText variant="footnote" color="foregroundSubtle">
          {collection.repeatHint}
          {sharedLines.length > 0 && ` ${collection.sharedHint}`}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

export function RouteProgressScreen() {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const route = ROUTES.find((candidate) => candidate.routeId === routeId);
  return route ? <RouteProgress key={routeId} route={route} /> : <NotFound />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  map: { flexGrow: 1, minHeight: 220 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  progress: { gap: spacing.md, padding: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
