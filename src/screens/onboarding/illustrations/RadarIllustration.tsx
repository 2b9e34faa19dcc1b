import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { CATEGORY_ICONS } from '../../../components/CategoryPill';
import { Icon, Panel, ProgressBar, RouteShield } from '../../../components/ui';
import { useStrings } from '../../../hooks/useStrings';
import { useColors } from '../../../hooks/useTheme';
import { radii, spacing } from '../../../theme';
import { Artboard, ARTBOARD_SIZE, ArtboardText } from './Artboard';

const CAR = { cx: 200, cy: 206 };
const RING_RADII = [46, 88, 130];
const ROAD_PATH = 'M150 340C146 280 186 250 200 206S196 140 228 104S262 40 256 0';

function Radar() {
  const colors = useColors();
  const accent = colors.primaryForeground;
  return (
    <Svg {...ARTBOARD_SIZE}>
      <Defs>
        <LinearGradient id="radarRoad" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={accent} stopOpacity={0} />
          <Stop offset={0.22} stopColor={accent} />
          <Stop offset={0.7} stopColor={accent} />
          <Stop offset={1} stopColor={accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G fill={accent} fillOpacity={0.045} stroke={accent} strokeOpacity={0.22}>
        {RING_RADII.map((radius) => (
          <Circle key={radius} {...CAR} r={radius} />
        ))}
      </G>
      <G fill="none" stroke="url(#radarRoad)">
        <Path d={ROAD_PATH} strokeWidth={20} strokeOpacity={0.14} />
        <Path d={ROAD_PATH} strokeWidth={7} />
      </G>
      <Circle {...CAR} r={11} fill={colors.primary} stroke={colors.onPrimary} strokeWidth={4} />
    </Svg>
  );
}

function MiniatureCard() {
  const { driving, onboarding, place } = useStrings();
  return (
    <Panel style={styles.card}>
      <View style={styles.eta}>
        <ArtboardText variant="display">5</ArtboardText>
        <ArtboardText variant="label" color="foregroundSubtle">
          {driving.minutes}
        </ArtboardText>
      </View>
      <ArtboardText variant="bodyStrong">{onboarding.example.placeName}</ArtboardText>
      <ArtboardText variant="label" color="market" style={styles.reason}>
        {place.reason({ kind: 'marketDay' })}
      </ArtboardText>
      <ProgressBar share={0.35} color="market" height={4} />
    </Panel>
  );
}

/** The car on its road, a market ahead, and the market's card. */
export function RadarIllustration() {
  const colors = useColors();
  return (
    <Artboard>
      <Radar />
      <View
        style={[styles.marker, { backgroundColor: colors.market, borderColor: colors.background }]}
      >
        <Icon name={CATEGORY_ICONS.market} size={20} color="background" />
      </View>
      <View style={styles.shield}>
        <RouteShield routeId="7" width={46} />
      </View>
      <MiniatureCard />
    </Artboard>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', top: 20, left: 14, width: 172, padding: 14, paddingTop: 6 },
  eta: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  reason: { marginBottom: spacing.sm },
  marker: {
    position: 'absolute',
    top: 92,
    left: 244,
    alignItems: 'center',
    justifyContent: 'center',
    width: 46,
    height: 46,
    borderWidth: 3,
    borderRadius: radii.full,
  },
  shield: { position: 'absolute', top: 262, left: 141 },
});
