import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText, Headline } from '../../components/ui';
import type { Coordinate } from '../../domain/geo/types';
import { findNearestRoute } from '../../domain/roads/nearbyRoutes';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { formatDistance } from '../../i18n/formatNumbers';
import { selectRadar, selectTrip } from '../../store/trip/tripSlice';
import { MOTION_DURATION_MS, spacing } from '../../theme';
import { RadarMap } from './RadarMap';

function Message({ title, body }: { title: string; body: string }) {
  return (
    <View style={styles.message}>
      <Headline text={title} align="center" />
      <AppText color="foregroundSubtle" align="center" maxFontSizeMultiplier={1.4}>
        {body}
      </AppText>
    </View>
  );
}

function OffRoadsMessage({ position }: { position: Coordinate }) {
  const { roadNetwork } = useServices();
  const { driving, common } = useStrings();
  const nearest = useMemo(() => findNearestRoute(roadNetwork, position), [roadNetwork, position]);
  const nearestText =
    nearest &&
    driving.nearestRoute(common.routeName(nearest.routeId), formatDistance(nearest.distanceM));
  return (
    <Message
      title={driving.offRoadsTitle}
      body={[nearestText, driving.stillRecording].filter(Boolean).join('\n')}
    />
  );
}

/** What Driving shows between cards. */
export function RoadAhead() {
  const colors = useColors();
  const { driving } = useStrings();
  const radar = useAppSelector(selectRadar);
  const voiceOn = useAppSelector((state) => selectTrip(state)?.voiceOn);

  if (!radar?.position) {
    return (
      <View style={styles.waiting}>
        <ActivityIndicator size="large" color={colors.primaryForeground} />
        <Message title={driving.waitingTitle} body={driving.waitingBody} />
      </View>
    );
  }
  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.container}>
      <RadarMap radar={radar} position={radar.position} />
      {radar.road ? (
        <Message
          title={driving.idleTitle}
          body={voiceOn ? driving.idleBodyVoice : driving.idleBodySilent}
        />
      ) : (
        <OffRoadsMessage position={radar.position} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  waiting: { flex: 1, justifyContent: 'center', gap: spacing.lg },
  message: { gap: spacing.xs, paddingBottom: spacing.md },
});
