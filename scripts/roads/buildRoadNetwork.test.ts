import fc from 'fast-check';

import {
  createPlaneRoad,
  createTestNetwork,
  getPlaneCoordinate,
} from '../../dev/testing/roadFixtures';
import { buildRoadNetwork } from './buildRoadNetwork';

const NORTH_ROAD = createPlaneRoad('7', [0, -5000], [0, 5000]);

/** Lists each edge as its route and its length to the nearest 10 m. */
const describeEdges = (edges) =>
  edges.map((edge) => `${edge.routeId}:${Math.round(edge.lengthM / 10) * 10}`).sort();

function getMaxNodeDegree(network) {
  const nodes = network.edges.flatMap((edge) => [edge.fromNode, edge.toNode]);
  return Math.max(...nodes.map((node) => network.getEdgesAtNode(node).length));
}

describe('edges', () => {
  it('joins touching segments of a route, whichever way they point', () => {
    const { edges } = createTestNetwork([
      createPlaneRoad('7', [0, 2000], [0, 1000]),
      createPlaneRoad('7', [0, 2000], [0, 3000]),
      createPlaneRoad('7', [0, 0], [0, 1000]),
    ]);
    expect(describeEdges(edges)).toEqual(['7:3000']);
  });

  it('keeps a node where the route number changes', () => {
    const network = createTestNetwork([NORTH_ROAD, createPlaneRoad('5', [0, 5000], [0, 6000])]);

    expect(describeEdges(network.edges)).toEqual(['5:1000', '7:10000']);
    expect(getMaxNodeDegree(network)).toBe(2);
  });

  it('drops repeated vertices', () => {
    const { edges } = createTestNetwork([
      createPlaneRoad('7', [0, 0], [0, 0], [0, 900], [0, 900], [900, 900]),
    ]);
    expect(edges.map((edge) => edge.coordinates.length)).toEqual([3]);
  });

  it('drops a segment of no length', () => {
    expect(createTestNetwork([createPlaneRoad('7', [0, 0], [0, 0])]).edges).toEqual([]);
  });
});

describe('junctions', () => {
  it('splits a segment where another ends on it', () => {
    const network = createTestNetwork([
      NORTH_ROAD,
      createPlaneRoad('42', [-2000, 1000], [-3, 1000]),
    ]);

    expect(describeEdges(network.edges)).toEqual(['42:2000', '7:4000', '7:6000']);
    expect(getMaxNodeDegree(network)).toBe(3);
  });

  it('joins two routes where they cross', () => {
    const network = createTestNetwork([NORTH_ROAD, createPlaneRoad('42', [-2000, 0], [2000, 0])]);
    expect(getMaxNodeDegree(network)).toBe(4);
  });

  it('joins a pair of ramps to the road on which they meet', () => {
    const ramps = createPlaneRoad('42', [-500, 0], [-4, 800], [-900, 0]);
    expect(getMaxNodeDegree(createTestNetwork([NORTH_ROAD, ramps]))).toBe(4);
  });

  it('splits a segment where it ends on itself', () => {
    const { edges } = createTestNetwork([
      createPlaneRoad('7', [0, 0], [0, 3000], [1000, 3000], [1000, 2000], [0, 2000]),
    ]);
    expect(describeEdges(edges)).toEqual(['7:2000', '7:4000']);
  });

  it.each([
    [140, 3],
    [160, 1],
  ])('gives a dead end %d m short of a road a node of degree %d', (gapM, expectedDegree) => {
    const network = createTestNetwork([NORTH_ROAD, createPlaneRoad('42', [-2000, 0], [-gapM, 0])]);
    expect(getMaxNodeDegree(network)).toBe(expectedDegree);
  });

  it('closes the gap between two facing dead ends once', () => {
    const { edges } = createTestNetwork([NORTH_ROAD, createPlaneRoad('7', [0, 5100], [0, 6000])]);
    expect(describeEdges(edges)).toEqual(['7:11000']);
  });

  it('adds no connector from a short branch back to its own road', () => {
    const { edges } = createTestNetwork([NORTH_ROAD, createPlaneRoad('42', [0, 0], [80, 60])]);
    expect(describeEdges(edges)).toEqual(['42:100', '7:5000', '7:5000']);
  });
});

describe('shared stretches', () => {
  const listSharedEdges = (network) =>
    network.edges.filter((edge) => edge.sharedRouteIds.length > 0);

  it('marks the road between two pieces of a route', () => {
    const network = createTestNetwork([
      NORTH_ROAD,
      createPlaneRoad('38', [-3000, 0], [0, 0]),
      createPlaneRoad('38', [0, 2000], [3000, 2000]),
    ]);

    expect(describeEdges(listSharedEdges(network))).toEqual(['7:2000']);
    expect(network.findNearbyEdges(getPlaneCoordinate(0, 1000), 5)[0].edge.sharedRouteIds).toEqual([
      '38',
    ]);
  });

  it('leaves a sea gap open when the roads only go around it', () => {
    const network = createTestNetwork([
      createPlaneRoad('2', [-5000, 0], [-5000, 20_000], [5000, 20_000], [5000, 0]),
      createPlaneRoad('77', [-5000, 0], [-1000, 0]),
      createPlaneRoad('77', [1000, 0], [5000, 0]),
    ]);
    expect(listSharedEdges(network)).toEqual([]);
  });
});

describe('editionId', () => {
  it('is the same for the same segments', () => {
    expect(buildRoadNetwork([NORTH_ROAD]).editionId).toBe(buildRoadNetwork([NORTH_ROAD]).editionId);
  });

  it('changes with the geometry', () => {
    const longerRoad = createPlaneRoad('7', [0, -5000], [0, 5100]);
    expect(buildRoadNetwork([longerRoad]).editionId).not.toBe(
      buildRoadNetwork([NORTH_ROAD]).editionId,
    );
  });
});

describe('any segments', () => {
  // A small area, so that near misses, overlaps and crossings are common.
  const metres = fc.integer({ min: 0, max: 400 });
  const roads = fc
    .tuple(
      fc.constantFrom('7', '38', '42'),
      fc.array(fc.tuple(metres, metres), { minLength: 2, maxLength: 4 }),
    )
    .map(([routeId, points]) => createPlaneRoad(routeId, ...points));
  const networks = fc.array(roads, { minLength: 1, maxLength: 6 }).map(createTestNetwork);

  it('give edges that meet exactly at their nodes', () => {
    fc.assert(
      fc.property(networks, ({ edges }) => {
        const positionByNode = new Map();
        for (const { fromNode, toNode, coordinates } of edges) {
          expect(coordinates[0]).toEqual(positionByNode.get(fromNode) ?? coordinates[0]);
          positionByNode.set(fromNode, coordinates[0]);
          expect(coordinates.at(-1)).toEqual(positionByNode.get(toNode) ?? coordinates.at(-1));
          positionByNode.set(toNode, coordinates.at(-1));
        }
      }),
      { seed: 1 },
    );
  });

  it('give only edges of positive length', () => {
    fc.assert(
      fc.property(networks, ({ edges }) => edges.every((edge) => edge.lengthM > 0)),
      { seed: 1 },
    );
  });
});
