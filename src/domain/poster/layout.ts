import { getBoundsCenter, getLinesBounds, mergeBounds } from '../geo/bounds';
import { getBoundsAround, getDistanceM } from '../geo/distance';
import { KOREA_BOUNDS } from '../geo/land';
import { type Bounds, type Coordinate, type Line, toPosition } from '../geo/types';
import { fitViewport, type Point, simplifyLine, type Viewport } from '../geo/viewport';
import { splitTrackAtGaps } from '../trips/track';
import type { TrackPoint } from '../trips/trackPoint';
import { type Box, expandBox } from './box';
import { CANVAS_SIZE, LOCATOR_SIZE, MAP_BOX, PATH_PADDING, TITLE_BOX } from './canvas';
import { placeLabels, type PosterLabel, type PosterStop } from './labels';
import { createOccupancy, type Occupancy } from './occupancy';
import { getVisiblePath, samplePolyline } from './path';
import { createPrivacyFilter } from './privacy';
import { placeShields, type PosterShield } from './shields';

interface NamedCoordinate extends Coordinate {
  name: string;
}

export interface PosterLayout {
  viewport: Viewport;
  /** Empty when the trip has too little path to draw; the viewport then holds the whole country. */
  lines: Line[];
  gapLines: Line[];
  /** The start of the visible path, then its end unless the path is a loop. */
  endPoints: Point[];
  stops: PosterStop[];
  stopRadius: number;
  labels: PosterLabel[];
  shields: PosterShield[];
  /** Whether the view spans a town rather than a region. */
  isCloseView: boolean;
  /** Where the small map of the country goes, when the main map is too close to be recognised. */
  locatorBox: Box | null;
}

const MIN_PATH_EXTENT_M = 200;
const MIN_VIEW_RADIUS_M = 800;
const MAX_CLOSE_VIEW_METRES_PER_PIXEL = 30;
const MAX_LOCATOR_METRES_PER_PIXEL = 300;
const PATH_SAMPLE_SPACING = 4;
const END_POINT_RADIUS = 8;

/** Many stops are drawn smaller, so that the path still leads. */
function getStopStyle(stopCount: number) {
  return stopCount <= 8 ? { radius: 7.5, fontSize: 17 } : { radius: 5, fontSize: 13 };
}

function getExtentM({ west, south, east, north }: Bounds): number {
  return getDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
}

function hasDrawablePath(lines: readonly Line[]): boolean {
  const bounds = getLinesBounds(lines);
  return bounds !== null && getExtentM(bounds) >= MIN_PATH_EXTENT_M;
}

function getViewBounds(lines: readonly Line[], stops: readonly Coordinate[]): Bounds {
  const bounds = lines.length > 0 ? getLinesBounds([...lines, stops.map(toPosition)]) : null;
  if (!bounds) return KOREA_BOUNDS;
  return mergeBounds(bounds, getBoundsAround(getBoundsCenter(bounds), MIN_VIEW_RADIUS_M));
}

function getEndPoints(lines: readonly Line[], viewport: Viewport): Point[] {
  const [start, end] = [lines[0]?.[0], lines.at(-1)?.at(-1)].map(
    (position) => position && viewport.project(position),
  );
  if (!start || !end) return [];
  const isLoop = Math.hypot(end.x - start.x, end.y - start.y) < 2 * END_POINT_RADIUS;
  return isLoop ? [start] : [start, end];
}

function placeLocator(occupancy: Occupancy): Box | null {
  const left = TITLE_BOX.x;
  const right = TITLE_BOX.x + TITLE_BOX.width - LOCATOR_SIZE.width;
  const top = MAP_BOX.y;
  const bottom = MAP_BOX.y + MAP_BOX.height - LOCATOR_SIZE.height;
  const corners = [
    { x: right, y: bottom },
    { x: left, y: bottom },
    { x: right, y: top },
    { x: left, y: top },
  ];
  const box = corners
    .map((corner) => ({ ...corner, ...LOCATOR_SIZE }))
    .find((corner) => occupancy.isFree(corner) && !occupancy.touchesPath(expandBox(corner, 12)));
  return box ?? null;
}

/** Lays out the map of a poster in canvas units. Nothing in it depends on a hidden point. */
export function layOutPoster(
  track: readonly TrackPoint[],
  visitedPlaces: readonly NamedCoordinate[],
): PosterLayout {
  // Splitting first drops a stale fix, which would otherwise be taken for the home.
  const recordedRuns = splitTrackAtGaps(track);
  const { isPointVisible, isStopVisible } = createPrivacyFilter(recordedRuns.flat());
  const visiblePath = getVisiblePath(recordedRuns, isPointVisible);
  const isDrawable = hasDrawablePath(visiblePath.runs.map((run) => run.map(toPosition)));
  const { runs, gapLines } = isDrawable ? visiblePath : { runs: [], gapLines: [] };
  const lines = runs.map((run) => run.map(toPosition));
  const places = visitedPlaces.filter(isStopVisible);

  const viewport = fitViewport(getViewBounds(lines, places), CANVAS_SIZE, PATH_PADDING);
  const stops = places.map((place) => ({
    name: place.name,
    point: viewport.project(toPosition(place)),
  }));
  const endPoints = getEndPoints(lines, viewport);
  const { radius: stopRadius, fontSize } = getStopStyle(stops.length);

  const pathPoints = [...lines, ...gapLines].flatMap((line) =>
    samplePolyline(simplifyLine(line, viewport).map(viewport.project), PATH_SAMPLE_SPACING),
  );
  const occupancy = createOccupancy(pathPoints, [
    ...endPoints.map((point) => ({ point, radius: END_POINT_RADIUS })),
    ...stops.map(({ point }) => ({ point, radius: stopRadius })),
  ]);
  const labels = placeLabels(stops, fontSize, occupancy);
  const shields = placeShields(runs.flat(), viewport, occupancy);
  const locatorBox =
    viewport.metresPerPixel <= MAX_LOCATOR_METRES_PER_PIXEL ? placeLocator(occupancy) : null;
  const isCloseView = viewport.metresPerPixel <= MAX_CLOSE_VIEW_METRES_PER_PIXEL;
  return {
    viewport,
    lines,
    gapLines,
    endPoints,
    stops,
    stopRadius,
    labels,
    shields,
    isCloseView,
    locatorBox,
  };
}
