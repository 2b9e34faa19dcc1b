import {
  createLine,
  createPlaceAt,
  SCENARIO_START_AT,
  startScenario,
} from '../../../dev/testing/radarScenario';
import { offsetFromStart } from '../../../dev/testing/testRoads';
import { HOUR_MS, MINUTE_MS } from '../time/koreanTime';

const TOKYO = { lat: 35.68, lng: 139.77 };

describe('fix validation', () => {
  it.each([
    ['accuracyM above 100', { accuracyM: 101 }],
    ['a timestamp before the last accepted one', { at: SCENARIO_START_AT }],
    ['a timestamp over a minute ahead of the clock', { at: SCENARIO_START_AT + HOUR_MS }],
    ['a latitude that is NaN', { lat: NaN }],
  ])('drops a fix with %s', (_, fault) => {
    const drive = startScenario();
    drive.driveBetween(0, 1);
    const expectedState = drive.state;
    const [fix] = drive.createFixes(createLine([1, 0], [2, 0]));

    drive.deliverBatch([{ ...fix, ...fault }], fix.at);

    expect(drive.state).toBe(expectedState);
  });

  it('accepts a fix with no accuracy', () => {
    const drive = startScenario();
    const fixes = drive.createFixes(createLine([0, 0], [2.01, 0]));
    drive.deliverFixes(fixes.map((fix) => ({ ...fix, accuracyM: null })));
    expect(drive.kmByRoute[7]).toBeCloseTo(2, 1);
  });

  it('keeps a position spike out of the track', () => {
    const drive = startScenario();
    const fixes = drive.createFixes(createLine([0, 0], [2, 0]));
    fixes[10] = { ...fixes[10], ...offsetFromStart(1, 3) };

    drive.deliverFixes(fixes);

    expect(drive.listTrackPoints().map(({ at }) => at)).toEqual(
      fixes.filter((fix) => fix !== fixes[10]).map(({ at }) => at),
    );
  });

  it('accepts three rejected fixes that agree, and never records the wrong first fix', () => {
    const drive = startScenario();
    const [firstFix, ...laterFixes] = drive.createFixes(createLine([0, 0], [0.3, 0]));

    drive.deliverFixes([{ ...firstFix, ...TOKYO }, ...laterFixes]);

    expect(drive.listTrackPoints().map(({ lat }) => lat)).toEqual(laterFixes.map(({ lat }) => lat));
  });

  it('keeps the position through three rejected fixes that disagree', () => {
    const drive = startScenario();
    drive.driveBetween(0, 1);
    const expectedPosition = drive.state.position;
    const fixes = drive.createFixes(createLine([1, 0], [1.2, 0]));

    drive.deliverFixes(fixes.map((fix, index) => ({ ...fix, lng: fix.lng + index + 1 })));

    expect(drive.state.position).toBe(expectedPosition);
  });

  it('does not count a repeated rejected fix as agreement', () => {
    const drive = startScenario();
    drive.driveBetween(0, 1);
    const expectedPosition = drive.state.position;
    const [fix] = drive.createFixes(createLine([20, 0], [21, 0]));

    drive.deliverFixes([fix, fix, fix]);

    expect(drive.state.position).toBe(expectedPosition);
  });
});

describe('a batch', () => {
  const places = [createPlaceAt('behind', [5, 0.2]), createPlaceAt('ahead', [15, 0.2])];

  it('records every fix', () => {
    const drive = startScenario();
    const fixes = drive.createFixes(createLine([0, 0], [10, 0]));
    drive.deliverBatch(fixes, fixes.at(-1).at);
    expect(drive.listTrackPoints()).toHaveLength(fixes.length);
  });

  it('announces from its newest fix only', () => {
    const drive = startScenario({ places });
    const fixes = drive.createFixes(createLine([0, 0], [10, 0]));
    drive.deliverBatch(fixes, fixes.at(-1).at);
    expect(drive.listShownPlaceIds()).toEqual(['ahead']);
  });

  it('announces nothing when its newest fix is a minute old', () => {
    const drive = startScenario({ places });
    const fixes = drive.createFixes(createLine([0, 0], [10, 0]));
    drive.deliverBatch(fixes, fixes.at(-1).at + MINUTE_MS);
    expect(drive.shownCards).toEqual([]);
  });

  it('announces from its newest accepted fix when it ends with a dropped one', () => {
    const drive = startScenario({ places });
    const fixes = drive.createFixes(createLine([0, 0], [10, 0]));
    drive.deliverBatch([...fixes, fixes[0]], fixes.at(-1).at);
    expect(drive.listShownPlaceIds()).toEqual(['ahead']);
  });
});
