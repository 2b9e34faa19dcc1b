import { useRouter } from 'expo-router';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Visit } from '../../domain/trips/trip';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStrings } from '../../hooks/useStrings';
import { formatClockTime } from '../../i18n/formatNumbers';
import { radii, spacing } from '../../theme';
import { PlaceName } from '../PlaceName';
import { PlacePhoto } from '../PlacePhoto';
import { AppText, Divider, Icon, Panel, Touchable } from '../ui';
import { StopNumber } from './StopNumber';

function StopRow({ visit: { place, at }, index }: { visit: Visit; index: number }) {
  const router = useRouter();
  const openPlace = () =>
    router.navigate({ pathname: '/place/[placeId]', params: { placeId: place.placeId } });
  const hasLargeText = useHasLargeText();
  const time = (
    <AppText isFigure variant="caption" color="foregroundSubtle" maxFontSizeMultiplier={1.2}>
      {formatClockTime(at)}
    </AppText>
  );
  return (
    <Touchable onPress={openPlace} style={styles.row}>
      <View aria-hidden>
        <PlacePhoto place={place} iconSize={22} style={styles.photo} />
        <View style={styles.number}>
          <StopNumber index={index} />
        </View>
      </View>
      <View style={styles.name}>
        <PlaceName name={place.name} variant="bodyStrong" numberOfLines={2} />
        {hasLargeText && time}
      </View>
      {!hasLargeText && time}
      <Icon name="chevron-forward" size={16} color="foregroundSubtle" />
    </Touchable>
  );
}

export const StopList = memo(function StopList({ visits }: { visits: readonly Visit[] }) {
  const strings = useStrings();
  return (
    <Panel>
      {visits.length === 0 && (
        <View style={styles.row}>
          <Icon name="flag-outline" color="foregroundSubtle" />
          <AppText variant="caption" color="foregroundSubtle" style={styles.name}>
            {strings.journal.record.noStops}
          </AppText>
        </View>
      )}
      {visits.map((visit, index) => (
        <Fragment key={visit.place.placeId}>
          {index > 0 && <Divider />}
          <StopRow visit={visit} index={index} />
        </Fragment>
      ))}
    </Panel>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 12 },
  photo: { width: 56, height: 56, borderRadius: radii.md },
  number: { position: 'absolute', top: -6, left: -6 },
  name: { flex: 1, marginLeft: spacing.xs },
});
