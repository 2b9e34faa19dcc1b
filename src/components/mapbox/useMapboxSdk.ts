import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';

/** The Android SDK throws when a map is created with a blank token, whatever its style. */
const PLACEHOLDER_TOKEN = 'pk.none';

let initialization: Promise<void> | null = null;

async function initializeSdk(accessToken: string): Promise<void> {
  await setAccessToken(accessToken || PLACEHOLDER_TOKEN);
  // On Android this creates a hidden map view, so it needs the token and a running UI.
  setTelemetryEnabled(false);
}

/** Sets the SDK up when the first map mounts, and returns whether a map may be created. */
export function useMapboxSdk(accessToken: string): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    initialization ??= initializeSdk(accessToken);
    void initialization.then(() => setIsReady(true));
  }, [accessToken]);
  return isReady;
}
