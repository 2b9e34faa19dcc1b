import { StyleSheet, View } from 'react-native';

import type { TripRecord } from '../../domain/trips/tripRecord';
import { useColors } from '../../hooks/useTheme';
import { radii } from '../../theme';
import { Poster, POSTER_ASPECT_RATIO } from '../poster/Poster';
import type { TrackState } from './useTrack';

interface FramedPosterProps {
  record: TripRecord;
  track: TrackState;
  title: string;
  width: number;
}

/** The poster with a hairline round it, which holds its size while the track loads. */
export function FramedPoster({ track, width, ...posterProps }: FramedPosterProps) {
  const colors = useColors();
  const size = { width, height: width / POSTER_ASPECT_RATIO };
  return (
    <View style={[styles.frame, size, { backgroundColor: colors.surfaceRaised }]}>
      {track.points && <Poster {...posterProps} track={track.points} width={width} />}
      <View style={[styles.outline, { borderColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.sm, overflow: 'hidden' },
  outline: { position: 'absolute', inset: 0, borderRadius: radii.sm, borderWidth: 1 },
});
