import { StyleSheet, Text, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import { useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { fonts } from '../../theme';

interface RouteShieldProps {
  routeId: string;
  width?: number;
  /** An outline only, for a route that has not been driven. */
  isMuted?: boolean;
}

/** The Korean national-route sign: a blue 10:7 oval with a white rim. */
export function RouteShield({ routeId, width = 52, isMuted = false }: RouteShieldProps) {
  const colors = useColors();
  const strings = useStrings();
  const height = width * 0.7;
  const numeralColor = isMuted ? colors.foregroundSubtle : colors.onPrimary;
  return (
    <View
      accessible
      role="img"
      aria-label={strings.common.routeName(routeId)}
      style={[styles.shield, { width, height }]}
    >
      <Svg width={width} height={height} viewBox="0 0 100 70" style={StyleSheet.absoluteFill}>
        {!isMuted && <Ellipse cx={50} cy={35} rx={50} ry={35} fill={colors.routeShield} />}
        <Ellipse
          cx={50}
          cy={35}
          rx={46}
          ry={31}
          fill="none"
          stroke={isMuted ? colors.mapRoad : colors.onPrimary}
          strokeWidth={3}
        />
      </Svg>
      <Text
        allowFontScaling={false}
        style={[
          styles.numerals,
          { color: numeralColor, fontSize: height * 0.56, lineHeight: height },
        ]}
      >
        {routeId}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shield: { alignItems: 'center', justifyContent: 'center' },
  numerals: { fontFamily: fonts.extraBold, includeFontPadding: false },
});
