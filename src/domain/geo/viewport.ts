import { getBoundsCenter } from './bounds';
import { getRuler } from './distance';
import type { Bounds, Coordinate, Line, Position } from './types';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A north-up equirectangular view, true to scale at the latitude that it was fitted to. */
export interface Viewport extends Size {
  /** All that is visible, padding included. */
  bounds: Bounds;
  metresPerPixel: number;
  project: (position: Position) => Point;
}

/** Keeps the scale finite when `bounds` is a single position. */
const MIN_METRES_PER_PIXEL = 0.1;
/** A vertex nearer than this to the previous one adds nothing that the eye can see. */
const MIN_SEGMENT_LENGTH_PX = 2;
/** A wide stroke still shows when its centre line is this far off screen. */
const OVERSCAN_PX = 24;

/** Centres `bounds`, as large as it fits, in what `padding` leaves of `size`. */
export function fitViewport(bounds: Bounds, { width, height }: Size, padding: Padding): Viewport {
  const center = getBoundsCenter(bounds);
  const ruler = getRuler(center.lat);
  const metresPerLngDeg = ruler.distance([0, 0], [1, 0]);
  const metresPerLatDeg = ruler.distance([0, 0], [0, 1]);

  const innerWidth = Math.max(1, width - padding.left - padding.right);
  const innerHeight = Math.max(1, height - padding.top - padding.bottom);
  const metresPerPixel = Math.max(
    ((bounds.east - bounds.west) * metresPerLngDeg) / innerWidth,
    ((bounds.north - bounds.south) * metresPerLatDeg) / innerHeight,
    MIN_METRES_PER_PIXEL,
  );

  const lngPerPixel = metresPerPixel / metresPerLngDeg;
  const latPerPixel = metresPerPixel / metresPerLatDeg;
  const west = center.lng - (padding.left + innerWidth / 2) * lngPerPixel;
  const north = center.lat + (padding.top + innerHeight / 2) * latPerPixel;
  return {
    width,
    height,
    metresPerPixel,
    bounds: { west, south: north - height * latPerPixel, east: west + width * lngPerPixel, north },
    project: (position) => ({
      x: (position[0] - west) / lngPerPixel,
      y: (north - position[1]) / latPerPixel,
    }),
  };
}

/** Formats a point for SVG path data, to a tenth of a pixel. */
export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns the degrees that `distancePx` spans along each axis. */
function toDegrees(distancePx: number, { bounds, width, height }: Viewport): Coordinate {
  return {
    lat: ((bounds.north - bounds.south) / height) * distancePx,
    lng: ((bounds.east - bounds.west) / width) * distancePx,
  };
}

/** Returns the visible bounds, extended on each side by the overscan and `marginPx`. */
export function getOverscanBounds(viewport: Viewport, marginPx = 0): Bounds {
  const { west, south, east, north } = viewport.bounds;
  const { lat, lng } = toDegrees(OVERSCAN_PX + marginPx, viewport);
  return { west: west - lng, south: south - lat, east: east + lng, north: north + lat };
}

/** Keeps the ends of `line` and drops the vertices that are too close together to be seen. */
export function simplifyLine(line: Line, viewport: Viewport): Line {
  const { lat: minLatStep, lng: minLngStep } = toDegrees(MIN_SEGMENT_LENGTH_PX, viewport);
  const lastIndex = line.length - 1;
  let previousLng = Infinity;
  let previousLat = Infinity;
  // This runs for every vertex of the network without a JIT, so it avoids destructuring and calls.
  return line.filter((position, index) => {
    const lngStep = position[0] - previousLng;
    const latStep = position[1] - previousLat;
    const isNear =
      lngStep < minLngStep &&
      lngStep > -minLngStep &&
      latStep < minLatStep &&
      latStep > -minLatStep;
    if (isNear && index < lastIndex) return false;
    previousLng = position[0];
    previousLat = position[1];
    return true;
  });
}

function isSegmentOutside(from: Position, to: Position, bounds: Bounds): boolean {
  return (
    (from[0] < bounds.west && to[0] < bounds.west) ||
    (from[0] > bounds.east && to[0] > bounds.east) ||
    (from[1] < bounds.south && to[1] < bounds.south) ||
    (from[1] > bounds.north && to[1] > bounds.north)
  );
}

/** Returns SVG path data for `lines`, without their off-screen and sub-pixel detail. */
export function toSvgPath(lines: readonly Line[], viewport: Viewport): string {
  const bounds = getOverscanBounds(viewport);
  const commands: string[] = [];
  for (const line of lines) {
    let isSubpathOpen = false;
    let previous: Position | undefined;
    for (const position of simplifyLine(line, viewport)) {
      if (previous && !isSegmentOutside(previous, position, bounds)) {
        if (!isSubpathOpen) commands.push(`M${formatPoint(viewport.project(previous))}`);
        commands.push(`L${formatPoint(viewport.project(position))}`);
        isSubpathOpen = true;
      } else {
        isSubpathOpen = false;
      }
      previous = position;
    }
  }
  return commands.join('');
}
