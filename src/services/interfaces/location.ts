import type { LocationFix } from '../../domain/radar/types';

export interface BackgroundNotice {
  title: string;
  body: string;
}

export interface LocationService {
  /** Starts foreground updates, replacing any earlier watcher. */
  startWatching(onFix: (fix: LocationFix) => void): Promise<void>;
  stopWatching(): void;
  /** `notice` is the text of Android's foreground-service notification. */
  startBackgroundUpdates(notice: BackgroundNotice): Promise<void>;
  /** Does nothing when the updates are not running. */
  stopBackgroundUpdates(): Promise<void>;
  /** Call once, while the entry module loads. The background job lasts until `handler` settles. */
  setBackgroundHandler(handler: (fixes: LocationFix[]) => Promise<void>): void;
}
