import { StyleSheet, View } from 'react-native';

import { getDisplayedRouteIds } from '../../domain/journal/tripSummary';
import type { TripRecord } from '../../domain/trips/tripRecord';
import { spacing } from '../../theme';
import { AppText, RouteShield } from '../ui';

const SHIELD_WIDTH = 38;

interface RouteShieldsProps {
  record: TripRecord;
  /** Further routes are shown as a count. */
  maxCount?: number;
}

export function RouteShields({ record, maxCount = Infinity }: RouteShieldsProps) {
  const routeIds = getDisplayedRouteIds(record);
  const hiddenCount = routeIds.length - maxCount;
  return (
    <View style={styles.row}>
      {routeIds.slice(0, maxCount).map((routeId) => (
        <RouteShield key={routeId} routeId={routeId} width={SHIELD_WIDTH} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="label" color="foregroundSubtle" maxFontSizeMultiplier={1.2}>
          +{hiddenCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
});
