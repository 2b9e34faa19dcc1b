import fc from 'fast-check';

import { createLine } from '../../../dev/testing/radarScenario';
import { offsetFromStart } from '../../../dev/testing/testRoads';
import { getDistanceM } from '../geo/distance';
import { createPath, findNearestPathPoint, getPathPoint, projectOntoRange } from './pathGeometry';

const coordinateKm = fc.integer({ min: -5000, max: 5000 }).map((metres) => metres / 1000);
const waypoint = fc.tuple(coordinateKm, coordinateKm);
const path = fc
  .uniqueArray(waypoint, { minLength: 2, maxLength: 30, selector: String })
  .map((waypoints) => createPath(createLine(...waypoints)));
const coordinate = waypoint.map(([northKm, eastKm]) => offsetFromStart(northKm, eastKm));

describe('findNearestPathPoint', () => {
  it('finds the same distance as a search of every segment', () => {
    fc.assert(
      fc.property(path, coordinate, (path, coordinate) => {
        const projections = projectOntoRange(path, coordinate, 0, Infinity);
        const expectedM = Math.min(...projections.map(({ distanceM }) => distanceM));
        const actualM = findNearestPathPoint(path, coordinate, 2000)?.distanceM;
        expect(actualM).toEqual(expectedM <= 2000 ? expect.closeTo(expectedM) : undefined);
      }),
      { seed: 1 },
    );
  });

  it('gives the offset of a point at that distance', () => {
    fc.assert(
      fc.property(path, coordinate, (path, coordinate) => {
        const { offsetM, distanceM } = findNearestPathPoint(path, coordinate, 20_000);
        const actualM = getDistanceM(getPathPoint(path, offsetM), coordinate);
        expect(Math.abs(actualM - distanceM)).toBeLessThanOrEqual(0.01 + distanceM * 0.002);
      }),
      { seed: 1 },
    );
  });
});
