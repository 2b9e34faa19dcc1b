import { use } from 'react';
import { StyleSheet } from 'react-native';
import { Circle } from 'react-native-svg';

import { getBoundsCenter } from '../../domain/geo/bounds';
import { KOREA_BOUNDS } from '../../domain/geo/land';
import { type Bounds, toPosition } from '../../domain/geo/types';
import { fitViewport } from '../../domain/geo/viewport';
import type { Box } from '../../domain/poster/box';
import { LOCATOR_SIZE } from '../../domain/poster/canvas';
import { LandLayer } from '../map/LandLayer';
import { PosterBox, PosterScaleContext, PosterSvg } from './PosterCanvas';
import { posterColors } from './posterColors';

interface PosterLocatorProps {
  box: Box;
  /** Of the main map. */
  bounds: Bounds;
}

const CORNER_RADIUS = 12;
const VIEWPORT = fitViewport(KOREA_BOUNDS, LOCATOR_SIZE, { top: 9, right: 9, bottom: 9, left: 9 });

/** A small map of the country, with a dot where the main map lies. */
export function PosterLocator({ box, bounds }: PosterLocatorProps) {
  const scale = use(PosterScaleContext);
  const { x, y } = VIEWPORT.project(toPosition(getBoundsCenter(bounds)));
  return (
    <PosterBox
      box={box}
      style={[styles.frame, { borderRadius: CORNER_RADIUS * scale, outlineWidth: scale }]}
    >
      <PosterSvg size={LOCATOR_SIZE}>
        <LandLayer viewport={VIEWPORT} color={posterColors.road} />
        <Circle cx={x} cy={y} r={6} fill={posterColors.path} fillOpacity={0.25} />
        <Circle cx={x} cy={y} r={2.8} fill={posterColors.path} />
      </PosterSvg>
    </PosterBox>
  );
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: posterColors.sea,
    outlineColor: posterColors.outline,
    outlineStyle: 'solid',
  },
});
