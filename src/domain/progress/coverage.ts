import type { Coordinate, Line } from '../geo/types';
import { memoizeByKey } from '../memoize';
import { getPointAtOffset, listSectionMiddles, sliceEdge } from '../roads/edgeGeometry';
import type { EdgeSpan, RoadEdge, RoadNetwork, RouteId } from '../roads/types';

/** Cells are 0.002° square, about 220 by 180 m. Stored ids depend on these four values. */
const CELLS_PER_DEGREE = 500;
const ORIGIN_LAT = 30;
const ORIGIN_LNG = 120;
const COLUMN_COUNT = 8192;

/** An edge is judged in equal sections of at most this length, each by the cell of its middle. */
const MAX_SECTION_LENGTH_M = 200;

/**
 * Driving records cells more finely than they are judged, because the sections of another edition
 * of the road data have other middles. The count is odd, so that one sample is the middle.
 */
const SAMPLES_PER_SECTION = 5;

export interface RouteCoverage {
  /** Of the length stored under the route, from 0 to 1. */
  share: number;
  lines: Line[];
}

/** Lists the geographic cells that `span` runs through. */
export function listCoverageCellIds(network: RoadNetwork, span: EdgeSpan): number[] {
  const { edge, fromOffsetM, toOffsetM } = span;
  const spacingM = edge.lengthM / countSections(edge) / SAMPLES_PER_SECTION;
  const firstIndex = Math.round(Math.min(fromOffsetM, toOffsetM) / spacingM);
  const endIndex = Math.round(Math.max(fromOffsetM, toOffsetM) / spacingM);
  const cellIds: number[] = [];
  for (let index = firstIndex; index < endIndex; index += 1) {
    const cellId = getCellId(getPointAtOffset(network, edge, (index + 0.5) * spacingM));
    if (cellId !== cellIds.at(-1)) cellIds.push(cellId);
  }
  return cellIds;
}

/** Returns the parts of the edges stored under `routeId` that run through `cellIds`. */
export function getRouteCoverage(
  network: RoadNetwork,
  routeId: RouteId,
  cellIds: ReadonlySet<number>,
): RouteCoverage {
  if (cellIds.size === 0) return { share: 0, lines: [] };
  const edges = network.edges.filter((edge) => edge.routeId === routeId);
  const spans = edges.flatMap((edge) => findCoveredSpans(network, edge, cellIds));
  const routeLengthM = edges.reduce((totalM, edge) => totalM + edge.lengthM, 0);
  const coveredM = spans.reduce((totalM, span) => totalM + span.toOffsetM - span.fromOffsetM, 0);
  return {
    share: coveredM > 0 ? Math.min(coveredM / routeLengthM, 1) : 0,
    lines: spans.map((span) => sliceEdge(network, span.edge, span.fromOffsetM, span.toOffsetM)),
  };
}

const listSectionCellIds = memoizeByKey((edge: RoadEdge, network: RoadNetwork) =>
  listSectionMiddles(network, edge, countSections(edge)).map(getCellId),
);

function findCoveredSpans(
  network: RoadNetwork,
  edge: RoadEdge,
  cellIds: ReadonlySet<number>,
): EdgeSpan[] {
  const sectionLengthM = edge.lengthM / countSections(edge);
  const spans: EdgeSpan[] = [];
  let lastCoveredIndex = -Infinity;
  listSectionCellIds(edge, network).forEach((cellId, index) => {
    if (!cellIds.has(cellId)) return;

    const toOffsetM = (index + 1) * sectionLengthM;
    const span = spans.at(-1);
    // One missing section is a cell whose corner the road clips, so the span goes on across it.
    if (span && index - lastCoveredIndex <= 2) span.toOffsetM = toOffsetM;
    else spans.push({ edge, fromOffsetM: index * sectionLengthM, toOffsetM });
    lastCoveredIndex = index;
  });
  return spans;
}

function countSections(edge: RoadEdge): number {
  return Math.ceil(edge.lengthM / MAX_SECTION_LENGTH_M);
}

function getCellId({ lat, lng }: Coordinate): number {
  const row = Math.floor((lat - ORIGIN_LAT) * CELLS_PER_DEGREE);
  const column = Math.floor((lng - ORIGIN_LNG) * CELLS_PER_DEGREE);
  return row * COLUMN_COUNT + column;
}
