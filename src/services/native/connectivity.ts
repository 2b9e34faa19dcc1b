import * as Network from 'expo-network';

import type { Connectivity } from '../interfaces/device';

export const connectivity: Connectivity = {
  onChange(listener) {
    let hasReported = false;
    const report = ({ isConnected }: Network.NetworkState) => {
      hasReported = true;
      // An unknown state counts as connected, so that requests are still tried.
      listener(isConnected ?? true);
    };

    Network.addNetworkStateListener(report);
    // Android sends no first event when it starts offline.
    void Network.getNetworkStateAsync()
      .catch(() => ({}))
      .then((state) => {
        if (!hasReported) report(state);
      });
  },
};
