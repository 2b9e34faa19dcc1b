import { FillLayer, LineLayer, ShapeSource, type LineLayerStyle } from '@rnmapbox/maps';
import type { FeatureCollection, MultiLineString, Polygon } from 'geojson';
import { memo } from 'react';

import { getRuler } from '../../domain/geo/distance';
import type { Line } from '../../domain/geo/types';
import type { RoadNetwork } from '../../domain/roads/types';

// `ShapeSource` serialises its shape on every render, so each layer is memoised.

const CIRCLE_SEGMENT_COUNT = 90;
const EMPTY_SHAPE: FeatureCollection = { type: 'FeatureCollection', features: [] };
const ROUND_LINE: LineLayerStyle = { lineCap: 'round', lineJoin: 'round' };

function toLineShape(lines: readonly Line[]): MultiLineString | FeatureCollection {
  // The native GeoJSON parsers reject a line of one position.
  const drawableLines = lines.filter((line) => line.length >= 2);
  if (drawableLines.length === 0) return EMPTY_SHAPE;
  // GeoJSON's types are mutable; the shape is only serialised.
  return { type: 'MultiLineString', coordinates: drawableLines as unknown as number[][][] };
}

function toCircleShape(lat: number, lng: number, radiusM: number): Polygon {
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const bearingDeg = ((index % CIRCLE_SEGMENT_COUNT) * 360) / CIRCLE_SEGMENT_COUNT;
    return getRuler(lat).destination([lng, lat], radiusM, bearingDeg);
  });
  return { type: 'Polygon', coordinates: [ring] };
}

/** Grows from `countryWidth`, with the whole country in view, to `regionWidth`. */
function getLineWidth(countryWidth: number, regionWidth: number): LineLayerStyle['lineWidth'] {
  return ['interpolate', ['linear'], ['zoom'], 6, countryWidth, 9, regionWidth];
}

interface NetworkLayerProps {
  network: RoadNetwork;
  color: string;
}

export const NetworkLayer = memo(function NetworkLayer({ network, color }: NetworkLayerProps) {
  return (
    <ShapeSource id="network" shape={toLineShape(network.edges.map((edge) => edge.coordinates))}>
      <LineLayer
        id="network-line"
        style={{ ...ROUND_LINE, lineColor: color, lineWidth: getLineWidth(0.6, 1.5) }}
      />
    </ShapeSource>
  );
});

interface HighlightLayerProps {
  lines: readonly Line[];
  color: string;
}

export const HighlightLayer = memo(function HighlightLayer({ lines, color }: HighlightLayerProps) {
  const style = { ...ROUND_LINE, lineColor: color };
  return (
    <ShapeSource id="highlight" shape={toLineShape(lines)}>
      <LineLayer
        id="highlight-glow"
        style={{ ...style, lineWidth: getLineWidth(12, 16), lineBlur: 6, lineOpacity: 0.22 }}
      />
      <LineLayer id="highlight-line" style={{ ...style, lineWidth: getLineWidth(3, 4) }} />
    </ShapeSource>
  );
});

interface RadiusLayerProps {
  lat?: number;
  lng?: number;
  radiusM?: number;
  color: string;
}

/** Stays mounted without a circle, because a layer that mounts later is drawn on top. */
export const RadiusLayer = memo(function RadiusLayer({
  lat,
  lng,
  radiusM,
  color,
}: RadiusLayerProps) {
  const hasCircle = lat !== undefined && lng !== undefined && radiusM !== undefined;
  return (
    <ShapeSource id="radius" shape={hasCircle ? toCircleShape(lat, lng, radiusM) : EMPTY_SHAPE}>
      <FillLayer id="radius-fill" style={{ fillColor: color, fillOpacity: 0.06 }} />
      <LineLayer
        id="radius-outline"
        style={{ lineColor: color, lineOpacity: 0.35, lineWidth: 1, lineDasharray: [3, 6] }}
      />
    </ShapeSource>
  );
});
