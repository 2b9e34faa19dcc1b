import { readFileSync } from 'node:fs';

import { createDriveFixes } from '../../../dev/testing/driveFixes';
import { loadNationwidePlaces } from '../../../dev/testing/nationwidePlaces';
import { createRadarDrive, groupPlacesByArea } from '../../../dev/testing/radarDrive';
import { getReferencePath, loadOfficialNetwork } from '../../../dev/testing/referenceData';
import { isTimeLimited } from '../places/eligibility';
import { getRouteCoverage } from '../progress/coverage';
import { measureLineLengthM } from '../roads/lineMeasure';
import { DAY_MS } from '../time/koreanTime';

const FIRST_START_AT = Date.parse('2026-10-13T08:00:00+09:00');
const FIRST_SUNSET_AT = Date.parse('2026-10-13T18:00:00+09:00');
const MARKET_CYCLE_DAY_COUNT = 5;

function loadDrivePaths() {
  const { features } = JSON.parse(
    readFileSync(getReferencePath('roads/drive-paths.geojson'), 'utf8'),
  );
  return features.flatMap(({ properties: { routeId }, geometry }) =>
    geometry.coordinates.map((line) => ({ routeId, line })),
  );
}

function drivePath({ routeId, line }, index, placesByArea) {
  const dayOffsetMs = (index % MARKET_CYCLE_DAY_COUNT) * DAY_MS;
  const startAt = FIRST_START_AT + dayOffsetMs;
  const sunsetAt = FIRST_SUNSET_AT + dayOffsetMs;
  const network = loadOfficialNetwork();
  const drive = createRadarDrive({ network, routeId, startAt, sunsetAt, placesByArea });
  drive.deliverFixes(createDriveFixes(line, { startAt, noiseM: 8, seed: index + 1 }));
  return drive;
}

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

const listPlaceIds = (cards) => cards.map(({ place }) => place.placeId);

describe('every national route at 60 km/h with 8 m of noise', () => {
  let paths;
  let places;
  let drives;

  beforeAll(() => {
    paths = loadDrivePaths();
    places = loadNationwidePlaces();
    const placesByArea = groupPlacesByArea(places);
    drives = paths.map((path, index) => drivePath(path, index, placesByArea));
  }, 600_000);

  it('credits 98% to 101% of the distance', () => {
    const expectedKm = sumValues(paths.map(({ line }) => measureLineLengthM(line) / 1000));
    const actualKm = sumValues(drives.flatMap(({ kmByRoute }) => Object.values(kmByRoute)));
    expect(actualKm / expectedKm).toBeGreaterThanOrEqual(0.98);
    expect(actualKm / expectedKm).toBeLessThanOrEqual(1.01);
  });

  it('announces no place twice in a trip', () => {
    const placeIdsByTrip = drives.map(({ shownCards }) => listPlaceIds(shownCards));
    expect(placeIdsByTrip.flat().length).toBeGreaterThan(1000);
    expect(placeIdsByTrip.map((placeIds) => [...new Set(placeIds)])).toEqual(placeIdsByTrip);
  });

  it('announces every time-limited place that it would with no ordinary places', () => {
    const timeLimitedByArea = groupPlacesByArea(places.filter(isTimeLimited));
    const expectedPlaceIds = paths.flatMap((path, index) =>
      listPlaceIds(drivePath(path, index, timeLimitedByArea).shownCards),
    );
    const actualPlaceIds = drives.flatMap(({ shownCards }) =>
      listPlaceIds(shownCards.filter(({ reason }) => reason)),
    );
    expect(expectedPlaceIds.length).toBeGreaterThan(30);
    expect(actualPlaceIds).toEqual(expectedPlaceIds);
  }, 600_000);

  it('covers all of route 7', () => {
    const cellIds = drives
      .flatMap(({ events }) => events.filter(({ routeId }) => routeId === '7'))
      .flatMap((event) => event.cellIds);
    const { share } = getRouteCoverage(loadOfficialNetwork(), '7', new Set(cellIds));
    expect(share).toBeGreaterThan(0.99);
  });
});
