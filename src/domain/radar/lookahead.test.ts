import { createLine, startScenario } from '../../../dev/testing/radarScenario';
import { createTestNetwork } from '../../../dev/testing/roadFixtures';
import { offsetFromStart } from '../../../dev/testing/testRoads';
import { getDistanceM } from '../geo/distance';
import { getGridKey } from '../geo/grid';
import { toCoordinate } from '../geo/types';
import { measureLineLengthM } from '../roads/lineMeasure';
import { getLookaheadLine } from './lookahead';
import { createPath, findNearestPathPoint } from './pathGeometry';

const createRoad = (routeId, ...waypoints) => ({ routeId, coordinates: createLine(...waypoints) });

function startOnRoads(roads, routeId = '7') {
  const drive = startScenario({ network: createTestNetwork(roads), routeId });
  drive.driveBetween(0, 0.5);
  return drive;
}

function isOnLookahead({ state, network }, northKm, eastKm) {
  const path = createPath(getLookaheadLine(state, network));
  return findNearestPathPoint(path, offsetFromStart(northKm, eastKm), 20) !== null;
}

describe('the lookahead', () => {
  it('starts at the car', () => {
    const drive = startScenario();
    drive.driveBetween(0, 1.5);
    const [start] = getLookaheadLine(drive.state, drive.network);
    expect(getDistanceM(toCoordinate(start), drive.state.position)).toBeLessThan(2);
  });

  it('reaches past 7 minutes after the car speeds up', () => {
    const drive = startScenario();
    drive.driveBetween(0, 0.2, { speedKmh: 20 });
    drive.driveBetween(0.2, 1.9, { speedKmh: 120 });
    expect(measureLineLengthM(getLookaheadLine(drive.state, drive.network))).toBeGreaterThan(
      15_000,
    );
  });

  it('is empty off the national roads', () => {
    const drive = startScenario();
    drive.driveLine(createLine([0, 1], [1, 1]));
    expect(getLookaheadLine(drive.state, drive.network)).toEqual([]);
  });

  it('turns with its route where another route goes straight on', () => {
    const drive = startOnRoads([
      createRoad('7', [-1, 0], [3, 0], [3, 9]),
      createRoad('42', [3, 0], [12, 0]),
    ]);
    expect(isOnLookahead(drive, 3, 2)).toBe(true);
  });

  it('takes the straightest branch where its route forks', () => {
    const drive = startOnRoads([
      createRoad('7', [-1, 0], [3, 0], [9, 6]),
      createRoad('7', [3, 0], [13, -1]),
    ]);
    expect(isOnLookahead(drive, 8, -0.5)).toBe(true);
  });

  it('takes the straightest road where its route ends', () => {
    const drive = startOnRoads([
      createRoad('7', [-1, 0], [3, 0]),
      createRoad('42', [-3, -6], [3, 0], [9, 6]),
    ]);
    expect(isOnLookahead(drive, 5, 2)).toBe(true);
  });

  it('passes a short spur that goes straight on', () => {
    const drive = startOnRoads([
      createRoad('7', [-1, 0], [3, 0], [9, 6]),
      createRoad('7', [3, 0], [3.4, 0]),
    ]);
    expect(isOnLookahead(drive, 5, 2)).toBe(true);
  });

  it('ends where a ring road meets itself', () => {
    const drive = startOnRoads([createRoad('7', [-1, 0], [1, 0], [1, 1], [-1, 1], [-1, 0])]);
    expect(measureLineLengthM(getLookaheadLine(drive.state, drive.network))).toBeLessThan(6000);
  });
});

describe('a shared stretch', () => {
  const roads = [
    createRoad('42', [-1, -5], [-1, 0]),
    createRoad('7', [-10, 0], [30, 0]),
    createRoad('42', [6, 0], [6, 9]),
  ];

  it('shows both routes', () => {
    expect(startOnRoads(roads, '42').state.road).toEqual({ routeId: '42', otherRouteIds: ['7'] });
  });

  it("is left along the trip's route", () => {
    expect(isOnLookahead(startOnRoads(roads, '42'), 6, 2)).toBe(true);
  });

  it('is left along the route that the car came from', () => {
    const drive = startScenario({ network: createTestNetwork(roads), routeId: '7' });
    drive.driveLine(createLine([-1, -2], [-1, 0], [1, 0]));
    expect(isOnLookahead(drive, 6, 2)).toBe(true);
  });

  it('keeps its route on a second carriageway', () => {
    const carriageway = createRoad('7', [1, 0], [1.2, 0.08], [2.8, 0.08], [3, 0]);
    const drive = startOnRoads([...roads, carriageway], '42');
    drive.driveLine(createLine([0.5, 0], [1, 0], [1.2, 0.08], [2.8, 0.08], [3, 0], [4, 0]));
    expect(isOnLookahead(drive, 6, 2)).toBe(true);
  });
});

describe('gridKeys', () => {
  const listExpectedKeys = (...waypoints) =>
    waypoints.map((waypoint) => getGridKey(offsetFromStart(...waypoint)));

  it("list the car's cell, then the cells of the corridor in order", () => {
    const drive = startScenario();
    drive.driveBetween(0, 0.5);
    expect(drive.state.gridKeys).toEqual(listExpectedKeys([0, 0], [-1, 0], [12, 0]));
  });

  it("hold only the car's cell off the national roads", () => {
    const drive = startScenario();
    drive.driveLine(createLine([0, 1], [1, 1]));
    expect(drive.state.gridKeys).toEqual(listExpectedKeys([1, 1]));
  });
});
