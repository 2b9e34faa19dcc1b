import {
  createPlaneRoad,
  createTestNetwork,
  getPlaneCoordinate,
} from '../../../dev/testing/roadFixtures';
import { getDistanceM } from '../geo/distance';
import { measureLineLengthM } from './lineMeasure';
import { getRouteBounds, getRouteEndpoints, getRouteLines } from './routeGeometry';

// Route 38 runs along route 7 for 2 km.
const network = createTestNetwork([
  createPlaneRoad('7', [0, 5000], [0, -5000]),
  createPlaneRoad('38', [3000, -2000], [0, -2000]),
  createPlaneRoad('38', [0, 0], [-3000, 0]),
]);

function expectEndpoints(roads, routeId, expectedStart, expectedEnd) {
  const { start, end } = getRouteEndpoints(roads, routeId);
  expect(getDistanceM(start, getPlaneCoordinate(...expectedStart))).toBeLessThan(2);
  expect(getDistanceM(end, getPlaneCoordinate(...expectedEnd))).toBeLessThan(2);
}

describe('getRouteLines', () => {
  it('includes shared stretches', () => {
    const lengthsM = getRouteLines(network, '38').map(measureLineLengthM);
    expect(lengthsM.reduce((sumM, lengthM) => sumM + lengthM)).toBeCloseTo(8000, -1);
  });

  it('returns the same array on each call', () => {
    expect(getRouteLines(network, '7')).toBe(getRouteLines(network, '7'));
  });

  it('returns no lines for a route that the network lacks', () => {
    expect(getRouteLines(network, '88')).toEqual([]);
  });
});

describe('getRouteBounds', () => {
  it('encloses the route and no more', () => {
    const { lng: west, lat: north } = getPlaneCoordinate(-3000, 0);
    const { lng: east, lat: south } = getPlaneCoordinate(3000, -2000);

    expect(getRouteBounds(network, '38')).toEqual({
      west: expect.closeTo(west, 4),
      south: expect.closeTo(south, 4),
      east: expect.closeTo(east, 4),
      north: expect.closeTo(north, 4),
    });
  });
});

describe('getRouteEndpoints', () => {
  it('starts a north-south route in the south', () => {
    expectEndpoints(network, '7', [0, -5000], [0, 5000]);
  });

  it('starts an east-west route in the west', () => {
    expectEndpoints(network, '38', [-3000, 0], [3000, -2000]);
  });

  it('ignores a branch', () => {
    const roads = createTestNetwork([
      createPlaneRoad('7', [0, 9000], [4000, 5000]),
      createPlaneRoad('7', [0, 0], [0, 20_000]),
    ]);
    expectEndpoints(roads, '7', [0, 0], [0, 20_000]);
  });

  it('follows a route that bends back, across its gaps', () => {
    const roads = createTestNetwork([
      createPlaneRoad('77', [10_000, 9000], [10_000, 0], [6000, 0]),
      createPlaneRoad('77', [4000, 0], [0, 0], [0, 6000]),
      createPlaneRoad('77', [0, 8000], [0, 15_000]),
    ]);
    expectEndpoints(roads, '77', [10_000, 9000], [0, 15_000]);
  });

  it('names the routeId that the network lacks', () => {
    expect(() => getRouteEndpoints(network, '88')).toThrow('received "88"');
  });
});
