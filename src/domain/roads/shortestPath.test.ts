import fc from 'fast-check';

import {
  createPlaneRoad,
  createTestNetwork,
  getPlaneCoordinate,
} from '../../../dev/testing/roadFixtures';
import { getDistanceM } from '../geo/distance';
import { getPointAtOffset } from './edgeGeometry';
import { findRoadPath } from './shortestPath';

// Routes 5 and 7 run north, joined by a straight route 38 and a detouring route 42.
const network = createTestNetwork([
  createPlaneRoad('5', [0, -1000], [0, 3000]),
  createPlaneRoad('7', [2000, -1000], [2000, 3000]),
  createPlaneRoad('38', [0, 0], [2000, 0]),
  createPlaneRoad('42', [0, 2000], [500, 9000], [1500, 9000], [2000, 2000]),
]);

const locatePoint = (eastM, northM, roads = network) =>
  roads.findNearbyEdges(getPlaneCoordinate(eastM, northM), 5)[0];
const measurePathM = (spans) =>
  spans.reduce((sumM, span) => sumM + Math.abs(span.toOffsetM - span.fromOffsetM), 0);
const listRouteIds = (spans) => spans.map((span) => span.edge.routeId);

describe('findRoadPath', () => {
  it('returns one span between two positions on an edge', () => {
    const from = locatePoint(0, 1500);
    const to = locatePoint(0, 500);

    expect(findRoadPath(network, from, to, 2000)).toEqual([
      { edge: from.edge, fromOffsetM: from.offsetM, toOffsetM: to.offsetM },
    ]);
  });

  it('takes the shorter of two ways', () => {
    const path = findRoadPath(network, locatePoint(0, 1900), locatePoint(2000, 1900), Infinity);

    expect(listRouteIds(path)).toEqual(['5', '38', '7']);
    expect(measurePathM(path)).toBeCloseTo(5800, -1);
  });

  it('leaves an edge when other roads join its two positions more directly', () => {
    const path = findRoadPath(network, locatePoint(50, 2700), locatePoint(1950, 2700), Infinity);

    expect(listRouteIds(path)).toEqual(['42', '5', '38', '7', '42']);
  });

  it('returns null when the path is longer than maxDistanceM', () => {
    expect(findRoadPath(network, locatePoint(0, 1900), locatePoint(2000, 1900), 5700)).toBeNull();
  });

  it('returns null between unconnected roads', () => {
    const roads = createTestNetwork([
      createPlaneRoad('5', [0, 0], [0, 1000]),
      createPlaneRoad('7', [2000, 0], [2000, 1000]),
    ]);

    expect(
      findRoadPath(roads, locatePoint(0, 500, roads), locatePoint(2000, 500, roads), Infinity),
    ).toBeNull();
  });

  it('crosses the node of a closed loop', () => {
    const roads = createTestNetwork([
      createPlaneRoad('7', [0, 0], [0, 1000], [1000, 1000], [1000, 0], [0, 0]),
    ]);
    const path = findRoadPath(
      roads,
      locatePoint(0, 100, roads),
      locatePoint(100, 0, roads),
      Infinity,
    );

    expect(measurePathM(path)).toBeCloseTo(200, -1);
  });

  const positions = fc
    .tuple(fc.constantFrom(...network.edges), fc.double({ min: 0, max: 1, noNaN: true }))
    .map(([edge, fraction]) => ({ edge, offsetM: edge.lengthM * fraction }));

  it('starts each span where the one before it ends', () => {
    fc.assert(
      fc.property(positions, positions, (from, to) => {
        let point = getPointAtOffset(network, from.edge, from.offsetM);
        for (const { edge, fromOffsetM, toOffsetM } of findRoadPath(network, from, to, Infinity)) {
          expect(getDistanceM(point, getPointAtOffset(network, edge, fromOffsetM))).toBeLessThan(
            0.01,
          );
          point = getPointAtOffset(network, edge, toOffsetM);
        }
        expect(point).toEqual(getPointAtOffset(network, to.edge, to.offsetM));
      }),
      { seed: 1 },
    );
  });

  it('is as long in both directions', () => {
    fc.assert(
      fc.property(positions, positions, (from, to) => {
        const forwardM = measurePathM(findRoadPath(network, from, to, Infinity));
        expect(measurePathM(findRoadPath(network, to, from, Infinity))).toBeCloseTo(forwardM);
      }),
      { seed: 1 },
    );
  });
});
