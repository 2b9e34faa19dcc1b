import { StyleSheet, View } from 'react-native';

import { useScreenSize } from '../../components/ScreenSize';
import { IconButton, RouteShield, Statistic } from '../../components/ui';
import { getKoreanDate, MINUTE_MS } from '../../domain/time/koreanTime';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { useStrings } from '../../hooks/useStrings';
import { formatClockTime } from '../../i18n/formatNumbers';
import { selectNextSunset } from '../../store/places/placeSelectors';
import { selectRadar, selectTrip } from '../../store/trip/tripSlice';
import { setTripVoice } from '../../store/trip/tripThunks';
import { spacing } from '../../theme';

const NO_VALUE = '–';

/** Beside two shields, larger figures would run together. */
const NARROW_SCREEN_WIDTH = 360;
const MAX_FONT_SCALE = 1.1;

/** Both shields of a shared stretch; off the national roads, the last one in outline. */
function RoadShields() {
  const road = useAppSelector((state) => selectRadar(state)?.road);
  const followedRouteId = useAppSelector((state) => selectRadar(state)?.followedRouteId ?? '');
  const [otherRouteId] = road?.otherRouteIds ?? [];
  return (
    <View style={styles.shields}>
      <RouteShield
        routeId={road?.routeId ?? followedRouteId}
        width={otherRouteId ? 50 : 76}
        isMuted={!road}
      />
      {otherRouteId && <RouteShield routeId={otherRouteId} width={34} />}
    </View>
  );
}

function VoiceButton() {
  const dispatch = useAppDispatch();
  const { driving } = useStrings();
  const voiceOn = useAppSelector((state) => selectTrip(state)?.voiceOn);
  return (
    <IconButton
      icon={voiceOn ? 'volume-high' : 'volume-mute'}
      color={voiceOn ? 'foreground' : 'foregroundSubtle'}
      label={voiceOn ? driving.mute : driving.unmute}
      onPress={() => void dispatch(setTripVoice(!voiceOn))}
    />
  );
}

export function StatusStrip({ isVertical }: { isVertical: boolean }) {
  const { driving } = useStrings();
  const position = useAppSelector((state) => selectRadar(state)?.position);
  const now = Math.max(useNow(), position?.at ?? 0);
  const sunset = useAppSelector((state) => position && selectNextSunset(state, position, now));
  const isTomorrow = sunset && getKoreanDate(sunset) !== getKoreanDate(now);
  const isSpeedKnown = position && now - position.at < MINUTE_MS;
  const rowVariant = useScreenSize().width < NARROW_SCREEN_WIDTH ? 'subtitle' : 'title';
  const figureProps = {
    align: isVertical ? 'left' : 'center',
    variant: isVertical ? 'display' : rowVariant,
    maxFontScale: MAX_FONT_SCALE,
  } as const;

  const figures = (
    <>
      <Statistic
        {...figureProps}
        value={isSpeedKnown ? String(Math.round(position.speedKmh)) : NO_VALUE}
        caption={driving.speedUnit}
      />
      <Statistic
        {...figureProps}
        value={sunset ? formatClockTime(sunset) : NO_VALUE}
        caption={isTomorrow ? driving.sunsetTomorrow : driving.sunset}
      />
    </>
  );
  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <RoadShields />
        {!isVertical && figures}
        <VoiceButton />
      </View>
      {isVertical && figures}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
  },
  shields: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
