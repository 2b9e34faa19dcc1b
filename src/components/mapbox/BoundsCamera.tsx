import { Camera } from '@rnmapbox/maps';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewProps } from '../../services/interfaces/map';

const MIN_ZOOM = 4;
/** Regional: about 6 km across a phone. */
const MAX_ZOOM = 12;
const ANIMATION_DURATION_MS = 250;

export function BoundsCamera({ bounds, padding }: Pick<MapViewProps, 'bounds' | 'padding'>) {
  const isMotionReduced = useReducedMotion();

  // A new stop would undo the user's pan, and callers pass new objects with equal values.
  const { west, south, east, north } = bounds;
  const { top, right, bottom, left } = padding;
  const stop = useMemo(
    () => ({
      bounds: { ne: [east, north], sw: [west, south] },
      padding: { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
    }),
    [west, south, east, north, top, right, bottom, left],
  );

  return (
    <Camera
      {...stop}
      defaultSettings={stop}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      animationMode="easeTo"
      animationDuration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
    />
  );
}
