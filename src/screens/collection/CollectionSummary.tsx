import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { CountryMap } from '../../components/map/CountryMap';
import { AppText, Statistic } from '../../components/ui';
import { ROUTES } from '../../domain/roads/routeCatalogue';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { formatKm } from '../../i18n/formatNumbers';
import { spacing, textVariants } from '../../theme';
import type { CoverageByRoute } from './useCoverage';

interface CollectionSummaryProps {
  collectedCount: number;
  totalKm: number;
  coverageByRoute: CoverageByRoute | null;
}

/** With more routes lit than this, thinner lines keep them apart. */
const DENSE_MAP_ROUTE_COUNT = 15;

export function CollectionSummary({
  collectedCount,
  totalKm,
  coverageByRoute,
}: CollectionSummaryProps) {
  const strings = useStrings().collection;
  const colors = useColors();
  const { roadNetwork } = useServices();
  const drivenLines = useMemo(
    () => [...(coverageByRoute?.values() ?? [])].flatMap(({ lines }) => lines),
    [coverageByRoute],
  );

  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <View accessible>
          <AppText variant="hero" color="primaryForeground" maxFontSizeMultiplier={1}>
            {collectedCount}
            <Text
              style={[styles.routeCount, { color: colors.foregroundSubtle }]}
            >{` / ${ROUTES.length}`}</Text>
          </AppText>
          <AppText variant="caption" color="foregroundSubtle" maxFontSizeMultiplier={1.4}>
            {strings.routesDriven}
          </AppText>
        </View>
        <Statistic variant="subtitle" value={`${formatKm(totalKm)} km`} caption={strings.inTotal} />
      </View>
      <View accessible role="img" aria-label={strings.mapLabel} style={styles.map}>
        <CountryMap
          network={roadNetwork}
          lines={drivenLines}
          lineColor={colors.primaryForeground}
          lineWidth={collectedCount > DENSE_MAP_ROUTE_COUNT ? 1.1 : 2}
          landColor={colors.surfaceRaised}
          roadColor={colors.mapRoad}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  figures: { gap: spacing.md },
  routeCount: { fontSize: textVariants.subtitle.fontSize, letterSpacing: 0 },
  map: { flex: 1, aspectRatio: 0.7, maxHeight: 360 },
});
