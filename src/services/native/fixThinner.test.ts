import { getRuler } from '../../domain/geo/distance';
import { createFixThinner } from './fixThinner';

function createFix(timeS, distanceM = 0) {
  const [lng, lat] = getRuler(37.5).destination([129, 37.5], distanceM, 0);
  return { lat, lng, at: timeS * 1000, speedMps: null, accuracyM: 5 };
}

const listKeptTimesS = (fixes) => fixes.filter(createFixThinner()).map((fix) => fix.at / 1000);

const createDrive = (speedMps) =>
  Array.from({ length: 11 }, (_, timeS) => createFix(timeS, timeS * speedMps));

it('keeps a fix every 5 s while parked', () => {
  expect(listKeptTimesS(createDrive(0))).toEqual([0, 5, 10]);
});

it('keeps a fix every 50 m at speed', () => {
  expect(listKeptTimesS(createDrive(28))).toEqual([0, 2, 4, 6, 8, 10]);
});

it('drops a fix that arrives after a newer one', () => {
  expect(listKeptTimesS([createFix(10, 300), createFix(4, 0)])).toEqual([10]);
});

it('recovers from a fix with a timestamp far in the future', () => {
  expect(listKeptTimesS([createFix(3600), createFix(1), createFix(6)])).toEqual([3600, 1, 6]);
});
