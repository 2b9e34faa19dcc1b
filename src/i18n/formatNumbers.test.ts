import { formatClockTime, formatDistance, formatKm, formatMinuteOfDay } from './formatNumbers';

it.each([
  [0, '0'],
  [0.94, '0.9'],
  [9.96, '10'],
  [14111.4, '14,111'],
])('formatKm(%d) is "%s"', (km, expectedText) => {
  expect(formatKm(km)).toBe(expectedText);
});

it.each([
  [404, '400 m'],
  [996, '1.0 km'],
  [12_300, '12 km'],
])('formatDistance(%d) is "%s"', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});

it('formatClockTime rounds Korean time to the nearest minute', () => {
  expect(formatClockTime(Date.parse('2026-10-13T08:47:40Z'))).toBe('17:48');
});

it.each([
  [570, '09:30'],
  [1440, '24:00'],
  [1560, '02:00'],
])('formatMinuteOfDay(%d) is "%s"', (minute, expectedText) => {
  expect(formatMinuteOfDay(minute)).toBe(expectedText);
});
