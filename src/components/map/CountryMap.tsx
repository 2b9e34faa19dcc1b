import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { KOREA_BOUNDS } from '../../domain/geo/land';
import type { Bounds, Line } from '../../domain/geo/types';
import { fitViewport } from '../../domain/geo/viewport';
import type { RoadNetwork } from '../../domain/roads/types';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { GlowLine } from './GlowLine';
import { LandLayer } from './LandLayer';
import { RoadLayer } from './RoadLayer';

interface CountryMapProps {
  network: RoadNetwork;
  /** The stretches that light up. */
  lines: readonly Line[];
  lineColor: string;
  lineWidth?: number;
  landColor: string;
  roadColor: string;
  bounds?: Bounds;
}

const PADDING = { top: 8, right: 8, bottom: 8, left: 8 };

/** The road network over the land, with `lines` lit. Fills its parent. */
export const CountryMap = memo(function CountryMap({
  network,
  lines,
  lineColor,
  lineWidth = 2,
  landColor,
  roadColor,
  bounds = KOREA_BOUNDS,
}: CountryMapProps) {
  const { size, isMeasured, onLayout } = useLayoutSize();
  const viewport = useMemo(() => fitViewport(bounds, size, PADDING), [bounds, size]);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {isMeasured && (
        <Svg width={viewport.width} height={viewport.height}>
          <LandLayer viewport={viewport} color={landColor} />
          <RoadLayer viewport={viewport} network={network} color={roadColor} strokeWidth={0.6} />
          <GlowLine viewport={viewport} lines={lines} color={lineColor} strokeWidth={lineWidth} />
        </Svg>
      )}
    </View>
  );
});
