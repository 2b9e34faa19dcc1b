import { systemClock } from './clock';

it('reads the system time in epoch milliseconds', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  expect(systemClock.getNow()).toBe(1_800_000_000_000);
});
