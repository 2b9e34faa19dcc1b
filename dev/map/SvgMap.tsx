import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { GlowLine } from '../../src/components/map/GlowLine';
import { LandLayer } from '../../src/components/map/LandLayer';
import { RoadLayer } from '../../src/components/map/RoadLayer';
import { toPosition } from '../../src/domain/geo/types';
import { fitViewport, type Viewport } from '../../src/domain/geo/viewport';
import { useAppSelector } from '../../src/hooks/useAppStore';
import { useLayoutSize } from '../../src/hooks/useLayoutSize';
import { useServices } from '../../src/hooks/useServices';
import { useColors } from '../../src/hooks/useTheme';
import type { MapMarker, MapViewProps } from '../../src/services/interfaces/map';

/** Above this scale the whole country is in view, and the strokes are thinner. */
const COUNTRY_METRES_PER_PIXEL = 500;
/** Larger than any marker, which is centred in a box of this size. */
const MARKER_BOX_SIZE = 240;

/** The stand-in for the Mapbox map: bundled land and roads, with a fixed camera and no tiles. */
export function SvgMap({
  bounds,
  padding,
  lines,
  lineColor,
  markers,
  radius,
  onTilesUnavailable,
}: MapViewProps) {
  const colors = useColors();
  const { roadNetwork } = useServices();
  const { size, onLayout } = useLayoutSize();

  // Mapbox would lose its tiles with the connection.
  const isConnected = useAppSelector((state) => state.places.isConnected);
  useEffect(() => onTilesUnavailable?.(!isConnected), [isConnected, onTilesUnavailable]);

  // The layers are memoised on `viewport`, and callers pass new objects with equal values.
  const { west, south, east, north } = bounds;
  const { top, right, bottom, left } = padding;
  const viewport = useMemo(
    () => fitViewport({ west, south, east, north }, size, { top, right, bottom, left }),
    [west, south, east, north, size, top, right, bottom, left],
  );
  const isCountryScale = viewport.metresPerPixel > COUNTRY_METRES_PER_PIXEL;

  return (
    <View style={[styles.map, { backgroundColor: colors.mapWater }]} onLayout={onLayout}>
      <Svg width={viewport.width} height={viewport.height}>
        <LandLayer viewport={viewport} color={colors.mapLand} />
        <RoadLayer
          viewport={viewport}
          network={roadNetwork}
          color={colors.mapRoad}
          strokeWidth={isCountryScale ? 0.6 : 1.5}
        />
        {radius && <RadiusCircle viewport={viewport} {...radius} />}
        <GlowLine
          viewport={viewport}
          lines={lines}
          color={lineColor}
          strokeWidth={isCountryScale ? 3 : 4}
        />
      </Svg>
      {markers.map((marker) => (
        <Marker key={marker.id} viewport={viewport} marker={marker} />
      ))}
    </View>
  );
}

type RadiusCircleProps = NonNullable<MapViewProps['radius']> & { viewport: Viewport };

function RadiusCircle({ viewport, center, radiusM }: RadiusCircleProps) {
  const { primaryForeground } = useColors();
  const { x, y } = viewport.project(toPosition(center));
  return (
    <Circle
      cx={x}
      cy={y}
      r={radiusM / viewport.metresPerPixel}
      fill={primaryForeground}
      fillOpacity={0.06}
      stroke={primaryForeground}
      strokeOpacity={0.35}
      strokeDasharray="3 6"
    />
  );
}

function Marker({ viewport, marker }: { viewport: Viewport; marker: MapMarker }) {
  const { x, y } = viewport.project(toPosition(marker.coordinate));
  const position = { left: x - MARKER_BOX_SIZE / 2, top: y - MARKER_BOX_SIZE / 2 };
  return <View style={[styles.markerBox, position]}>{marker.element}</View>;
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
