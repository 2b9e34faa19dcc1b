import { getDayPeriod } from './tripSummary';

describe('getDayPeriod', () => {
  it.each([
    ['04:59', 'night'],
    ['05:00', 'morning'],
    ['12:00', 'afternoon'],
    ['17:00', 'evening'],
    ['21:00', 'night'],
  ])('maps %s in Korean time to %s', (time, expectedPeriod) => {
    expect(getDayPeriod(Date.parse(`2026-05-13T${time}:00+09:00`))).toBe(expectedPeriod);
  });
});
