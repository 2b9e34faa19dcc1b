import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PlaceName } from '../../components/PlaceName';
import { PlacePhoto } from '../../components/PlacePhoto';
import { AppText, Icon, Touchable, usePanelStyle } from '../../components/ui';
import { getCategory } from '../../domain/places/place';
import { getDistrictName } from '../../domain/places/placeName';
import type { SavedPlace } from '../../domain/places/savedPlace';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { CATEGORY_COLOR_NAMES, getTint, radii, spacing } from '../../theme';

interface SavedPlaceRowProps {
  savedPlace: SavedPlace;
  onRemove: () => Promise<void>;
}

export function SavedPlaceRow({ savedPlace: { place, savedAt }, onRemove }: SavedPlaceRowProps) {
  const router = useRouter();
  const colors = useColors();
  const strings = useStrings();
  const language = useLanguage();
  const panelStyle = usePanelStyle();
  const [isSwiped, setIsSwiped] = useState(false);
  const category = getCategory(place);
  const facts = [
    place.district && getDistrictName(place.district, language),
    strings.format.monthDay(savedAt),
  ];

  function openPlace() {
    // A tap on a swiped row closes it.
    if (!isSwiped)
      router.navigate({ pathname: '/place/[placeId]', params: { placeId: place.placeId } });
  }

  const renderRemoveButton = (
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ) => (
    <Touchable
      aria-label={strings.saved.remove}
      onPress={() => {
        swipeable.close();
        void onRemove();
      }}
      style={[styles.removeButton, { backgroundColor: getTint(colors.destructive) }]}
    >
      <Icon name="trash-outline" size={22} color="destructive" />
      <AppText variant="label" color="destructive" maxFontSizeMultiplier={1.2}>
        {strings.saved.remove}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={renderRemoveButton}
    >
      <View style={panelStyle}>
        <Touchable
          accessibilityActions={[{ name: 'remove', label: strings.saved.remove }]}
          onAccessibilityAction={() => void onRemove()}
          onPress={openPlace}
          style={styles.row}
        >
          <PlacePhoto place={place} style={styles.photo} iconSize={28} />
          <View style={styles.text}>
            <PlaceName name={place.name} variant="bodyStrong" numberOfLines={2} />
            <AppText variant="footnote" color="foregroundSubtle">
              <AppText variant="footnote" color={CATEGORY_COLOR_NAMES[category]}>
                {strings.place.categories[category]}
              </AppText>
              {` · ${facts.filter(Boolean).join(' · ')}`}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="foregroundSubtle" />
        </Touchable>
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: spacing.sm,
    paddingRight: 12,
  },
  photo: { width: 80, height: 80, borderRadius: radii.md },
  text: { flex: 1, gap: spacing.xs },
  removeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: 88,
    marginLeft: spacing.sm,
    borderRadius: radii.lg,
  },
});
