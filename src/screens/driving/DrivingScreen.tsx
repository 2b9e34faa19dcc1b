import { Redirect } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationBlocked } from '../../components/LocationBlocked';
import { useScreenSize } from '../../components/ScreenSize';
import { useBottomPadding } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { selectLocationAccess } from '../../store/location/locationSlice';
import { selectRecord } from '../../store/records/recordsSlice';
import { selectCard, selectTrip } from '../../store/trip/tripSlice';
import { spacing } from '../../theme';
import { DrivingBanners } from './DrivingBanners';
import { PlaceCard } from './PlaceCard';
import { RoadAhead } from './RoadAhead';
import { StatusStrip } from './StatusStrip';
import { TripControls } from './TripControls';
import { useDrivingFeedback } from './useDrivingFeedback';

const LANDSCAPE_RAIL_WIDTH = 196;

function Radar() {
  const isBlocked = useAppSelector((state) => selectLocationAccess(state) !== 'available');
  const card = useAppSelector(selectCard);
  const { driving } = useStrings();
  if (isBlocked) {
    return (
      <ScrollView contentContainerStyle={styles.blocked}>
        <LocationBlocked title={driving.blockedTitle} body={driving.blockedBody} />
      </ScrollView>
    );
  }
  return (
    <>
      <DrivingBanners />
      <View style={styles.fill}>
        {card ? <PlaceCard key={card.place.placeId} card={card} /> : <RoadAhead />}
      </View>
    </>
  );
}

function Driving() {
  useDrivingFeedback();
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const { isLandscape } = useScreenSize();
  const screenStyle = {
    backgroundColor: colors.background,
    paddingTop: top + spacing.sm,
    paddingRight: right + spacing.md,
    paddingBottom: useBottomPadding(),
    paddingLeft: left + spacing.md,
  };
  return (
    <View style={[styles.screen, isLandscape && styles.landscapeScreen, screenStyle]}>
      <View style={isLandscape && styles.rail}>
        <StatusStrip isVertical={isLandscape} />
        {isLandscape && <TripControls />}
      </View>
      <View style={styles.radar}>
        <Radar />
      </View>
      {!isLandscape && <TripControls />}
    </View>
  );
}

/** When the trip ends its summary replaces this screen; with no trip to show, Home does. */
export function DrivingScreen() {
  const activeTripId = useAppSelector((state) => selectTrip(state)?.id);
  const [tripId = ''] = useState(activeTripId);
  const hasRecord = useAppSelector((state) => Boolean(selectRecord(state, tripId)));
  if (activeTripId) return <Driving />;
  if (hasRecord)
    return <Redirect href={{ pathname: '/records/[id]/edit', params: { id: tripId } }} />;
  return <Redirect href="/" />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: 12 },
  landscapeScreen: { flexDirection: 'row', gap: spacing.md },
  rail: { width: LANDSCAPE_RAIL_WIDTH, justifyContent: 'space-between' },
  radar: { flex: 1, gap: spacing.sm },
  blocked: { flexGrow: 1 },
  fill: { flex: 1 },
});
