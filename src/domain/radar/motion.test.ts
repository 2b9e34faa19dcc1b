import {
  createLine,
  createPlaceAt,
  SCENARIO_START_AT,
  startScenario,
} from '../../../dev/testing/radarScenario';
import { offsetFromStart } from '../../../dev/testing/testRoads';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/koreanTime';
import { isTripIdle } from './motion';

describe('speed and heading', () => {
  it.each([null, -1, 0, 500])(
    'derives the speed from positions when speedMps is %s',
    (speedMps) => {
      const drive = startScenario();
      const fixes = drive.createFixes(createLine([0, 0], [1, 0]));
      drive.deliverFixes(fixes.map((fix) => ({ ...fix, speedMps })));
      expect(drive.state.position.speedKmh).toBeCloseTo(60, 0);
    },
  );

  it('derives a steady speed from noisy fixes that are a second apart', () => {
    const drive = startScenario();
    const fixes = drive.createFixes(createLine([0, 0], [2, 0]), {
      intervalMs: SECOND_MS,
      noiseM: 8,
    });
    drive.deliverFixes(fixes.map((fix) => ({ ...fix, speedMps: null })));
    expect(Math.abs(drive.state.cruiseSpeedKmh - 60)).toBeLessThan(6);
  });

  it('knows the heading from the second fix', () => {
    const drive = startScenario();
    drive.deliverFixes(drive.createFixes(createLine([0, 0], [-1, 0])).slice(0, 2));
    expect(drive.state.position.headingDeg).toBeCloseTo(180);
  });

  it('shows a speed of zero soon after the car stops', () => {
    const drive = startScenario();
    drive.driveBetween(0, 0.99);
    drive.parkAt([1, 0], 30 * SECOND_MS);
    expect(drive.state.position.speedKmh).toBe(0);
  });

  it('holds the ETA through a traffic light', () => {
    const drive = startScenario({ places: [createPlaceAt('a', [6, 0.2])] });
    drive.driveBetween(0, 0.99);
    drive.parkAt([1, 0], 2 * MINUTE_MS);
    expect(drive.state.card.etaMin).toBe(5);
  });

  it('keeps most of the cruise speed while braking for a traffic light', () => {
    const drive = startScenario();
    drive.driveBetween(0, 0.99);
    drive.driveBetween(0.97, 0.98, { speedKmh: 40 });
    drive.driveBetween(1, 1.01, { speedKmh: 20 });
    drive.driveBetween(1.01, 1.02, { speedKmh: 10 });
    drive.parkAt([1.02, 0], MINUTE_MS);
    expect(drive.state.cruiseSpeedKmh).toBeGreaterThan(50);
  });

  it('lengthens the ETA in slow traffic', () => {
    const drive = startScenario({ places: [createPlaceAt('a', [6, 0.2])] });
    drive.driveBetween(0, 0.99);
    drive.driveBetween(0.95, 2.01, { speedKmh: 20 });
    expect(drive.state.card.etaMin).toBe(8);
  });

  it('gives a correct first ETA after a wait, with no reported speed', () => {
    const drive = startScenario({ places: [createPlaceAt('a', [5, 0.2])] });
    drive.parkAt([0, 0], MINUTE_MS);
    const fixes = drive.createFixes(createLine([0, 0], [1, 0]));
    drive.deliverFixes(fixes.map((fix) => ({ ...fix, speedMps: null })));
    expect(drive.shownCards).toMatchObject([{ etaMin: 5 }]);
  });
});

describe('a parked car', () => {
  it('keeps its heading', () => {
    const drive = startScenario();
    drive.driveBetween(1, 0.01);
    drive.parkAt([0, 0], 20 * MINUTE_MS, { noiseM: 8 });
    expect(Math.abs(drive.state.position.headingDeg - 180)).toBeLessThan(20);
  });

  it.each([
    [8, 8],
    [60, 40],
  ])('records nothing with accuracyM %i and noiseM %i', (accuracyM, noiseM) => {
    const drive = startScenario();
    drive.parkAt([0, 0], 20 * MINUTE_MS, { accuracyM, noiseM });
    expect(drive.events).toEqual([]);
  });

  it('records nothing for a single outlier', () => {
    const drive = startScenario();
    drive.parkAt([0, 0], MINUTE_MS);
    const [outlier] = drive.createFixes(createLine([0, 0], [1, 0]));
    drive.deliverFixes([{ ...outlier, ...offsetFromStart(0.15), speedMps: 0 }]);
    drive.parkAt([0, 0], MINUTE_MS);
    expect(drive.events).toEqual([]);
  });

  it('gets no new card when a place becomes eligible', () => {
    const place = createPlaceAt('a', [4.5, 0.2], { openInfo: '11:08~18:00' });
    const drive = startScenario({ places: [place] });
    drive.driveBetween(0, 0.99);
    drive.parkAt([1, 0], 10 * MINUTE_MS);
    expect(drive.shownCards).toEqual([]);
  });
});

describe('walking', () => {
  it('gets no card', () => {
    const drive = startScenario({ places: [createPlaceAt('a', [2.5, 0.2])] });
    drive.driveBetween(0, 0.5, { speedKmh: 5 });
    expect(drive.shownCards).toEqual([]);
  });
});

describe('isTripIdle', () => {
  it('is true after 6 hours without driving', () => {
    expect(isTripIdle(startScenario().state, SCENARIO_START_AT + 6 * HOUR_MS)).toBe(true);
  });

  it('counts from the last fix at driving speed', () => {
    const drive = startScenario();
    drive.driveBetween(0, 1);
    expect(isTripIdle(drive.state, SCENARIO_START_AT + 6 * HOUR_MS)).toBe(false);
  });
});
