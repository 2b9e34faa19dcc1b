import { getRuler } from '../../src/domain/geo/distance';
import { toCoordinate, toPosition, type Coordinate } from '../../src/domain/geo/types';
import { createTestNetwork } from './roadFixtures';

/** On route 7, where screen and store tests begin. */
export const START: Coordinate = { lat: 37.505, lng: 129.05 };

/** Returns the coordinate `northKm` north and `eastKm` east of START. */
export function offsetFromStart(northKm: number, eastKm = 0): Coordinate {
  const position = getRuler(START.lat).offset(
    [START.lng, START.lat],
    eastKm * 1000,
    northKm * 1000,
  );
  return toCoordinate(position);
}

const createRoad = (routeId: string, from: Coordinate, to: Coordinate) => ({
  routeId,
  coordinates: [toPosition(from), toPosition(to)],
});

/** Route 7 runs north through START. Route 42 leaves it westward 8 km north, and 38 4 km south. */
export const TEST_NETWORK = createTestNetwork([
  createRoad('7', offsetFromStart(-40), offsetFromStart(100)),
  createRoad('42', offsetFromStart(8, -40), offsetFromStart(8)),
  createRoad('38', offsetFromStart(-4, -40), offsetFromStart(-4)),
]);
