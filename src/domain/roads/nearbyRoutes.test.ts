import {
  createPlaneRoad,
  createTestNetwork,
  getPlaneCoordinate,
} from '../../../dev/testing/roadFixtures';
import { getDistanceM } from '../geo/distance';
import { findNearbyRoutes, findNearestRoute } from './nearbyRoutes';

// Route 38 runs along route 7 between 20 km and 60 km north.
const network = createTestNetwork([
  createPlaneRoad('7', [0, -10_000], [0, 70_000]),
  createPlaneRoad('42', [-30_000, 0], [0, 0]),
  createPlaneRoad('38', [-9000, 20_000], [0, 20_000]),
  createPlaneRoad('38', [0, 60_000], [9000, 60_000]),
]);

const listRouteIds = (eastM, northM) =>
  findNearbyRoutes(network, getPlaneCoordinate(eastM, northM)).map((route) => route.routeId);

describe('findNearbyRoutes', () => {
  it('lists each route once, nearest first', () => {
    expect(listRouteIds(-5000, 1000)).toEqual(['42', '7']);
  });

  it.each([
    [-14_900, ['42', '7']],
    [-15_100, ['42']],
  ])('applies the 15 km radius at eastM %d', (eastM, expectedRouteIds) => {
    expect(listRouteIds(eastM, 0)).toEqual(expectedRouteIds);
  });

  it('counts a shared stretch for both routes, the stored one first', () => {
    expect(listRouteIds(1000, 40_000)).toEqual(['7', '38']);
  });

  it('gives the access point with its distance and bearing', () => {
    const [route] = findNearbyRoutes(network, getPlaneCoordinate(3000, -5000));

    expect(getDistanceM(route.accessPoint, getPlaneCoordinate(0, -5000))).toBeLessThan(2);
    expect(route.distanceM).toBeCloseTo(3000, -1);
    expect(route.bearingDeg).toBeCloseTo(270, 0);
  });
});

describe('findNearestRoute', () => {
  it('looks beyond the nearby radius', () => {
    expect(findNearestRoute(network, getPlaneCoordinate(-130_000, 0)).routeId).toBe('42');
  });

  it('returns null abroad', () => {
    expect(findNearestRoute(network, { lat: 37.33, lng: -122.03 })).toBeNull();
  });
});
