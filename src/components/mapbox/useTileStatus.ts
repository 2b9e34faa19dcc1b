import type { MapView } from '@rnmapbox/maps';
import { useEffect, useState, type RefObject } from 'react';

import { PLACE_SOURCE_LAYER, TILE_SOURCE_ID } from './baseStyle';

async function hasLoadedTiles(map: MapView): Promise<boolean> {
  try {
    const places = await map.querySourceFeatures(
      TILE_SOURCE_ID,
      ['has', 'name'],
      [PLACE_SOURCE_LAYER],
    );
    return places.features.length > 0;
  } catch {
    // The source does not exist until the style has loaded.
    return false;
  }
}

/** Returns the `MapView` event handlers that keep `onTilesUnavailable` up to date. */
export function useTileStatus(
  mapRef: RefObject<MapView | null>,
  hasToken: boolean,
  onTilesUnavailable?: (isUnavailable: boolean) => void,
) {
  const [hasLoadError, setHasLoadError] = useState(false);
  const isUnavailable = !hasToken || hasLoadError;

  useEffect(() => {
    onTilesUnavailable?.(isUnavailable);
  }, [isUnavailable, onTilesUnavailable]);

  return {
    onMapLoadingError: () => setHasLoadError(true),
    // The SDK retries by itself and has no event for a recovery.
    onMapIdle: () => {
      if (!hasToken || !hasLoadError || !mapRef.current) return;
      void hasLoadedTiles(mapRef.current).then((isLoaded) => setHasLoadError(!isLoaded));
    },
  };
}
