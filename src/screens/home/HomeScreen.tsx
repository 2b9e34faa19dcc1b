import { Redirect } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePosition } from '../../hooks/usePosition';
import { selectSettings } from '../../store/settings/settingsSlice';
import { HomeMap } from './HomeMap';
import { HomeMenu } from './HomeMenu';
import { RoadPicker } from './RoadPicker';
import { RoadSheet } from './RoadSheet';

const SHEET_HEIGHT_SHARE = 0.47;

function Home() {
  const position = usePosition();
  const [areTilesUnavailable, setAreTilesUnavailable] = useState(false);
  const { size, onLayout } = useLayoutSize();
  const sheetHeight = Math.round(size.height * SHEET_HEIGHT_SHARE);
  return (
    <View style={styles.screen} onLayout={onLayout}>
      <HomeMap
        position={position}
        sheetHeight={sheetHeight}
        onTilesUnavailable={setAreTilesUnavailable}
      />
      <HomeMenu isCompact={size.width < 370} />
      <RoadSheet collapsedHeight={sheetHeight}>
        <RoadPicker position={position} areTilesUnavailable={areTilesUnavailable} />
      </RoadSheet>
    </View>
  );
}

export function HomeScreen() {
  const isOnboarded = useAppSelector((state) => selectSettings(state).isOnboarded);
  return isOnboarded ? <Home /> : <Redirect href="/onboarding" />;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
