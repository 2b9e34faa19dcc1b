import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ProgressBar, RouteShield, Touchable, usePanelStyle } from '../../components/ui';
import { isRouteCollected, type RouteDistance } from '../../domain/progress/routeProgress';
import type { RouteId } from '../../domain/roads/types';
import { useStrings } from '../../hooks/useStrings';
import { formatKm } from '../../i18n/formatNumbers';
import { spacing } from '../../theme';
import { formatShare } from './formatShare';

interface RouteTileProps {
  routeId: RouteId;
  distance: RouteDistance | undefined;
  share: number;
}

/** A first short stretch still shows on the bar. */
const MIN_VISIBLE_SHARE = 0.04;

export const RouteTile = memo(function RouteTile({ routeId, distance, share }: RouteTileProps) {
  const { collection, common, format } = useStrings();
  const panelStyle = usePanelStyle();
  const date = distance && isRouteCollected(distance) ? format.date(distance.firstDrivenAt) : null;
  const isCollected = date !== null;
  const km = `${formatKm(distance?.kmDriven ?? 0)} km`;
  const status = isCollected ? collection.tileStatus(date, formatShare(share)) : collection.notYet;

  return (
    <Touchable
      aria-label={`${common.routeName(routeId)}, ${km}, ${status}`}
      onPress={() => router.navigate(`/collection/${routeId}`)}
      style={[panelStyle, styles.tile, !isCollected && styles.uncollectedTile]}
    >
      <RouteShield routeId={routeId} isMuted={!isCollected} />
      <View>
        <AppText
          isFigure
          align="center"
          variant="bodyStrong"
          color={isCollected ? 'foreground' : 'foregroundSubtle'}
          maxFontSizeMultiplier={1.6}
        >
          {km}
        </AppText>
        <AppText
          align="center"
          variant="footnote"
          color="foregroundSubtle"
          maxFontSizeMultiplier={1.6}
        >
          {date ?? collection.notYet}
        </AppText>
      </View>
      {isCollected && (
        <ProgressBar share={share > 0 ? Math.max(share, MIN_VISIBLE_SHARE) : 0} height={4} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 12,
  },
  uncollectedTile: { backgroundColor: 'transparent' },
});
