import { readFileSync } from 'node:fs';

import {
  CENTRE_LINES_PATH,
  getReferencePath,
  loadOfficialNetwork,
} from '../../dev/testing/referenceData';
import { getDistanceM } from '../../src/domain/geo/distance';
import { toCoordinate } from '../../src/domain/geo/types';
import { measureLineLengthM } from '../../src/domain/roads/lineMeasure';
import { isEdgeOnRoute } from '../../src/domain/roads/roadGraph';
import { ROUTES } from '../../src/domain/roads/routeCatalogue';
import { getRouteEndpoints } from '../../src/domain/roads/routeGeometry';
import { findRoadPath } from '../../src/domain/roads/shortestPath';
import { parseSourceSegments } from './sourceSegments';

const readJson = (relativePath) => JSON.parse(readFileSync(getReferencePath(relativePath), 'utf8'));
const sumLengthsM = (roads) =>
  roads.reduce((sumM, road) => sumM + measureLineLengthM(road.coordinates), 0);

const network = loadOfficialNetwork();
const sourceSegments = parseSourceSegments([readJson(CENTRE_LINES_PATH)]);
const driveLinesByRoute = new Map(
  readJson('roads/drive-paths.geojson').features.map(({ properties, geometry }) => [
    properties.routeId,
    geometry.coordinates.map((line) => line.map(toCoordinate)),
  ]),
);

/** Returns the consecutive vertex pairs of a route's drive path. */
const listSteps = (routeId) =>
  driveLinesByRoute
    .get(routeId)
    .flatMap((line) => line.slice(1).map((to, index) => ({ from: line[index], to })));

function findNearestProjection(coordinate) {
  return network
    .findNearbyEdges(coordinate, 15)
    .sort((first, second) => first.distanceM - second.distanceM)[0];
}

describe.each(ROUTES)('route $routeId', ({ routeId }) => {
  it('keeps its source length to within 0.3%', () => {
    const isStoredUnderRoute = (road) => road.routeId === routeId;
    const lengthRatio =
      sumLengthsM(network.edges.filter(isStoredUnderRoute)) /
      sumLengthsM(sourceSegments.filter(isStoredUnderRoute));

    expect(Math.abs(lengthRatio - 1)).toBeLessThan(0.003);
  });

  it('is connected along its drive path', () => {
    // The slack allows for the ramps of an interchange, which a drive path cuts across.
    const brokenSteps = listSteps(routeId).filter(({ from, to }) => {
      const maxDistanceM = getDistanceM(from, to) + 1500;
      return !findRoadPath(
        network,
        findNearestProjection(from),
        findNearestProjection(to),
        maxDistanceM,
      );
    });

    expect(brokenSteps).toEqual([]);
  });

  it('starts and ends in the same municipalities as its drive path', () => {
    const vertices = driveLinesByRoute.get(routeId).flat();
    const { start, end } = getRouteEndpoints(network, routeId);
    // Route 18 forks on Jindo, and either branch is its start.
    const toleranceM = routeId === '18' ? 20_000 : 1000;

    expect(getDistanceM(start, vertices[0])).toBeLessThan(toleranceM);
    expect(getDistanceM(end, vertices.at(-1))).toBeLessThan(toleranceM);
  });
});

it('marks 99% of the drive paths as on their routes', () => {
  let totalM = 0;
  let markedM = 0;
  for (const { routeId } of ROUTES) {
    for (const { from, to } of listSteps(routeId)) {
      const stepM = getDistanceM(from, to);
      totalM += stepM;
      if (network.findNearbyEdges(to, 15).some(({ edge }) => isEdgeOnRoute(edge, routeId)))
        markedM += stepM;
    }
  }

  expect(markedM / totalM).toBeGreaterThan(0.99);
});

it.each(['2', '5', '27', '77'])('leaves the sea gaps of route %s open', (routeId) => {
  const [firstLine, secondLine] = driveLinesByRoute.get(routeId);
  const routeNetwork = {
    ...network,
    getEdgesAtNode: (node) =>
      network.getEdgesAtNode(node).filter((edge) => isEdgeOnRoute(edge, routeId)),
  };
  const from = findNearestProjection(firstLine.at(-1));
  const to = findNearestProjection(secondLine[0]);

  expect(findRoadPath(routeNetwork, from, to, Infinity)).toBeNull();
});
