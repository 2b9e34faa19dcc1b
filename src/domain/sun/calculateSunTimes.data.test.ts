import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { getReferencePath } from '../../../dev/testing/referenceData';
import { MINUTE_MS } from '../time/koreanTime';
import { calculateSunTimes } from './calculateSunTimes';

const rows = parse(readFileSync(getReferencePath('places/sun_ground_truth.csv')), {
  columns: true,
  bom: true,
});
const events = rows
  .flatMap((row) =>
    ['sunrise', 'sunset'].map((event) => ({ ...row, event, time: row[`${event}_kst`] })),
  )
  .filter(({ time }) => time !== '');

it.each(events)(
  'calculates $event at $place on $date within a minute',
  ({ date, lat, lng, event, time }) => {
    const actual = calculateSunTimes(date, { lat: Number(lat), lng: Number(lng) })[event];
    expect(Math.abs(actual - Date.parse(`${date}T${time}+09:00`))).toBeLessThanOrEqual(MINUTE_MS);
  },
);
