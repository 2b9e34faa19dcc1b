import { FlatList, StyleSheet } from 'react-native';

import { EmptyList } from '../../components/EmptyList';
import {
  AppText,
  Screen,
  showErrorToast,
  showSuccessToast,
  useBottomPadding,
} from '../../components/ui';
import { getPlaceName } from '../../domain/places/placeName';
import type { SavedPlace } from '../../domain/places/savedPlace';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { selectSavedPlaces } from '../../store/savedPlaces/savedPlacesSlice';
import { removeSavedPlace, savePlace } from '../../store/savedPlaces/savedPlaceThunks';
import { spacing } from '../../theme';
import { SavedPlaceRow } from './SavedPlaceRow';

function useRemoveWithUndo(): (savedPlace: SavedPlace) => Promise<void> {
  const dispatch = useAppDispatch();
  const { saved, common } = useStrings();
  const language = useLanguage();
  const showFailure = () => showErrorToast(common.writeFailed);
  return ({ place, savedAt }) => {
    const undo = () => void dispatch(savePlace(place, savedAt)).catch(showFailure);
    return dispatch(removeSavedPlace(place.placeId)).then(
      () =>
        showSuccessToast(saved.removed(getPlaceName(place.name, language)), {
          label: saved.undo,
          onPress: undo,
        }),
      showFailure,
    );
  };
}

export function SavedPlacesScreen() {
  const { saved } = useStrings();
  const savedPlaces = useAppSelector(selectSavedPlaces);
  const paddingBottom = useBottomPadding();
  const removePlace = useRemoveWithUndo();
  return (
    <Screen title={saved.title}>
      <FlatList
        data={savedPlaces}
        keyExtractor={({ place }) => place.placeId}
        renderItem={({ item }) => (
          <SavedPlaceRow savedPlace={item} onRemove={() => removePlace(item)} />
        )}
        ListEmptyComponent={
          <EmptyList
            icon="bookmark-outline"
            title={saved.emptyTitle}
            body={saved.emptyBody}
            privacyNote={saved.privacyNote}
          />
        }
        ListFooterComponent={
          savedPlaces.length > 0 ? (
            <AppText variant="footnote" color="foregroundSubtle" align="center" style={styles.hint}>
              {saved.swipeHint}
            </AppText>
          ) : null
        }
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  hint: { marginTop: spacing.sm },
});
