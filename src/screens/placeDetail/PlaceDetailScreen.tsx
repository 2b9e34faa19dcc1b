import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NavigationChooser } from '../../components/NavigationChooser';
import { NotFound } from '../../components/NotFound';
import { PlacePhoto } from '../../components/PlacePhoto';
import { AppText, BackButton, Button, Screen } from '../../components/ui';
import type { Place } from '../../domain/places/place';
import { useAppStore } from '../../hooks/useAppStore';
import { useSavedPlaceToggle } from '../../hooks/useSavedPlaceToggle';
import { useStrings } from '../../hooks/useStrings';
import { selectPlace } from '../../store/places/placeSelectors';
import { radii, spacing } from '../../theme';
import { OpeningPanel } from './OpeningPanel';
import { PlaceHeading } from './PlaceHeading';
import { RelatedPlaces } from './RelatedPlaces';

function PlaceActions({ place }: { place: Place }) {
  const { common, navigation } = useStrings();
  const { isSaved, toggleSaved } = useSavedPlaceToggle(place);
  const [isChoosingApp, setIsChoosingApp] = useState(false);
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? common.saved : common.save}
        onPress={toggleSaved}
      />
      <Button
        label={navigation.open}
        onPress={() => setIsChoosingApp(true)}
        style={styles.mainAction}
      />
      <NavigationChooser
        destination={place}
        isVisible={isChoosingApp}
        onClose={() => setIsChoosingApp(false)}
      />
    </View>
  );
}

function PlaceDetail({ place }: { place: Place }) {
  const strings = useStrings();
  return (
    <Screen footer={<PlaceActions place={place} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.photoBlock}>
          <PlacePhoto
            place={place}
            style={styles.photo}
            fallback={
              <AppText variant="caption" color="foregroundSubtle">
                {strings.place.photoUnavailable}
              </AppText>
            }
          />
          {place.photoCredit && (
            <AppText variant="footnote" color="foregroundSubtle" align="right">
              {strings.placeDetail.photoCredit(place.photoCredit)}
            </AppText>
          )}
        </View>
        <PlaceHeading place={place} />
        <OpeningPanel place={place} />
        <RelatedPlaces place={place} />
      </ScrollView>
      <View style={styles.backButton}>
        <BackButton />
      </View>
    </Screen>
  );
}

export function PlaceDetailScreen() {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const { placeDetail } = useStrings();
  const store = useAppStore();
  // Read once for each id: the screen keeps its place when the user removes the only copy.
  const place = useMemo(() => selectPlace(store.getState(), placeId), [store, placeId]);
  return place ? <PlaceDetail place={place} /> : <NotFound body={placeDetail.notFound} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
  photoBlock: { gap: spacing.xs },
  photo: { height: 204, borderRadius: radii.xl },
  backButton: { position: 'absolute', top: spacing.md, left: spacing.lg },
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
});
