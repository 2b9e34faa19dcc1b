import { StyleSheet, View } from 'react-native';

import { CountryMap } from '../../../components/map/CountryMap';
import type { Bounds } from '../../../domain/geo/types';
import { getRouteLines } from '../../../domain/roads/routeGeometry';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../hooks/useServices';
import { useColors } from '../../../hooks/useTheme';
import { spacing } from '../../../theme';
import { SpeechBubble } from './SpeechBubble';

const MAINLAND_BOUNDS: Bounds = { west: 125.9, south: 34.25, east: 129.7, north: 38.62 };

/** On a smaller map the bubble would hide the lit route. */
const MIN_HEIGHT_FOR_BUBBLE = 380;

/** The national roads with route 7 lit, and an announcement from it. */
export function NetworkIllustration() {
  const colors = useColors();
  const { roadNetwork } = useServices();
  const { size, isMeasured, onLayout } = useLayoutSize();
  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <CountryMap
        network={roadNetwork}
        bounds={MAINLAND_BOUNDS}
        lines={getRouteLines(roadNetwork, '7')}
        lineColor={colors.sunset}
        landColor="none"
        roadColor={`${colors.primaryForeground}a6`}
      />
      {isMeasured && size.height >= MIN_HEIGHT_FOR_BUBBLE && <SpeechBubble style={styles.bubble} />}
    </View>
  );
}

const styles = StyleSheet.create({ bubble: { top: '22%', left: spacing.sm } });
