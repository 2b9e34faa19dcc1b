import {
  createLine,
  createPlaceAt,
  SCENARIO_SUNSET_AT,
  startScenario,
} from '../../../dev/testing/radarScenario';
import { createTestNetwork } from '../../../dev/testing/roadFixtures';
import { offsetFromStart } from '../../../dev/testing/testRoads';
import { HOUR_MS, MINUTE_MS } from '../time/koreanTime';
import { markCardGoing } from './cardActions';

function startWithCard(waypoint, options = {}) {
  const drive = startScenario({ places: [createPlaceAt('a', waypoint)], ...options });
  drive.driveBetween(0, 0.99);
  expect(drive.state.card).not.toBeNull();
  return drive;
}

describe('a shown card', () => {
  it('counts down its ETA', () => {
    const drive = startWithCard([5, 0.3]);
    drive.driveBetween(1, 3);
    expect(drive.state.card.etaMin).toBe(2);
  });

  it('stays until the place is reached', () => {
    const drive = startWithCard([5, 0.3]);
    drive.driveBetween(1, 4.99);
    expect(drive.state.card).not.toBeNull();
  });

  it('is passed once the place is behind the car', () => {
    const drive = startWithCard([5, 0.3]);
    drive.driveBetween(1, 5.1);
    expect(drive.events.filter(({ type }) => type === 'cardPassed')).toEqual([
      { type: 'cardPassed', placeId: 'a' },
    ]);
  });

  it.each([
    [
      'a U-turn',
      [
        [1, 0],
        [2, 0],
        [1.5, 0],
      ],
    ],
    [
      'the car leaves the national roads',
      [
        [1, 0],
        [2, 0],
        [2, -0.5],
      ],
    ],
  ])('is passed after %s', (_, waypoints) => {
    const drive = startWithCard([5, 0.3]);
    drive.driveLine(createLine(...waypoints));
    expect(drive.state.card).toBeNull();
  });

  it('is passed after a turn onto a route that does not lead there', () => {
    const drive = startScenario({ places: [createPlaceAt('a', [12, 0.3])] });
    drive.driveLine(createLine([6, 0], [8, 0], [8, -0.5]));
    expect(drive.events).toContainEqual({ type: 'cardPassed', placeId: 'a' });
  });

  it('is passed after a long gap', () => {
    const drive = startWithCard([5, 0.3]);
    drive.driveBetween(20, 20.01, { startAt: drive.getNextFixAt(HOUR_MS) });
    expect(drive.state.card).toBeNull();
  });

  it('outlasts a long stop with no fixes', () => {
    const drive = startWithCard([5, 0.3]);
    drive.driveBetween(1, 2, { startAt: drive.getNextFixAt(HOUR_MS) });
    expect(drive.state.card).not.toBeNull();
  });

  it('outlasts a single fix off the road', () => {
    const drive = startWithCard([5, 0.3]);
    const fixes = drive.createFixes(createLine([1, 0], [3, 0]));
    fixes[12] = { ...fixes[12], ...offsetFromStart(2, 0.2) };
    drive.deliverFixes(fixes);
    expect(drive.state.card).not.toBeNull();
  });

  it('moves to a bypass that also leads past the place', () => {
    const network = createTestNetwork([
      { routeId: '7', coordinates: createLine([-5, 0], [20, 0]) },
      { routeId: '7', coordinates: createLine([2, 0], [3, 1], [8, 1], [9, 0]) },
    ]);
    const drive = startWithCard([5, 0.3], { network });
    drive.driveLine(createLine([1, 0], [2, 0], [3, 1], [4, 1]));
    expect(drive.state.card).toMatchObject({ side: 'left', etaMin: 1 });
  });

  it('outlasts a switchback that passes the place at a greater distance first', () => {
    const switchback = createLine([0, 0], [4, 0], [4, 0.5], [1, 0.5], [1, 9]);
    const network = createTestNetwork([{ routeId: '7', coordinates: switchback }]);
    const drive = startWithCard([3, 0.4], { network });
    drive.driveLine(createLine([1, 0], [4, 0], [4, 0.5], [3.1, 0.5]));
    expect(drive.state.card).not.toBeNull();
  });

  it('is passed at the end of the road, when the place lies beyond it', () => {
    const network = createTestNetwork([{ routeId: '7', coordinates: createLine([0, 0], [5, 0]) }]);
    const drive = startWithCard([5.5, 0], { network });
    drive.driveBetween(1, 5.1);
    expect(drive.state.card).toBeNull();
  });
});

describe('a sunset card', () => {
  function startBeforeSunset(minutes) {
    return startWithCard([5, 0.3], {
      places: [createPlaceAt('a', [5, 0.3], { source: 'viewpoint' })],
      startAt: SCENARIO_SUNSET_AT - minutes * MINUTE_MS,
    });
  }

  it('loses the minutes that the car is held up', () => {
    const drive = startBeforeSunset(35);
    drive.parkAt([1, 0], 2 * MINUTE_MS);
    expect(drive.state.card.reason).toEqual({ kind: 'sunset', minutesToSunset: 28 });
  });

  it('keeps its reason when the arrival moves before the window', () => {
    const drive = startBeforeSunset(44.5);
    drive.driveBetween(1, 4, { speedKmh: 120 });
    expect(drive.state.card.reason).toEqual({ kind: 'sunset', minutesToSunset: 41 });
  });

  it('drops its reason when the arrival moves after sunset', () => {
    const drive = startBeforeSunset(6);
    drive.parkAt([1, 0], 2 * MINUTE_MS);
    expect(drive.state.card.reason).toBeNull();
  });
});

describe('a card that the user is going to', () => {
  function driveGoing(...waypoints) {
    const drive = startWithCard([5, 1.5]);
    drive.state = markCardGoing(drive.state);
    drive.driveLine(createLine([1, 0], ...waypoints));
    return drive.state.card;
  }

  it('leaves the road with the car, and shows the straight distance', () => {
    expect(driveGoing([4, 0], [4, 1.51]).distanceM).toBeCloseTo(1000, -1);
  });

  it('is passed on arrival', () => {
    expect(driveGoing([4, 0], [4, 1.5], [5, 1.5])).toBeNull();
  });

  it('is passed when the car heads elsewhere', () => {
    expect(driveGoing([4, 0], [4, -1.5])).toBeNull();
  });

  it('is passed when the car drives on past the place', () => {
    expect(driveGoing([5.2, 0])).toBeNull();
  });
});
