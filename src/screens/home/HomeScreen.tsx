import { Redirect } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenSize } from '../../components/ScreenSize';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePosition } from '../../hooks/usePosition';
import { selectLocationAccess } from '../../store/location/locationSlice';
import { selectSettings } from '../../store/settings/settingsSlice';
import { HomeMap } from './HomeMap';
import { HomeMenu } from './HomeMenu';
import { RoadPicker } from './RoadPicker';
import { RoadSheet, RoadSidePanel } from './RoadSheet';

const SHEET_HEIGHT_SHARE = 0.47;

/** Keeps the button of the blocked state in view on a short screen. */
const BLOCKED_SHEET_MIN_HEIGHT = 340;

function Home() {
  const position = usePosition();
  const [areTilesUnavailable, setAreTilesUnavailable] = useState(false);
  const isBlocked = useAppSelector((state) => selectLocationAccess(state) !== 'available');
  const { height, isLandscape } = useScreenSize();
  const sheetHeight = Math.max(
    Math.round(height * SHEET_HEIGHT_SHARE),
    isBlocked ? BLOCKED_SHEET_MIN_HEIGHT : 0,
  );
  const picker = (
    <RoadPicker
      position={position}
      isBlocked={isBlocked}
      areTilesUnavailable={areTilesUnavailable}
    />
  );
  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        <HomeMap
          position={position}
          sheetHeight={isLandscape ? 0 : sheetHeight}
          onTilesUnavailable={setAreTilesUnavailable}
        />
        <HomeMenu />
      </View>
      {isLandscape ? (
        <RoadSidePanel>{picker}</RoadSidePanel>
      ) : (
        <RoadSheet collapsedHeight={sheetHeight}>{picker}</RoadSheet>
      )}
    </View>
  );
}

export function HomeScreen() {
  const isOnboarded = useAppSelector((state) => selectSettings(state).isOnboarded);
  return isOnboarded ? <Home /> : <Redirect href="/onboarding" />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  map: { flex: 1 },
});
