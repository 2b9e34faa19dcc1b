import { MapView, MarkerView } from '@rnmapbox/maps';
import { useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useLanguage } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import type { MapViewProps } from '../../services/interfaces/map';
import { createBaseStyle } from './baseStyle';
import { BoundsCamera } from './BoundsCamera';
import { HighlightLayer, NetworkLayer, RadiusLayer } from './layers';
import { useMapboxSdk } from './useMapboxSdk';
import { useTileStatus } from './useTileStatus';

const ORNAMENT_MARGIN = 8;

export function MapboxMap({
  bounds,
  padding,
  lines,
  lineColor,
  markers,
  radius,
  isInteractive,
  onTilesUnavailable,
}: MapViewProps) {
  const { roadNetwork } = useServices();
  const { scheme, colors } = useTheme();
  const language = useLanguage();
  const { width: windowWidth } = useWindowDimensions();

  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '';
  const hasToken = accessToken !== '';
  const isSdkReady = useMapboxSdk(accessToken);
  const mapRef = useRef<MapView>(null);
  const tileHandlers = useTileStatus(mapRef, hasToken, onTilesUnavailable);
  const styleJson = useMemo(
    () => createBaseStyle(colors, language, hasToken),
    [colors, language, hasToken],
  );
  const ornamentBottom = padding.bottom + ORNAMENT_MARGIN;

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapWater }]}>
      {isSdkReady && (
        <MapView
          // A new style drops the layers, and a rotation leaves the camera unfitted.
          key={`${scheme}:${language}:${windowWidth}`}
          ref={mapRef}
          style={styles.map}
          styleJSON={styleJson}
          projection="mercator"
          // Android's default SurfaceView ignores rounded corners and screen transitions.
          surfaceView={false}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          scaleBarEnabled={false}
          logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
          attributionPosition={{ bottom: ornamentBottom, right: ORNAMENT_MARGIN }}
          {...tileHandlers}
        >
          <BoundsCamera bounds={bounds} padding={padding} />
          <NetworkLayer network={roadNetwork} color={colors.mapRoad} />
          <RadiusLayer
            lat={radius?.center.lat}
            lng={radius?.center.lng}
            radiusM={radius?.radiusM}
            color={colors.primaryForeground}
          />
          <HighlightLayer lines={lines} color={lineColor} />
          {markers.map(({ id, coordinate, element }) => (
            <MarkerView key={id} coordinate={[coordinate.lng, coordinate.lat]} allowOverlap>
              {element}
            </MarkerView>
          ))}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
