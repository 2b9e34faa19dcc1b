import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText, Panel, RouteShield, Touchable, usePanelStyle } from '../../components/ui';
import { getCategory } from '../../domain/places/place';
import { getPlaceName } from '../../domain/places/placeName';
import type { RoadHint } from '../../domain/places/roadHint';
import type { NearbyRoute } from '../../domain/roads/nearbyRoutes';
import { findRoute } from '../../domain/roads/routeCatalogue';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { ON_ROAD_DISTANCE_M } from '../../hooks/useNearbyRoutes';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { formatDistance } from '../../i18n/formatNumbers';
import { CATEGORY_COLOR_NAMES, radii, spacing } from '../../theme';

function HintText({ place, reason }: RoadHint) {
  const strings = useStrings();
  const name = getPlaceName(place.name, useLanguage());
  let text = strings.home.relatedHint(name);
  if (reason?.kind === 'marketDay') text = strings.home.marketDayHint(name);
  if (reason?.kind === 'festivalEnding')
    text = strings.home.festivalHint(name, strings.place.reason(reason));
  return (
    <AppText
      variant="footnote"
      numberOfLines={2}
      color={reason ? CATEGORY_COLOR_NAMES[getCategory(place)] : 'foregroundSubtle'}
    >
      {text}
    </AppText>
  );
}

interface RoadRowProps {
  nearbyRoute: NearbyRoute;
  hint: RoadHint | undefined;
}

export function RoadRow({ nearbyRoute: { routeId, distanceM }, hint }: RoadRowProps) {
  const router = useRouter();
  const language = useLanguage();
  const { home } = useStrings();
  const panelStyle = usePanelStyle();
  const route = findRoute(routeId);
  const hasLargeText = useHasLargeText();
  if (!route) return null;
  const distance = (
    <AppText isFigure variant="label" color="foregroundSubtle">
      {distanceM < ON_ROAD_DISTANCE_M ? home.onRoad : formatDistance(distanceM)}
    </AppText>
  );
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/road/[routeId]', params: { routeId } })}
      style={[panelStyle, styles.row]}
    >
      <RouteShield routeId={routeId} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{`${route.start[language]} – ${route.end[language]}`}</AppText>
        {hasLargeText && distance}
        {hint && <HintText {...hint} />}
      </View>
      {!hasLargeText && distance}
    </Touchable>
  );
}

export function RoadRowSkeleton() {
  const fill = { backgroundColor: useColors().surfaceRaised };
  return (
    <Panel aria-hidden style={styles.row}>
      <View style={[styles.skeletonShield, fill]} />
      <View style={[styles.skeletonText, fill]} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 72,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  skeletonShield: { width: 52, height: 36, borderRadius: radii.full },
  skeletonText: { width: '45%', height: 14, borderRadius: radii.full },
});
