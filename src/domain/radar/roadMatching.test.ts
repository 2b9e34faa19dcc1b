import { createLine, startScenario } from '../../../dev/testing/radarScenario';
import { createTestNetwork } from '../../../dev/testing/roadFixtures';
import { offsetFromStart } from '../../../dev/testing/testRoads';
import { measureLineLengthM } from '../roads/lineMeasure';
import { MINUTE_MS, SECOND_MS } from '../time/koreanTime';

const createRoad = (routeId, ...waypoints) => ({ routeId, coordinates: createLine(...waypoints) });

const ROUTE_7 = createRoad('7', [-10, 0], [30, 0]);

/** Ten legs of 300 m, 30 m apart. */
const HAIRPINS = createLine(
  ...Array.from({ length: 20 }, (_, index) => [
    0.03 * Math.floor(index / 2),
    0.3 * (Math.ceil(index / 2) % 2),
  ]),
);

describe('the current road', () => {
  it('is named before the car moves', () => {
    const drive = startScenario();
    drive.parkAt([0, 0], 0);
    expect(drive.state.road).toEqual({ routeId: '7', otherRouteIds: [] });
  });

  it('changes after a turn at a junction', () => {
    const drive = startScenario();
    drive.driveLine(createLine([6, 0], [8, 0], [8, -1]));
    expect(drive.state.road.routeId).toBe('42');
  });

  it('stays while the car runs 100 m beside it', () => {
    const drive = startScenario();
    drive.driveLine(createLine([0, 0], [1, 0], [1.5, 0.1], [3, 0.1]));
    expect(drive.state.road.routeId).toBe('7');
  });

  it('is null beyond 150 m', () => {
    const drive = startScenario();
    drive.driveLine(createLine([0, 0], [1, 0], [1.5, 0.2], [3, 0.2]));
    expect(drive.state.road).toBeNull();
  });

  it('is not taken by a car that only crosses it', () => {
    const drive = startScenario();
    drive.driveLine(createLine([1, -1], [1, 0.03]));
    expect(drive.state.road).toBeNull();
  });
});

describe('progress', () => {
  it.each([
    ['60 km/h every 5 s', { speedKmh: 60 }],
    ['60 km/h every second', { speedKmh: 60, intervalMs: SECOND_MS }],
    ['10 km/h every second', { speedKmh: 10, intervalMs: SECOND_MS }],
    ['110 km/h every 5 s', { speedKmh: 110 }],
  ])('follows the road and not the noise, at %s', (_, leg) => {
    const drive = startScenario();
    drive.driveBetween(0, 5.1, { ...leg, noiseM: 8 });
    expect(Math.abs(drive.kmByRoute[7] - 5.05)).toBeLessThan(0.07);
  });

  it('is split between the routes at a junction', () => {
    const drive = startScenario();
    drive.driveLine(createLine([6, 0], [8, 0], [8, -3.01]));
    expect(drive.kmByRoute).toEqual({ 7: expect.closeTo(2, 1), 42: expect.closeTo(3, 1) });
  });

  it('counts both directions of a U-turn', () => {
    const drive = startScenario();
    drive.driveLine(createLine([0, 0], [2, 0], [-0.01, 0]));
    expect(drive.kmByRoute[7]).toBeCloseTo(4, 1);
  });

  it('gives nothing to a road that passes overhead', () => {
    const network = createTestNetwork([ROUTE_7, createRoad('42', [0, -1], [4, 1])]);
    const drive = startScenario({ network });
    drive.driveBetween(0, 4, { noiseM: 8, intervalMs: SECOND_MS });
    expect(Object.keys(drive.kmByRoute)).toEqual(['7']);
  });

  it('gives nothing to a parallel road 30 m away', () => {
    const network = createTestNetwork([ROUTE_7, createRoad('42', [-20, 0.03], [40, 0.03])]);
    const drive = startScenario({ network });
    drive.driveBetween(0, 20, { noiseM: 8 });
    expect(Object.keys(drive.kmByRoute)).toEqual(['7']);
  });

  it('counts a shallow fork once', () => {
    const network = createTestNetwork([ROUTE_7, createRoad('42', [2, 0], [12, 1])]);
    const drive = startScenario({ network });
    drive.driveLine(createLine([0, 0], [2, 0], [5, 0.3]));
    expect(drive.kmByRoute[7] + drive.kmByRoute[42]).toBeCloseTo(5, 1);
  });

  it('follows hairpins that are nearer together than the fixes', () => {
    const network = createTestNetwork([{ routeId: '7', coordinates: HAIRPINS }]);
    const drive = startScenario({ network });
    drive.driveLine(HAIRPINS, { speedKmh: 40, noiseM: 8 });
    expect(Math.abs(drive.kmByRoute[7] * 1000 - measureLineLengthM(HAIRPINS))).toBeLessThan(100);
  });

  it('counts nothing beyond 50 m', () => {
    const drive = startScenario();
    drive.driveLine(createLine([0, 0.08], [3, 0.08]));
    expect(drive.kmByRoute).toEqual({});
  });

  it('bridges a single fix beyond 50 m', () => {
    const drive = startScenario();
    const fixes = drive.createFixes(createLine([0, 0], [2.01, 0]));
    fixes[12] = { ...fixes[12], ...offsetFromStart(1, 0.2) };
    drive.deliverFixes(fixes);
    expect(drive.kmByRoute[7]).toBeCloseTo(2, 1);
  });

  it('goes to the route that a shared stretch is stored under', () => {
    const network = createTestNetwork([
      createRoad('42', [0, -5], [0, 0]),
      ROUTE_7,
      createRoad('42', [6, 0], [6, 5]),
    ]);
    const drive = startScenario({ network, routeId: '42' });
    drive.driveBetween(1, 3);
    expect(Object.keys(drive.kmByRoute)).toEqual(['7']);
  });
});

describe('a gap between fixes', () => {
  function driveAcrossGap(drive, gapMs, line) {
    drive.driveBetween(0, 1.01);
    drive.driveLine(line, { startAt: drive.getNextFixAt(gapMs) });
  }

  it('counts as a tunnel for up to 10 minutes', () => {
    const drive = startScenario();
    driveAcrossGap(drive, 10 * MINUTE_MS, createLine([16, 0], [17.01, 0]));
    expect(drive.kmByRoute[7]).toBeCloseTo(17, 1);
  });

  it('counts along the road across a junction', () => {
    const drive = startScenario();
    driveAcrossGap(drive, 9 * MINUTE_MS, createLine([8, -2], [8, -3.01]));
    expect(drive.kmByRoute).toEqual({ 7: expect.closeTo(8, 1), 42: expect.closeTo(3, 1) });
  });

  it('counts nothing when the road between its ends is too long for its duration', () => {
    const drive = startScenario();
    driveAcrossGap(drive, 4 * MINUTE_MS, createLine([8, -7], [8, -8.01]));
    expect(drive.kmByRoute[7]).toBeCloseTo(1, 1);
  });

  it('counts nothing when it is longer than 10 minutes', () => {
    const drive = startScenario();
    driveAcrossGap(drive, 11 * MINUTE_MS, createLine([6, 0], [7.01, 0]));
    expect(drive.kmByRoute[7]).toBeCloseTo(2, 1);
  });

  it('adds nothing to the track distance when it is longer than 10 minutes', () => {
    const drive = startScenario();
    driveAcrossGap(drive, 11 * MINUTE_MS, createLine([6, 0], [7.01, 0]));
    const trackM = drive.listTrackPoints().reduce((sumM, { distanceM }) => sumM + distanceM, 0);
    expect(trackM / 1000).toBeCloseTo(2, 1);
  });
});

describe('the track', () => {
  it('goes on recording off the national roads', () => {
    const drive = startScenario();
    drive.driveLine(createLine([0, 0], [1, 0], [1, 2.01]));
    expect(drive.listTrackPoints().at(-1)).toMatchObject({
      lng: expect.closeTo(offsetFromStart(1, 2).lng, 4),
      routeId: null,
    });
  });
});
