import type { Language } from '../../domain/language';
import type { EpochMs } from '../../domain/time/koreanTime';

export interface Clock {
  getNow(): EpochMs;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and again on each change. */
  onChange(listener: (isConnected: boolean) => void): void;
}

export type HapticPattern = 'selection' | 'impact' | 'success';

export interface DeviceService {
  platform: 'ios' | 'android';
  applicationId: string;
  appVersion: string;
  getLanguage(): Language;
  /** Returns a version 4 UUID. */
  createUuid(): string;
  playHaptic(pattern: HapticPattern): void;
  setKeepAwake(isEnabled: boolean): void;
}

export interface LinkingService {
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
}
