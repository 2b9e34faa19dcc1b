import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { CREDIT_BOX, FIGURES_BOX, SCALE_BAR_BOX } from '../../domain/poster/canvas';
import { getScaleBar } from '../../domain/poster/scaleBar';
import type { RouteId } from '../../domain/roads/types';
import { useStrings } from '../../hooks/useStrings';
import { formatHours, formatKm } from '../../i18n/formatNumbers';
import { PosterBox, PosterRow, PosterShield, PosterSvg, PosterText } from './PosterCanvas';
import { posterColors } from './posterColors';

interface PosterFooterProps {
  distanceKm: number;
  durationMin: number;
  stopCount: number;
  routeIds: readonly RouteId[];
  metresPerPixel: number;
}

const MAX_SHIELD_COUNT = 4;
const MAX_SHIELD_WIDTH = 60;
/** What the widest figures leave of the row. */
const SHIELDS_WIDTH = 168;

function Figure({ value, caption }: { value: string; caption: string }) {
  return (
    <View>
      <PosterText fontSize={38} letterSpacing={-0.6}>
        {value}
      </PosterText>
      <PosterText font="regular" fontSize={15} color="textSubtle">
        {caption}
      </PosterText>
    </View>
  );
}

function Shields({ routeIds }: { routeIds: readonly RouteId[] }) {
  const shownRouteIds = routeIds.slice(
    0,
    routeIds.length > MAX_SHIELD_COUNT ? MAX_SHIELD_COUNT - 1 : undefined,
  );
  const hiddenCount = routeIds.length - shownRouteIds.length;
  const shieldWidth = Math.min(
    MAX_SHIELD_WIDTH,
    SHIELDS_WIDTH / Math.min(routeIds.length, MAX_SHIELD_COUNT),
  );
  return (
    <PosterRow gap={5}>
      {shownRouteIds.map((routeId) => (
        <PosterShield key={routeId} routeId={routeId} width={shieldWidth} />
      ))}
      {hiddenCount > 0 && (
        <PosterText fontSize={19} color="textSubtle">{`+${hiddenCount}`}</PosterText>
      )}
    </PosterRow>
  );
}

function ScaleBar({ metresPerPixel }: { metresPerPixel: number }) {
  const { distanceM, length } = getScaleBar(metresPerPixel);
  return (
    <PosterRow gap={8}>
      <PosterSvg size={{ width: length + 1, height: 7 }}>
        <Path d={`M0.5 0V6H${length + 0.5}V0`} fill="none" stroke={posterColors.textSubtle} />
      </PosterSvg>
      <PosterText font="regular" fontSize={12} color="textSubtle">
        {distanceM < 1000 ? `${distanceM} m` : `${distanceM / 1000} km`}
      </PosterText>
    </PosterRow>
  );
}

export function PosterFooter({
  distanceKm,
  durationMin,
  stopCount,
  routeIds,
  metresPerPixel,
}: PosterFooterProps) {
  const strings = useStrings().poster;
  return (
    <>
      <PosterBox box={SCALE_BAR_BOX}>
        <ScaleBar metresPerPixel={metresPerPixel} />
      </PosterBox>
      <PosterBox box={FIGURES_BOX} style={styles.row}>
        <PosterRow gap={28}>
          <Figure value={formatKm(distanceKm)} caption={strings.distance} />
          {durationMin >= 60 ? (
            <Figure value={formatHours(durationMin)} caption={strings.hours} />
          ) : (
            <Figure value={String(durationMin)} caption={strings.minutes} />
          )}
          {stopCount > 0 && <Figure value={String(stopCount)} caption={strings.stops(stopCount)} />}
        </PosterRow>
        <Shields routeIds={routeIds} />
      </PosterBox>
      <PosterBox box={CREDIT_BOX} style={styles.row}>
        <PosterText font="extraBold" fontSize={16} color="coast">
          {strings.wordmark}
        </PosterText>
        <PosterText font="regular" fontSize={11} color="textSubtle">
          {strings.credit}
        </PosterText>
      </PosterBox>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
