import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavigationChooser } from '../../components/NavigationChooser';
import { AppText, Icon, Touchable, type IconName } from '../../components/ui';
import type { Place } from '../../domain/places/place';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useSavedPlaceToggle } from '../../hooks/useSavedPlaceToggle';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { dismissCardPlace, goToCardPlace } from '../../store/trip/cardThunks';
import { radii, spacing, type ColorName } from '../../theme';

const ACTION_SIZE = 76;

interface SideActionProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

function SideAction({ icon, label, color, onPress }: SideActionProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.action,
        styles.sideAction,
        { backgroundColor: colors.surfaceRaised, borderColor: colors.outline },
      ]}
    >
      <Icon name={icon} size={26} color={color} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface CardActionsProps {
  place: Place;
  isGoing: boolean;
  isCompact: boolean;
}

/** "I'm going" records the visit, and its button then offers the navigation app. */
export function CardActions({ place, isGoing, isCompact }: CardActionsProps) {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const colors = useColors();
  const strings = useStrings();
  const { isSaved, toggleSaved } = useSavedPlaceToggle(place);
  const [isChoosingApp, setIsChoosingApp] = useState(false);
  const mainLabel = isGoing ? strings.driving.navigate : strings.place.going;

  function goToPlace() {
    device.playHaptic('success');
    void dispatch(goToCardPlace(place.placeId));
  }

  return (
    <View style={styles.actions}>
      <SideAction
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        color={isSaved ? 'primaryForeground' : 'foreground'}
        label={isSaved ? strings.common.saved : strings.common.save}
        onPress={toggleSaved}
      />
      <Touchable
        aria-label={mainLabel}
        onPress={isGoing ? () => setIsChoosingApp(true) : goToPlace}
        style={[styles.action, styles.mainAction, { backgroundColor: colors.primary }]}
      >
        <AppText
          variant={isCompact ? 'heading' : 'subtitle'}
          color="onPrimary"
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {mainLabel}
        </AppText>
        {isGoing && (
          <AppText variant="footnote" color="onPrimary" align="center" maxFontSizeMultiplier={1.2}>
            {strings.driving.visitRecorded}
          </AppText>
        )}
      </Touchable>
      <SideAction
        icon="close"
        label={strings.driving.dismiss}
        onPress={() => void dispatch(dismissCardPlace(place.placeId))}
      />
      {isGoing && (
        <NavigationChooser
          destination={place}
          isVisible={isChoosingApp}
          onClose={() => setIsChoosingApp(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: ACTION_SIZE,
    borderRadius: radii.lg,
  },
  sideAction: { width: ACTION_SIZE, gap: 2, borderWidth: 1 },
  mainAction: { flex: 1, paddingHorizontal: spacing.xs },
});
