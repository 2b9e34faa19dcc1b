import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CANVAS_SIZE } from '../../domain/poster/canvas';
import type { PosterLayout } from '../../domain/poster/layout';
import { getRouteLines } from '../../domain/roads/routeGeometry';
import type { RouteId } from '../../domain/roads/types';
import { useServices } from '../../hooks/useServices';
import { GlowLine } from '../map/GlowLine';
import { PosterBaseMap } from './PosterBaseMap';
import { PosterBox, PosterShield, PosterSvg, PosterText } from './PosterCanvas';
import { posterColors } from './posterColors';
import { PosterLocator } from './PosterLocator';
import { PosterPath } from './PosterPath';

interface PosterMapProps {
  layout: PosterLayout;
  /** Stands in for the path of a trip that hardly moved. */
  chosenRouteId: RouteId;
}

export const PosterMap = memo(function PosterMap({ layout, chosenRouteId }: PosterMapProps) {
  const { roadNetwork } = useServices();
  const { viewport, lines, labels, shields, locatorBox } = layout;
  return (
    <>
      <PosterSvg size={CANVAS_SIZE}>
        <PosterBaseMap layout={layout} network={roadNetwork} />
        {lines.length === 0 && (
          <GlowLine
            viewport={viewport}
            lines={getRouteLines(roadNetwork, chosenRouteId)}
            color={posterColors.coast}
            strokeWidth={2.6}
          />
        )}
        <PosterPath layout={layout} />
      </PosterSvg>
      {locatorBox && <PosterLocator box={locatorBox} bounds={viewport.bounds} />}
      {shields.map(({ routeId, box }) => (
        <PosterBox key={routeId} box={box}>
          <PosterShield routeId={routeId} width={box.width} />
        </PosterBox>
      ))}
      {labels.map(({ name, box, align, fontSize, lineHeight, lineCount }, index) => (
        <PosterBox key={index} box={box} style={styles.label}>
          <PosterText font="semibold" {...{ align, fontSize, lineHeight, lineCount }}>
            {name}
          </PosterText>
        </PosterBox>
      ))}
    </>
  );
});

const styles = StyleSheet.create({ label: { justifyContent: 'center' } });
