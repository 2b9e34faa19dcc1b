import { StyleSheet, View } from 'react-native';

import { getDurationMin } from '../../domain/journal/tripSummary';
import type { TripRecord } from '../../domain/trips/tripRecord';
import { useStrings } from '../../hooks/useStrings';
import { formatClockTime, formatHours, formatKm } from '../../i18n/formatNumbers';
import { spacing } from '../../theme';
import { AppText, Divider, Panel, Statistic } from '../ui';
import { RouteShields } from './RouteShields';

/** The distance, duration and stop count, over the date and the routes. */
export function TripFigures({ record }: { record: TripRecord }) {
  const { format, poster } = useStrings();
  const { startedAt, endedAt } = record.trip;
  const durationMin = getDurationMin(record);
  const stopCount = record.visits.length;
  const figures = [
    { value: formatKm(record.distanceKm), caption: poster.distance },
    durationMin < 60
      ? { value: String(durationMin), caption: poster.minutes }
      : { value: formatHours(durationMin), caption: poster.hours },
    { value: String(stopCount), caption: poster.stops(stopCount) },
  ];
  return (
    <Panel>
      <View style={styles.figures}>
        {figures.map((figure) => (
          <View key={figure.caption} style={styles.figure}>
            <Statistic {...figure} variant="headline" color="primaryForeground" align="center" />
          </View>
        ))}
      </View>
      <Divider />
      <View style={styles.footer}>
        <View>
          <AppText variant="label">{format.longDate(startedAt)}</AppText>
          <AppText isFigure variant="caption" color="foregroundSubtle">
            {formatClockTime(startedAt)} – {formatClockTime(endedAt ?? startedAt)}
          </AppText>
        </View>
        <RouteShields record={record} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  figure: { flexGrow: 1, minWidth: '25%' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
});
