import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '../../hooks/useTheme';
import { getTint, MOTION_DURATION_MS } from '../../theme';

const FAR_HILLS = 'M0 78C40 44 78 40 122 66S206 30 262 46S330 62 360 52V140H0Z';
const NEAR_HILLS = 'M0 104C60 78 110 84 170 96S290 70 360 92V140H0Z';
const ROAD =
  'M110 140C150 122 226 122 220 112C215 104 188 102 204 95C212 92 226 90 238 87C228 91 216 93 211 96C202 102 236 102 243 111C251 123 204 128 180 140Z';

/** A road into the hills. */
function CoverPlaceholder() {
  const { primaryForeground } = useColors();
  const tint = getTint(primaryForeground);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 140" preserveAspectRatio="xMidYMid slice">
      <Circle cx={276} cy={36} r={16} fill={tint} />
      <Path d={FAR_HILLS} fill={tint} />
      <Path d={NEAR_HILLS} fill={tint} />
      <Path d={ROAD} fill={primaryForeground} fillOpacity={0.7} />
    </Svg>
  );
}

interface CoverImageProps {
  uri: string | null;
  label: string;
  aspectRatio: number;
}

/** Shows the centre of the image, or a drawing when `uri` is null or does not load. */
export function CoverImage({ uri, label, aspectRatio }: CoverImageProps) {
  const colors = useColors();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={{ aspectRatio, backgroundColor: colors.surfaceRaised }}>
      <View style={StyleSheet.absoluteFill}>
        {uri === null || uri === failedUri ? (
          <CoverPlaceholder />
        ) : (
          <Image
            accessible
            accessibilityLabel={label}
            source={uri}
            // The file is already local: a disk cache would keep a copy after it is deleted.
            cachePolicy="memory"
            transition={MOTION_DURATION_MS}
            onError={() => setFailedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}
