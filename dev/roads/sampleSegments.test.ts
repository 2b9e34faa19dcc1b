import { getDistanceM } from '../../src/domain/geo/distance';
import { findNearbyRoutes, findNearestRoute } from '../../src/domain/roads/nearbyRoutes';
import { ROUTES } from '../../src/domain/roads/routeCatalogue';
import { getRouteEndpoints } from '../../src/domain/roads/routeGeometry';
import { findRoadPath } from '../../src/domain/roads/shortestPath';
import { createTestNetwork } from '../testing/roadFixtures';
import sampleRoutes from './sampleRoutes.json';
import { createSampleSegments } from './sampleSegments';
import sampleTowns from './sampleTowns.json';

const network = createTestNetwork(createSampleSegments());

function getTownCoordinate(town) {
  const [lng, lat] = sampleTowns[town];
  return { lat, lng };
}

const locateTown = (town) => network.findNearbyEdges(getTownCoordinate(town), 10)[0];

describe('the sample network', () => {
  it('stores road under each of the 51 routes', () => {
    expect(new Set(network.edges.map((edge) => edge.routeId))).toEqual(
      new Set(ROUTES.map((route) => route.routeId)),
    );
  });

  it.each(ROUTES)('runs route $routeId from its first town to its last', ({ routeId }) => {
    const towns = sampleRoutes[routeId].join(' ').split(' ');
    const { start, end } = getRouteEndpoints(network, routeId);

    expect(getDistanceM(start, getTownCoordinate(towns[0]))).toBeLessThan(10);
    expect(getDistanceM(end, getTownCoordinate(towns.at(-1)))).toBeLessThan(10);
  });

  it('offers routes 7, 42 and 38 in Donghae', () => {
    const nearbyRoutes = findNearbyRoutes(network, getTownCoordinate('Donghae'));
    expect(nearbyRoutes.map((route) => route.routeId)).toEqual(['7', '42', '38']);
  });

  it.each([
    ['Samhwa', '42'],
    ['Miro', '38'],
  ])('leads from route 7 to %s on route %s', (town, routeId) => {
    const path = findRoadPath(network, locateTown('Donghae'), locateTown(town), 20_000);
    expect(path.at(-1).edge.routeId).toBe(routeId);
  });

  it.each([
    ['Bukpyeong market', { lat: 37.483, lng: 129.126 }],
    ['Chuam', { lat: 37.479, lng: 129.159 }],
    ['Mukho lighthouse', { lat: 37.554, lng: 129.118 }],
    ['Mangsang beach', { lat: 37.594, lng: 129.09 }],
    ['Mureung valley', { lat: 37.464, lng: 129.016 }],
  ])('passes within 2 km of %s', (_, coordinate) => {
    expect(findNearestRoute(network, coordinate).distanceM).toBeLessThan(2000);
  });
});
