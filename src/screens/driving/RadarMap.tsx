import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { CATEGORY_ICONS } from '../../components/CategoryPill';
import { GlowLine } from '../../components/map/GlowLine';
import { LandLayer } from '../../components/map/LandLayer';
import { RoadLayer } from '../../components/map/RoadLayer';
import { PositionDot } from '../../components/PositionDot';
import { Icon } from '../../components/ui';
import { getBoundsAround } from '../../domain/geo/distance';
import { toPosition, type Coordinate } from '../../domain/geo/types';
import { fitViewport, type Size, type Viewport } from '../../domain/geo/viewport';
import type { Card } from '../../domain/radar/card';
import { getLookaheadLine } from '../../domain/radar/lookahead';
import type { RadarState } from '../../domain/radar/radarState';
import { useAnchor } from '../../hooks/useAnchor';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../hooks/useTheme';
import { CATEGORY_COLOR_NAMES, radii, spacing } from '../../theme';

const VIEW_RADIUS_M = 8000;

/** The land and roads are drawn once for this much driving, and slide under the car in between. */
const REDRAW_DISTANCE_M = 1500;
const CANVAS_MARGIN = 72;
const CANVAS_PADDING = {
  top: CANVAS_MARGIN,
  right: CANVAS_MARGIN,
  bottom: CANVAS_MARGIN,
  left: CANVAS_MARGIN,
};

const MARKER_SIZE = 32;

const RING_RADIUS_SHARES = [0.34, 0.67, 1];

const BaseMap = memo(function BaseMap({ viewport }: { viewport: Viewport }) {
  const colors = useColors();
  const { roadNetwork } = useServices();
  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Rect width="100%" height="100%" fill={colors.mapWater} />
      <LandLayer viewport={viewport} color={colors.mapLand} />
      <RoadLayer viewport={viewport} network={roadNetwork} color={colors.mapRoad} strokeWidth={3} />
    </Svg>
  );
});

/** The range rings, and a vignette that fades the map into the screen. */
const Scope = memo(function Scope({ width, height }: Size) {
  const colors = useColors();
  const radius = Math.max(Math.min(width, height) / 2 - spacing.md, 0);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="vignette" cx="50%" cy="50%" r="50%">
          <Stop offset="0.62" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#vignette)" />
      {RING_RADIUS_SHARES.map((share) => (
        <Circle
          key={share}
          cx={width / 2}
          cy={height / 2}
          r={radius * share}
          fill="none"
          stroke={colors.primaryForeground}
          strokeOpacity={0.36 - share * 0.22}
        />
      ))}
    </Svg>
  );
});

function PlaceMarker({ card, viewport }: { card: Card; viewport: Viewport }) {
  const backgroundColor = useColors()[CATEGORY_COLOR_NAMES[card.category]];
  const { x, y } = viewport.project(toPosition(card.place));
  return (
    <View style={[styles.marker, { backgroundColor, left: x, top: y }]}>
      <Icon name={CATEGORY_ICONS[card.category]} size={16} color="background" />
    </View>
  );
}

interface RadarMapProps {
  radar: RadarState;
  position: Coordinate;
  /** Its place is marked. */
  card?: Card;
}

/** The road ahead, drawn from the bundled geometry: no tile request can trace the car. */
export function RadarMap({ radar, position, card }: RadarMapProps) {
  const colors = useColors();
  const { roadNetwork } = useServices();
  const { size, isMeasured, onLayout } = useLayoutSize();
  const anchor = useAnchor(position, REDRAW_DISTANCE_M);
  const viewport = useMemo(() => {
    const canvasSize = {
      width: size.width + 2 * CANVAS_MARGIN,
      height: size.height + 2 * CANVAS_MARGIN,
    };
    return fitViewport(getBoundsAround(anchor, VIEW_RADIUS_M), canvasSize, CANVAS_PADDING);
  }, [anchor, size]);
  const car = viewport.project(toPosition(position));
  const transform = [
    { translateX: size.width / 2 - car.x },
    { translateY: size.height / 2 - car.y },
  ];

  return (
    <View style={styles.map} onLayout={onLayout}>
      {isMeasured && (
        <>
          <View style={[styles.canvas, { transform }]}>
            <BaseMap viewport={viewport} />
            <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
              <GlowLine
                viewport={viewport}
                lines={[getLookaheadLine(radar, roadNetwork)]}
                color={colors.primaryForeground}
                strokeWidth={5}
              />
            </Svg>
            {card && <PlaceMarker card={card} viewport={viewport} />}
          </View>
          <Scope {...size} />
          <PositionDot />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
    overflow: 'hidden',
  },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: radii.full,
  },
  canvas: { position: 'absolute', top: 0, left: 0 },
});
