import { getDistanceM } from '../../src/domain/geo/distance';
import { offsetFromStart, START, TEST_NETWORK } from '../testing/testRoads';
import { advanceCar, leaveRoad, reverseCar } from './car';
import { joinRoute } from './joinRoute';

const TOLERANCE_M = 100;

const northboundCar = joinRoute(TEST_NETWORK, START, { routeId: '7', direction: 'forward' });

function expectCarAt(car, northKm, eastKm = 0) {
  expect(getDistanceM(car.position, offsetFromStart(northKm, eastKm))).toBeLessThan(TOLERANCE_M);
}

describe('advanceCar', () => {
  it('keeps its route through a junction', () => {
    expectCarAt(advanceCar(TEST_NETWORK, northboundCar, 10_000), 10);
  });

  it('takes the other route at a junction when a turn is requested', () => {
    const car = advanceCar(TEST_NETWORK, { ...northboundCar, isTurnRequested: true }, 10_000);
    expectCarAt(car, 8, -2);
  });

  it('clears the turn request once it has turned', () => {
    const car = advanceCar(TEST_NETWORK, { ...northboundCar, isTurnRequested: true }, 10_000);
    expect(car.isTurnRequested).toBe(false);
  });

  it('turns back at a dead end', () => {
    expectCarAt(advanceCar(TEST_NETWORK, reverseCar(northboundCar), 45_000), -35);
  });

  it('drives west in a straight line after leaving the road', () => {
    expectCarAt(advanceCar(TEST_NETWORK, leaveRoad(northboundCar), 2000), 0, -2);
  });
});

describe('joinRoute', () => {
  it('places the car at the nearest point of the route', () => {
    const trip = { routeId: '7', direction: 'forward' };
    expectCarAt(joinRoute(TEST_NETWORK, offsetFromStart(3, 2), trip), 3);
  });

  it('heads toward the start of the route on a reverse trip', () => {
    const car = joinRoute(TEST_NETWORK, START, { routeId: '7', direction: 'reverse' });
    expect(car.headingDeg).toBeCloseTo(180);
  });

  it('starts 10 km back when the route ends at its nearest point', () => {
    expectCarAt(joinRoute(TEST_NETWORK, START, { routeId: '42', direction: 'forward' }), 8, -10);
  });
});
