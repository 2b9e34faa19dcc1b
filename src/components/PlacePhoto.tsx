import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getCategory, type Place } from '../domain/places/place';
import { useStrings } from '../hooks/useStrings';
import { useColors } from '../hooks/useTheme';
import { CATEGORY_COLOR_NAMES, getTint, MOTION_DURATION_MS, spacing } from '../theme';
import { CATEGORY_ICONS } from './CategoryPill';
import { Icon } from './ui';

interface PlacePhotoProps {
  place: Place;
  style: StyleProp<ViewStyle>;
  iconSize?: number;
  /** Rendered after the icon once the photo has failed. */
  fallback?: ReactNode;
}

/** The category's icon stands in while the photo loads, and when it fails. */
export function PlacePhoto({ place, style, iconSize = 48, fallback }: PlacePhotoProps) {
  const colors = useColors();
  const strings = useStrings();
  const [failedUrl, setFailedUrl] = useState('');
  const hasFailed = place.photoUrl === '' || place.photoUrl === failedUrl;
  const category = getCategory(place);
  const colorName = CATEGORY_COLOR_NAMES[category];
  return (
    <View
      accessible={hasFailed}
      role={hasFailed ? 'img' : undefined}
      aria-label={hasFailed ? strings.place.photoUnavailable : undefined}
      style={[styles.frame, { backgroundColor: getTint(colors[colorName]) }, style]}
    >
      <Icon name={CATEGORY_ICONS[category]} size={iconSize} color={colorName} />
      {hasFailed ? (
        fallback
      ) : (
        <Image
          accessibilityLabel=""
          source={place.photoUrl}
          recyclingKey={place.placeId}
          contentFit={place.isPhotoCropForbidden ? 'contain' : 'cover'}
          transition={MOTION_DURATION_MS}
          onError={() => setFailedUrl(place.photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, overflow: 'hidden' },
});
