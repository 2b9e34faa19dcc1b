import { View } from 'react-native';

import { getPlaceName } from '../domain/places/placeName';
import { useLanguage } from '../hooks/useStrings';
import type { TextVariant } from '../theme';
import { AppText } from './ui';

interface PlaceNameProps {
  name: string;
  variant: TextVariant;
  numberOfLines?: number;
}

/** In English, the romanised name with the Hangul beneath, as it stands on road signs. */
export function PlaceName({ name, variant, numberOfLines }: PlaceNameProps) {
  const displayName = getPlaceName(name, useLanguage());
  return (
    <View>
      <AppText variant={variant} numberOfLines={numberOfLines}>
        {displayName}
      </AppText>
      {displayName !== name && (
        <AppText variant="caption" color="foregroundSubtle" numberOfLines={numberOfLines && 1}>
          {name}
        </AppText>
      )}
    </View>
  );
}
