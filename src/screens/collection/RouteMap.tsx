import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { GlowLine } from '../../components/map/GlowLine';
import { LandLayer } from '../../components/map/LandLayer';
import { RoadLayer } from '../../components/map/RoadLayer';
import { getLinesBounds } from '../../domain/geo/bounds';
import { KOREA_BOUNDS } from '../../domain/geo/land';
import type { Line } from '../../domain/geo/types';
import { fitViewport, toSvgPath } from '../../domain/geo/viewport';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../hooks/useTheme';

interface RouteMapProps {
  ownLines: readonly Line[];
  /** Stretches of the route that count toward another route. */
  sharedLines: readonly Line[];
  drivenLines: readonly Line[] | undefined;
}

const PADDING = { top: 28, right: 28, bottom: 28, left: 28 };

/** One route on the network, with its driven stretches lit. Fills its parent. */
export const RouteMap = memo(function RouteMap({
  ownLines,
  sharedLines,
  drivenLines,
}: RouteMapProps) {
  const colors = useColors();
  const { roadNetwork } = useServices();
  const { size, isMeasured, onLayout } = useLayoutSize();
  const viewport = useMemo(
    () => fitViewport(getLinesBounds([...ownLines, ...sharedLines]) ?? KOREA_BOUNDS, size, PADDING),
    [ownLines, sharedLines, size],
  );

  return (
    <View
      onLayout={onLayout}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapWater }]}
    >
      {isMeasured && (
        <Svg width={viewport.width} height={viewport.height}>
          <LandLayer viewport={viewport} color={colors.mapLand} />
          <RoadLayer
            viewport={viewport}
            network={roadNetwork}
            color={colors.mapRoad}
            strokeWidth={0.7}
          />
          <G
            fill="none"
            stroke={colors.foregroundSubtle}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={toSvgPath(ownLines, viewport)} />
            <Path d={toSvgPath(sharedLines, viewport)} strokeDasharray={[0.1, 4]} />
          </G>
          {drivenLines && (
            <GlowLine
              viewport={viewport}
              lines={drivenLines}
              color={colors.primaryForeground}
              strokeWidth={4}
            />
          )}
        </Svg>
      )}
    </View>
  );
});
