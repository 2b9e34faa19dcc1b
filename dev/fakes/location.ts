import type { LocationFix } from '../../src/domain/radar/types';
import type { BackgroundNotice, LocationService } from '../../src/services/interfaces/location';

interface FakeLocationService extends LocationService {
  readonly isWatching: boolean;
  readonly isBackgroundRunning: boolean;
  /** The notice of the running background updates. */
  readonly backgroundNotice: BackgroundNotice | null;
  /** Delivers `fix` to the foreground watcher, if there is one. */
  emitFix(fix: LocationFix): void;
  /**
   * Delivers `fixes` to the background handler and settles with it. As on a phone that relaunches
   * the app for its task, this process need not be the one that started the updates.
   */
  emitBackgroundFixes(fixes: LocationFix[]): Promise<void>;
}

export function createFakeLocationService(): FakeLocationService {
  let watcher: ((fix: LocationFix) => void) | null = null;
  let backgroundHandler: ((fixes: LocationFix[]) => Promise<void>) | null = null;
  let backgroundNotice: BackgroundNotice | null = null;

  return {
    get isWatching() {
      return watcher !== null;
    },
    get isBackgroundRunning() {
      return backgroundNotice !== null;
    },
    get backgroundNotice() {
      return backgroundNotice;
    },
    startWatching(onFix) {
      watcher = onFix;
      return Promise.resolve();
    },
    stopWatching() {
      watcher = null;
    },
    startBackgroundUpdates(notice) {
      backgroundNotice = notice;
      return Promise.resolve();
    },
    stopBackgroundUpdates() {
      backgroundNotice = null;
      return Promise.resolve();
    },
    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },
    emitFix(fix) {
      watcher?.(fix);
    },
    async emitBackgroundFixes(fixes) {
      if (!backgroundHandler) throw new Error('setBackgroundHandler has not been called');
      await backgroundHandler(fixes);
    },
  };
}
