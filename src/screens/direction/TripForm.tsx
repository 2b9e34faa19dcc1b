import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner, Button, Footer, SwitchRow } from '../../components/ui';
import { getDistanceM } from '../../domain/geo/distance';
import type { Route } from '../../domain/roads/routeCatalogue';
import { getRouteEndpoints } from '../../domain/roads/routeGeometry';
import type { Direction } from '../../domain/trips/trip';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { selectPosition } from '../../store/location/locationSlice';
import { selectSettings } from '../../store/settings/settingsSlice';
import { selectTrip } from '../../store/trip/tripSlice';
import { endTrip, startTrip } from '../../store/trip/tripThunks';
import { spacing } from '../../theme';
import { DirectionOptions } from './DirectionOptions';

/** Nearer than this to the route's far end, there is little road left to drive toward it. */
const NEAR_END_DISTANCE_M = 20_000;

function useDefaultDirection({ routeId }: Route): Direction {
  const { end } = getRouteEndpoints(useServices().roadNetwork, routeId);
  const position = useAppSelector(selectPosition);
  return position && getDistanceM(position, end) < NEAR_END_DISTANCE_M ? 'reverse' : 'forward';
}

/** `header` scrolls with the options, and Start stays pinned below them. */
export function TripForm({ route, header }: { route: Route; header: ReactNode }) {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { direction: strings, common } = useStrings();
  const [direction, setDirection] = useState(useDefaultDirection(route));
  const [voiceOn, setVoiceOn] = useState(
    useAppSelector((state) => selectSettings(state).voiceDefault),
  );
  // Read once, so that the trip which Start creates does not appear as another trip.
  const [otherTrip] = useState(useAppSelector(selectTrip));

  const start = useAsyncAction(async () => {
    if (otherTrip) await dispatch(endTrip());
    await dispatch(startTrip({ routeId: route.routeId, direction, voiceOn }));
    device.playHaptic('impact');
    router.replace('/drive');
  }, common.writeFailed);

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.options}>
        {header}
        {otherTrip && (
          <Banner
            icon="car-outline"
            message={strings.otherTrip(common.routeName(otherTrip.routeId))}
          />
        )}
        <DirectionOptions route={route} value={direction} onChange={setDirection} />
        <SwitchRow
          icon="volume-high-outline"
          label={strings.voice}
          value={voiceOn}
          onChange={setVoiceOn}
        />
      </ScrollView>
      <Footer>
        {otherTrip && <Button label={strings.resume} onPress={() => router.dismissTo('/drive')} />}
        <Button
          variant={otherTrip ? 'secondary' : 'primary'}
          label={otherTrip ? strings.endAndStart : strings.start}
          isLoading={start.isRunning}
          onPress={() => start.run()}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
