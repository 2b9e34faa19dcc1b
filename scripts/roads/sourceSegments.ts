import { z } from 'zod';

import type { Bounds, Position } from '../../src/domain/geo/types';
import type { RouteId } from '../../src/domain/roads/types';
import type { SourceSegment } from './draftEdge';

const ROUTE_FIELD = '노선번호';
const KOREA_BOUNDS: Bounds = { west: 124, south: 33, east: 132, north: 39 };

/** Drops any Z or M value. */
const positionSchema = z
  .tuple([z.number(), z.number()], z.number().nullable())
  .transform(([lng, lat]): Position => [lng, lat]);
const lineSchema = z.array(positionSchema);

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
      z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
    ])
    .nullish(),
});
const layerSchema = z.object({ features: z.array(featureSchema) });

type SourceFeature = z.infer<typeof featureSchema>;

/** Validates GeoJSON layers and returns their lines. A feature with no geometry is skipped. */
export function parseSourceSegments(layers: readonly unknown[]): SourceSegment[] {
  return layers.flatMap((layer) => parseFeatures(layer).flatMap(toSegments));
}

function parseFeatures(layer: unknown): SourceFeature[] {
  const result = layerSchema.safeParse(layer);
  if (result.success) return result.data.features;
  const firstIssue = z.prettifyError({ issues: result.error.issues.slice(0, 1) });
  throw new Error(`expected a FeatureCollection of LineStrings or MultiLineStrings\n${firstIssue}`);
}

function toSegments(
  { properties, geometry }: SourceFeature,
  featureIndex: number,
): SourceSegment[] {
  if (!geometry) return [];
  const featureName = `features[${featureIndex}]`;
  const routeId = parseRouteId(properties ?? {}, featureName);
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  for (const position of lines.flat()) assertInKorea(position, featureName);
  return lines.filter((line) => line.length >= 2).map((line) => ({ routeId, coordinates: line }));
}

function parseRouteId(properties: Record<string, unknown>, featureName: string): RouteId {
  const value = properties[ROUTE_FIELD];
  if (value === undefined) {
    const fieldNames = Object.keys(properties).join(', ') || 'none';
    throw new Error(
      `${featureName} has no route field "${ROUTE_FIELD}" (its fields: ${fieldNames}). ` +
        'A shapefile needs its .dbf, and a .cpg that names the encoding, such as EUC-KR; GeoJSON must be UTF-8.',
    );
  }
  const routeNumber = typeof value === 'string' || typeof value === 'number' ? Number(value) : NaN;
  if (!Number.isInteger(routeNumber) || routeNumber < 1 || routeNumber > 99) {
    throw new Error(
      `"${ROUTE_FIELD}" of ${featureName} must be a route number from 1 to 99, received ${JSON.stringify(value)}`,
    );
  }
  return String(routeNumber);
}

function assertInKorea([lng, lat]: Position, featureName: string): void {
  const { west, south, east, north } = KOREA_BOUNDS;
  if (lng >= west && lng <= east && lat >= south && lat <= north) return;
  const isProjected = Math.abs(lng) > 180 || Math.abs(lat) > 180;
  throw new Error(
    isProjected
      ? `${featureName} has projected coordinates [${lng}, ${lat}]. Convert the file to WGS84 (EPSG:4326), or zip the shapefile with its .prj.`
      : `${featureName} has the position [${lng}, ${lat}], which is outside Korea. Positions must be [longitude, latitude].`,
  );
}
