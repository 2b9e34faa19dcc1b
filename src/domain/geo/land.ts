import { bboxClip } from '@turf/bbox-clip';
import type { MultiPolygon } from 'geojson';

import koreaLand from '../../../assets/geo/koreaLand.json';
import type { Bounds, Line } from './types';
import {
  formatPoint,
  getOverscanBounds,
  type Point,
  simplifyLine,
  type Viewport,
} from './viewport';

/** The mainland and the islands that national roads reach. */
export const KOREA_BOUNDS: Bounds = { west: 125.85, south: 34.2, east: 129.65, north: 38.65 };

/** South Korea's land at a resolution of 250 m: one outer ring for each polygon. */
export const KOREA_LAND: MultiPolygon = {
  type: 'MultiPolygon',
  coordinates: koreaLand.coordinates,
};

/** How far from a vertex the coastline starts to curve. */
const CORNER_RADIUS_M = 600;
const MIN_VISIBLE_CORNER_RADIUS_PX = 2;

function clipLand({ west, south, east, north }: Bounds): Line[] {
  const { geometry } = bboxClip(KOREA_LAND, [west, south, east, north]);
  // GeoJSON types a position as number[]; each of these has two items.
  return geometry.coordinates.flat() as unknown as Line[];
}

/** Returns the point `distancePx` from `from` toward `to`, and at most half way. */
function moveToward(from: Point, to: Point, distancePx: number): Point {
  const ratio = Math.min(0.5, distancePx / Math.hypot(to.x - from.x, to.y - from.y));
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

function formatRoundedRing(vertices: readonly Point[], radiusPx: number): string {
  const corners = vertices.map((vertex, index) => {
    const start = moveToward(vertex, vertices.at(index - 1) ?? vertex, radiusPx);
    const end = moveToward(vertex, vertices[(index + 1) % vertices.length] ?? vertex, radiusPx);
    return `${formatPoint(start)}Q${formatPoint(vertex)} ${formatPoint(end)}`;
  });
  return `M${corners.join('L')}Z`;
}

function formatRing(vertices: readonly Point[]): string {
  return `M${vertices.map(formatPoint).join('L')}Z`;
}

/** Returns SVG path data for the visible land, with rounded corners when zoomed in. */
export function getLandPath(viewport: Viewport): string {
  const radiusPx = CORNER_RADIUS_M / viewport.metresPerPixel;
  // The corners that clipping makes must curve off screen.
  return clipLand(getOverscanBounds(viewport, radiusPx))
    .map((ring) => simplifyLine(ring, viewport).slice(0, -1))
    .filter((ring) => ring.length >= 3)
    .map((ring) => ring.map(viewport.project))
    .map((vertices) =>
      radiusPx < MIN_VISIBLE_CORNER_RADIUS_PX
        ? formatRing(vertices)
        : formatRoundedRing(vertices, radiusPx),
    )
    .join('');
}
