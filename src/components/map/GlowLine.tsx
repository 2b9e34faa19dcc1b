import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import type { Line } from '../../domain/geo/types';
import { toSvgPath, type Viewport } from '../../domain/geo/viewport';

interface GlowLineProps {
  viewport: Viewport;
  lines: readonly Line[];
  color: string;
  strokeWidth: number;
}

/** Stacked translucent strokes make the halo, since a blur filter is rasterised on each draw. */
const STROKES = [
  { widthRatio: 4.4, opacity: 0.06 },
  { widthRatio: 2.6, opacity: 0.14 },
  { widthRatio: 1, opacity: 1 },
];

export const GlowLine = memo(function GlowLine({
  viewport,
  lines,
  color,
  strokeWidth,
}: GlowLineProps) {
  const pathData = toSvgPath(lines, viewport);
  return (
    <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
      {STROKES.map(({ widthRatio, opacity }) => (
        <Path
          key={widthRatio}
          d={pathData}
          strokeWidth={strokeWidth * widthRatio}
          strokeOpacity={opacity}
        />
      ))}
    </G>
  );
});
