import { memo } from 'react';
import { Path } from 'react-native-svg';

import { toSvgPath, type Viewport } from '../../domain/geo/viewport';
import type { RoadNetwork } from '../../domain/roads/types';

interface RoadLayerProps {
  viewport: Viewport;
  network: RoadNetwork;
  color: string;
  strokeWidth: number;
}

/** Draws every national road in the viewport as one path. */
export const RoadLayer = memo(function RoadLayer({
  viewport,
  network,
  color,
  strokeWidth,
}: RoadLayerProps) {
  const lines = network.findEdgesInBounds(viewport.bounds).map((edge) => edge.coordinates);
  return (
    <Path
      d={toSvgPath(lines, viewport)}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
