import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { CategoryPill } from '../../components/CategoryPill';
import { PlaceName } from '../../components/PlaceName';
import { AppText, Pill } from '../../components/ui';
import { getReason } from '../../domain/places/eligibility';
import { getCategory, type Place, type Reason } from '../../domain/places/place';
import { getDistrictName } from '../../domain/places/placeName';
import { findNearestRoute } from '../../domain/roads/nearbyRoutes';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { formatDistance } from '../../i18n/formatNumbers';
import { selectSunset } from '../../store/places/placeSelectors';
import { selectCard } from '../../store/trip/tripSlice';
import { CATEGORY_COLOR_NAMES, spacing } from '../../theme';

/** The card's own reason, which counts from arrival, or else the reason at this moment. */
function useReason(place: Place): Reason | null {
  const now = useNow();
  return useAppSelector((state) => {
    const card = selectCard(state);
    return card?.place.placeId === place.placeId
      ? card.reason
      : getReason(place, now, selectSunset(state, place, now));
  }, shallowEqual);
}

export function PlaceHeading({ place }: { place: Place }) {
  const { roadNetwork } = useServices();
  const strings = useStrings();
  const language = useLanguage();
  const reason = useReason(place);
  const category = getCategory(place, reason);
  const road = useMemo(() => findNearestRoute(roadNetwork, place), [roadNetwork, place]);
  const facts = [
    place.district && getDistrictName(place.district, language),
    road &&
      strings.placeDetail.roadDistance(
        formatDistance(road.distanceM),
        strings.common.routeName(road.routeId),
      ),
  ];
  return (
    <View style={styles.heading}>
      <View style={styles.pills}>
        <CategoryPill category={category} />
        {reason && (
          <Pill
            icon="time"
            color={CATEGORY_COLOR_NAMES[category]}
            label={strings.place.reason(reason)}
          />
        )}
      </View>
      <PlaceName name={place.name} variant="title" />
      <AppText variant="caption" color="foregroundSubtle">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.sm },
});
