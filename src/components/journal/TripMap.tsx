import { memo, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getBoundsCenter, getLinesBounds, mergeBounds } from '../../domain/geo/bounds';
import { getBoundsAround } from '../../domain/geo/distance';
import { toPosition } from '../../domain/geo/types';
import { splitTrackAtGaps } from '../../domain/trips/track';
import type { TrackPoint } from '../../domain/trips/trackPoint';
import type { Visit } from '../../domain/trips/trip';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import { AppText, Button, Icon, Panel } from '../ui';
import { StopNumber } from './StopNumber';
import type { TrackState } from './useTrack';

/** A trip that barely moved is still shown with its surroundings. */
const MIN_RADIUS_M = 1500;
const PADDING = { top: 28, right: 28, bottom: 28, left: 28 };

function EndpointDot({ isFilled }: { isFilled: boolean }) {
  const { sunset, background } = useColors();
  const backgroundColor = isFilled ? sunset : background;
  return <View style={[styles.dot, { backgroundColor, borderColor: sunset }]} />;
}

interface PathMapProps {
  points: readonly TrackPoint[];
  visits: readonly Visit[];
}

const PathMap = memo(function PathMap({ points, visits }: PathMapProps) {
  const { MapView } = useServices();
  const colors = useColors();
  const runs = useMemo(() => splitTrackAtGaps(points), [points]);
  const lines = useMemo(
    () => runs.filter((run) => run.length > 1).map((run) => run.map(toPosition)),
    [runs],
  );
  const start = runs[0]?.[0];
  const end = runs.at(-1)?.at(-1);
  if (!start || !end) return null;

  const bounds = getLinesBounds([...lines, visits.map(({ place }) => toPosition(place))]);
  const minBounds = getBoundsAround(bounds ? getBoundsCenter(bounds) : end, MIN_RADIUS_M);

  return (
    <MapView
      bounds={bounds ? mergeBounds(bounds, minBounds) : minBounds}
      padding={PADDING}
      lines={lines}
      lineColor={colors.sunset}
      markers={[
        { id: 'start', coordinate: start, element: <EndpointDot isFilled={false} /> },
        { id: 'end', coordinate: end, element: <EndpointDot isFilled /> },
        ...visits.map(({ place }, index) => ({
          id: place.placeId,
          coordinate: place,
          element: <StopNumber index={index} />,
        })),
      ]}
      isInteractive={false}
    />
  );
});

/** Stands where the track would be drawn: while it loads, when it is empty, and when it failed. */
export function TrackPlaceholder({ track }: { track: TrackState }) {
  const colors = useColors();
  const { common, journal } = useStrings();
  if (!track.points && !track.hasFailed) {
    return <ActivityIndicator aria-label={common.loading} color={colors.foregroundSubtle} />;
  }
  return (
    <View style={styles.placeholder}>
      <Icon name="map-outline" size={28} color="foregroundSubtle" />
      <AppText variant="caption" color="foregroundSubtle" align="center">
        {track.hasFailed ? journal.record.trackFailed : journal.record.noTrack}
      </AppText>
      {track.hasFailed && (
        <Button variant="secondary" size="regular" label={common.retry} onPress={track.reload} />
      )}
    </View>
  );
}

interface TripMapProps {
  track: TrackState;
  visits: readonly Visit[];
  height: number;
}

export function TripMap({ track, visits, height }: TripMapProps) {
  return (
    <Panel style={[styles.frame, { minHeight: height }]}>
      {track.points?.length ? (
        <PathMap points={track.points} visits={visits} />
      ) : (
        <TrackPlaceholder track={track} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  placeholder: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  dot: { width: 14, height: 14, borderRadius: radii.full, borderWidth: 3 },
});
