import { memo } from 'react';
import { Path } from 'react-native-svg';

import { getLandPath } from '../../domain/geo/land';
import type { Viewport } from '../../domain/geo/viewport';

interface LandLayerProps {
  viewport: Viewport;
  color: string;
}

export const LandLayer = memo(function LandLayer({ viewport, color }: LandLayerProps) {
  return <Path d={getLandPath(viewport)} fill={color} />;
});
