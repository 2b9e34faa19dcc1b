import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { getLandPath } from '../../domain/geo/land';
import { toSvgPath } from '../../domain/geo/viewport';
import type { PosterLayout } from '../../domain/poster/layout';
import type { RoadNetwork } from '../../domain/roads/types';
import { RoadLayer } from '../map/RoadLayer';
import { posterColors } from './posterColors';

interface PosterBaseMapProps {
  layout: PosterLayout;
  network: RoadNetwork;
}

/** A band of shallow water, and the shore. */
const COAST_BANDS = [
  { width: 14, opacity: 0.035 },
  { width: 1.6, opacity: 0.34 },
];

/** Contours around the path give depth to a close view, which holds few roads and little coast. */
const CONTOUR_WIDTHS = [56, 124, 204, 296, 400];

/** Fades the map out under the title and the figures. */
const FADE_STOPS = [
  { offset: 0, opacity: 0.94 },
  { offset: 0.13, opacity: 0.8 },
  { offset: 0.2, opacity: 0.4 },
  { offset: 0.3, opacity: 0 },
  { offset: 0.7, opacity: 0 },
  { offset: 0.78, opacity: 0.45 },
  { offset: 0.84, opacity: 0.92 },
  { offset: 0.9, opacity: 1 },
];

function getRoadWidth(metresPerPixel: number): number {
  if (metresPerPixel < 20) return 2.6;
  return metresPerPixel < 300 ? 1.3 : 0.7;
}

/** The land, its coast and the national roads. */
export function PosterBaseMap({ layout, network }: PosterBaseMapProps) {
  const { viewport, lines, isCloseView } = layout;
  const fadeId = useId();
  const landPath = getLandPath(viewport);
  const contourPath = isCloseView && toSvgPath(lines, viewport);
  return (
    <>
      <Defs>
        <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
          {FADE_STOPS.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={posterColors.sea} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <G fill="none" stroke={posterColors.coast} strokeLinejoin="round">
        {COAST_BANDS.map(({ width, opacity }) => (
          <Path key={width} d={landPath} strokeWidth={width} strokeOpacity={opacity} />
        ))}
      </G>
      <Path d={landPath} fill={posterColors.land} />
      {contourPath && (
        <G
          fill="none"
          stroke={posterColors.coast}
          strokeOpacity={0.036}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {CONTOUR_WIDTHS.map((width) => (
            <Path key={width} d={contourPath} strokeWidth={width} />
          ))}
        </G>
      )}
      <RoadLayer
        viewport={viewport}
        network={network}
        color={posterColors.road}
        strokeWidth={getRoadWidth(viewport.metresPerPixel)}
      />
      <Rect width={viewport.width} height={viewport.height} fill={`url(#${fadeId})`} />
    </>
  );
}
