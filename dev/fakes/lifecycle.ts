import type { AppLifecycle } from '../../src/services/interfaces/device';

interface FakeLifecycle extends AppLifecycle {
  /** Notifies the listeners when the value changes. */
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(isInitiallyForeground = true): FakeLifecycle {
  const listeners: ((isForeground: boolean) => void)[] = [];
  let isCurrentlyForeground = isInitiallyForeground;

  return {
    isForeground: () => isCurrentlyForeground,
    onChange(listener) {
      listeners.push(listener);
    },
    setForeground(isForeground) {
      if (isForeground === isCurrentlyForeground) return;
      isCurrentlyForeground = isForeground;
      for (const listener of listeners) listener(isForeground);
    },
  };
}
