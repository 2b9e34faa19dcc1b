import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { getReferencePath } from '../../../dev/testing/referenceData';
import { formatOpeningText } from './formatOpeningText';
import { getOpeningStatus, getTodayHours, hasOpeningInfo } from './openingStatus';

const WEDNESDAY_NOON = Date.parse('2026-10-14T12:00:00+09:00');
const CLOCK_RANGE_OR_ALWAYS_OPEN = /\d(?::\d\d|시)\s*[~∼-]\s*(?:익일\s*)?\d+[:시]|상시/;

function readPlaces(fileName) {
  const rows = parse(readFileSync(getReferencePath(`places/${fileName}`)), {
    columns: true,
    bom: true,
  });
  return rows.map((row) => ({
    source: 'tourism',
    openInfo: row.hours ?? row.playtime,
    closedInfo: row.closed,
  }));
}

it('gives a definite status at noon on a weekday for 90% of the rows with clock hours', () => {
  const places = readPlaces('opening_hours_2025-09.csv').filter(({ openInfo }) =>
    CLOCK_RANGE_OR_ALWAYS_OPEN.test(openInfo),
  );
  const definitePlaces = places.filter(
    (place) => getOpeningStatus(place, WEDNESDAY_NOON) !== 'unknown',
  );
  expect(definitePlaces.length / places.length).toBeGreaterThanOrEqual(0.9);
});

it.each([
  'opening_hours_2025-09.csv',
  'tour_intro_goseong_2025-10.csv',
  'tour_festival_intro_2026-10.csv',
])('reads every text of %s without throwing', (fileName) => {
  const places = readPlaces(fileName);
  const readPlace = (place) => {
    hasOpeningInfo(place);
    getOpeningStatus(place, WEDNESDAY_NOON);
    getTodayHours(place, WEDNESDAY_NOON);
    formatOpeningText(place.openInfo);
  };
  expect(places).not.toHaveLength(0);
  expect(() => places.forEach(readPlace)).not.toThrow();
});
