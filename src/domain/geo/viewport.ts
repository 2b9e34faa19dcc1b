import { getBoundsCenter } from './bounds';
import { getRuler } from './distance';
import type { Bounds, Line, Position } from './types';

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
const MIN_SEGMENT_LENGTH_PX = 1.5;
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

/** Projects `line`, keeping its ends and dropping the vertices that are too close to be seen. */
export function projectLine(line: Line, { bounds, width, height, project }: Viewport): Point[] {
  // Compared in degrees, so that a dropped vertex costs no projection.
  const minLngStep = ((bounds.east - bounds.west) / width) * MIN_SEGMENT_LENGTH_PX;
  const minLatStep = ((bounds.north - bounds.south) / height) * MIN_SEGMENT_LENGTH_PX;
  const lastIndex = line.length - 1;
  const points: Point[] = [];
  let previous: Position | undefined;
  line.forEach((position, index) => {
    if (
      !previous ||
      index === lastIndex ||
      Math.abs(position[0] - previous[0]) >= minLngStep ||
      Math.abs(position[1] - previous[1]) >= minLatStep
    ) {
      points.push(project(position));
      previous = position;
    }
  });
  return points;
}

function isSegmentOffScreen(from: Point, to: Point, { width, height }: Size): boolean {
  return (
    (from.x < -OVERSCAN_PX && to.x < -OVERSCAN_PX) ||
    (from.y < -OVERSCAN_PX && to.y < -OVERSCAN_PX) ||
    (from.x > width + OVERSCAN_PX && to.x > width + OVERSCAN_PX) ||
    (from.y > height + OVERSCAN_PX && to.y > height + OVERSCAN_PX)
  );
}

/** Returns SVG path data for `lines`, without their off-screen and sub-pixel detail. */
export function toSvgPath(lines: readonly Line[], viewport: Viewport): string {
  const commands: string[] = [];
  for (const line of lines) {
    let isSubpathOpen = false;
    let previous: Point | undefined;
    for (const point of projectLine(line, viewport)) {
      if (previous && !isSegmentOffScreen(previous, point, viewport)) {
        if (!isSubpathOpen) commands.push(`M${formatPoint(previous)}`);
        commands.push(`L${formatPoint(point)}`);
        isSubpathOpen = true;
      } else {
        isSubpathOpen = false;
      }
      previous = point;
    }
  }
  return commands.join('');
}
