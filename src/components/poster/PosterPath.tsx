import { Circle, G, Line, Path } from 'react-native-svg';

import { toSvgPath } from '../../domain/geo/viewport';
import type { PosterLayout } from '../../domain/poster/layout';
import { GlowLine } from '../map/GlowLine';
import { posterColors } from './posterColors';

/** The travelled line, with its gaps, ends and stops. */
export function PosterPath({ layout }: { layout: PosterLayout }) {
  const { viewport, lines, gapLines, endPoints, stops, stopRadius, labels } = layout;
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={toSvgPath(gapLines, viewport)}
        fill="none"
        stroke={posterColors.path}
        strokeWidth={2.4}
        strokeDasharray={[0.1, 7]}
        strokeOpacity={0.8}
      />
      <GlowLine viewport={viewport} lines={lines} color={posterColors.path} strokeWidth={5.2} />
      <Path
        d={toSvgPath(lines, viewport)}
        fill="none"
        stroke={posterColors.pathCore}
        strokeWidth={1.2}
        strokeOpacity={0.7}
      />
      {labels.map(
        ({ leader }, index) =>
          leader && (
            <Line
              key={index}
              x1={leader[0].x}
              y1={leader[0].y}
              x2={leader[1].x}
              y2={leader[1].y}
              stroke={posterColors.textSubtle}
              strokeWidth={1.1}
            />
          ),
      )}
      {endPoints.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={6.5}
          fill={index === 0 ? posterColors.sea : posterColors.path}
          stroke={posterColors.path}
          strokeWidth={3.4}
        />
      ))}
      {stops.map(({ point }, index) => (
        <Circle
          key={index}
          cx={point.x}
          cy={point.y}
          r={stopRadius}
          fill={posterColors.text}
          stroke={posterColors.sea}
          strokeWidth={stopRadius * 0.4}
        />
      ))}
    </G>
  );
}
