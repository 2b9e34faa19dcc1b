import type { Connectivity } from '../../src/services/interfaces/device';

interface FakeConnectivity extends Connectivity {
  /** Notifies the listeners when the value changes. The data sources have a `mode` of their own. */
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners: ((isConnected: boolean) => void)[] = [];
  let isCurrentlyConnected = true;

  return {
    onChange(listener) {
      listeners.push(listener);
      listener(isCurrentlyConnected);
    },
    setConnected(isConnected) {
      if (isConnected === isCurrentlyConnected) return;
      isCurrentlyConnected = isConnected;
      for (const listener of listeners) listener(isConnected);
    },
  };
}
