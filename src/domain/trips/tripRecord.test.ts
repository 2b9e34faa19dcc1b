import { applyEventToTrip, createActiveTrip } from './activeTrip';
import { EMPTY_TRIP_LOG } from './tripLog';
import { createTripRecord } from './tripRecord';

/** Each stretch is `[routeId, distanceM]`, in driving order. */
function listRecordedRouteIds(...stretches) {
  const endedTrip = stretches.reduce(
    (trip, [routeId, distanceM], index) =>
      applyEventToTrip(trip, { type: 'routeDriven', routeId, distanceM, cellIds: [] }, index),
    createActiveTrip({ id: 'trip', routeId: '7', startedAt: 0 }),
  );
  return createTripRecord(endedTrip, EMPTY_TRIP_LOG).routeIds;
}

describe('createTripRecord', () => {
  it('lists the routes in the order first driven', () => {
    expect(listRecordedRouteIds(['42', 300], ['7', 900], ['42', 300])).toEqual(['42', '7']);
  });

  it('leaves out a route that was only crossed', () => {
    expect(listRecordedRouteIds(['7', 900], ['38', 80])).toEqual(['7']);
  });
});
