import { SECOND_MS } from '../../domain/time/koreanTime';

const GRACE_PERIOD_MS = 3 * SECOND_MS;

/**
 * Resolves to null when `load` outlasts the grace period, so that a slow service that only adds to
 * an area cannot hold it up. The load goes on, and stores its reply for later areas.
 */
export function waitForOptional<Result>(load: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), GRACE_PERIOD_MS);
    void load.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
