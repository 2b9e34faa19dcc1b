import type { EpochMs } from '../../src/domain/time/koreanTime';
import type { Clock } from '../../src/services/interfaces/device';

interface FakeClock extends Clock {
  setNow(now: EpochMs): void;
}

/** A clock that moves only through `setNow`. */
export function createFakeClock(initialNow: EpochMs): FakeClock {
  let currentNow = initialNow;
  return {
    getNow: () => currentNow,
    setNow(now) {
      currentNow = now;
    },
  };
}
