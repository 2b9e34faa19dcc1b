import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PlacePhoto } from '../../components/PlacePhoto';
import { AppText, Touchable } from '../../components/ui';
import type { Place } from '../../domain/places/place';
import { getPlaceName } from '../../domain/places/placeName';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { logOnFailure } from '../../store/asyncHelpers';
import { loadRelatedPlaces } from '../../store/places/areaThunks';
import { radii, spacing } from '../../theme';

/** Shows nothing for a place that the provider has no list for. */
export function RelatedPlaces({ place }: { place: Place }) {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { placeDetail } = useStrings();
  const language = useLanguage();
  const [relatedPlaces, setRelatedPlaces] = useState<Place[]>([]);
  useEffect(() => {
    void logOnFailure(
      'loadRelatedPlaces',
      dispatch(loadRelatedPlaces(place)).then(setRelatedPlaces),
    );
  }, [dispatch, place]);

  if (relatedPlaces.length === 0) return null;
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {placeDetail.soughtTogether}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {relatedPlaces.map((related) => (
          <Touchable
            key={related.placeId}
            onPress={() =>
              router.push(
                { pathname: '/place/[placeId]', params: { placeId: related.placeId } },
                { dangerouslySingular: true },
              )
            }
            style={styles.item}
          >
            <PlacePhoto place={related} style={styles.photo} iconSize={28} />
            <AppText variant="label" numberOfLines={2}>
              {getPlaceName(related.name, language)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  list: { marginHorizontal: -spacing.md },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
  item: { width: 148, gap: 6 },
  photo: { height: 96, borderRadius: radii.md },
});
