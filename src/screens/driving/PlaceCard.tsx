import { useRouter } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { CategoryPill } from '../../components/CategoryPill';
import { PlaceName } from '../../components/PlaceName';
import { PlacePhoto } from '../../components/PlacePhoto';
import { useScreenSize } from '../../components/ScreenSize';
import { AppText, ProgressBar, Touchable, usePanelStyle } from '../../components/ui';
import { getPlaceName } from '../../domain/places/placeName';
import type { Card } from '../../domain/radar/card';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { formatDistance } from '../../i18n/formatNumbers';
import { selectRadar } from '../../store/trip/tripSlice';
import { CATEGORY_COLOR_NAMES, MOTION_DURATION_MS, radii, spacing } from '../../theme';
import { CardActions } from './CardActions';
import { RadarMap } from './RadarMap';

const BESIDE_ROAD_DISTANCE_M = 100;

/** On a shorter screen the type drops one size, to leave room for the photo. */
const COMPACT_SCREEN_HEIGHT = 640;

/** A name of more characters drops one type size. */
const LONG_NAME_LENGTH = { ko: 16, en: 30 };

function CardSummary({ card, isCompact }: { card: Card; isCompact: boolean }) {
  const strings = useStrings();
  const language = useLanguage();
  const { isLandscape } = useScreenSize();
  const { place, category, reason, etaMin, side, lateralOffsetM } = card;
  const isNameLong = getPlaceName(place.name, language).length > LONG_NAME_LENGTH[language];
  const nameVariant = isCompact ? 'title' : 'headline';
  const longNameVariant = isCompact ? 'subtitle' : 'title';
  const offsetText =
    lateralOffsetM < BESIDE_ROAD_DISTANCE_M
      ? strings.driving.besideRoad
      : strings.driving.offRoad(formatDistance(lateralOffsetM));
  return (
    <>
      <View style={styles.etaRow}>
        <View accessible aria-label={strings.driving.eta(etaMin)} style={styles.eta}>
          <AppText isFigure variant={isCompact ? 'display' : 'hero'}>
            {etaMin < 1 ? '<1' : etaMin}
          </AppText>
          <AppText variant="subtitle" color="foregroundSubtle">
            {strings.driving.minutes}
          </AppText>
        </View>
        <CategoryPill category={category} />
      </View>
      <PlaceName
        name={place.name}
        variant={isNameLong ? longNameVariant : nameVariant}
        numberOfLines={isCompact || isLandscape ? 2 : 4}
      />
      {reason && (
        <AppText
          variant={isCompact ? 'subtitle' : 'title'}
          color={CATEGORY_COLOR_NAMES[category]}
          maxFontSizeMultiplier={1.2}
        >
          {strings.place.reason(reason)}
        </AppText>
      )}
      <AppText color="foregroundSubtle" maxFontSizeMultiplier={1.4}>
        {`${strings.place.sides[side]} · ${offsetText}`}
      </AppText>
    </>
  );
}

/** Replaces a photo that failed to load. */
function CardMap({ card }: { card: Card }) {
  const radar = useAppSelector(selectRadar);
  if (!radar?.position) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <RadarMap radar={radar} position={radar.position} card={card} />
    </View>
  );
}

/** The photo takes whatever room the text and the actions leave, and the actions never scroll away. */
export function PlaceCard({ card }: { card: Card }) {
  const { height, isLandscape } = useScreenSize();
  const isCompact = !isLandscape && height < COMPACT_SCREEN_HEIGHT;
  const router = useRouter();
  const { driving } = useStrings();
  const panelStyle = usePanelStyle();
  const { place, category, distanceM, initialDistanceM } = card;
  const openDetail = () =>
    router.navigate({ pathname: '/place/[placeId]', params: { placeId: place.placeId } });
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={[panelStyle, styles.card, isLandscape && styles.landscapeCard]}
    >
      <Touchable accessible={false} role="none" onPress={openDetail} style={styles.photo}>
        <PlacePhoto
          place={place}
          style={StyleSheet.absoluteFill}
          fallback={<CardMap card={card} />}
        />
      </Touchable>
      <View
        style={[styles.body, isCompact && styles.compactBody, isLandscape && styles.landscapeBody]}
      >
        <ScrollView bounces={false}>
          <Touchable
            accessibilityHint={driving.openDetail}
            onPress={openDetail}
            style={styles.summary}
          >
            <CardSummary card={card} isCompact={isCompact} />
          </Touchable>
        </ScrollView>
        <ProgressBar
          share={1 - distanceM / initialDistanceM}
          color={CATEGORY_COLOR_NAMES[category]}
        />
        <CardActions place={place} isGoing={card.isGoing} isCompact={isCompact} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radii.xl },
  landscapeCard: { flexDirection: 'row' },
  photo: { flex: 1 },
  body: { flexShrink: 1, gap: 12, padding: spacing.md, paddingTop: 12 },
  compactBody: { gap: spacing.sm, padding: 12, paddingTop: spacing.sm },
  landscapeBody: { width: '64%' },
  summary: { gap: spacing.xs },
  etaRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  eta: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
