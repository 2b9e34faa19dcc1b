import { createContext, type PropsWithChildren, use } from 'react';
import {
  type StyleProp,
  StyleSheet,
  Text,
  type TextStyle,
  View,
  type ViewStyle,
} from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from '../../domain/geo/viewport';
import type { Box } from '../../domain/poster/box';
import { fonts } from '../../theme';
import { RouteShield } from '../ui';
import { posterColors } from './posterColors';

/** Density-independent pixels for each canvas unit. The parts below take canvas units. */
export const PosterScaleContext = createContext(1);

interface PosterBoxProps extends PropsWithChildren {
  box: Box;
  style?: StyleProp<ViewStyle>;
}

export function PosterBox({ box, style, children }: PosterBoxProps) {
  const scale = use(PosterScaleContext);
  const frame = {
    left: box.x * scale,
    top: box.y * scale,
    width: box.width * scale,
    // With a fixed height, rounding to pixels could cut off the last line of text.
    minHeight: box.height * scale,
  };
  return <View style={[styles.box, frame, style]}>{children}</View>;
}

export function PosterSvg({ size, children }: PropsWithChildren<{ size: Size }>) {
  const scale = use(PosterScaleContext);
  return (
    <Svg
      width={size.width * scale}
      height={size.height * scale}
      viewBox={`0 0 ${size.width} ${size.height}`}
    >
      {children}
    </Svg>
  );
}

export function PosterRow({ gap, children }: PropsWithChildren<{ gap: number }>) {
  return <View style={[styles.row, { gap: gap * use(PosterScaleContext) }]}>{children}</View>;
}

interface PosterTextProps {
  children: string;
  fontSize: number;
  lineHeight?: number;
  lineCount?: number;
  letterSpacing?: number;
  font?: keyof typeof fonts;
  color?: keyof typeof posterColors;
  align?: TextStyle['textAlign'];
}

/** Native text rather than SVG text, since only it wraps, ellipsises and shapes emoji. */
export function PosterText({
  children,
  fontSize,
  lineHeight = fontSize * 1.2,
  lineCount = 1,
  letterSpacing = 0,
  font = 'bold',
  color = 'text',
  align,
}: PosterTextProps) {
  const scale = use(PosterScaleContext);
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      numberOfLines={lineCount}
      style={{
        color: posterColors[color],
        fontFamily: fonts[font],
        fontSize: fontSize * scale,
        includeFontPadding: false,
        letterSpacing: letterSpacing * scale,
        lineHeight: lineHeight * scale,
        textAlign: align,
      }}
    >
      {children}
    </Text>
  );
}

export function PosterShield({ routeId, width }: { routeId: string; width: number }) {
  return <RouteShield routeId={routeId} width={width * use(PosterScaleContext)} />;
}

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  row: { flexDirection: 'row', alignItems: 'center' },
});
