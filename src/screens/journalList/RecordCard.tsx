import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverImage } from '../../components/journal/CoverImage';
import { getRecordTitle } from '../../components/journal/recordTitle';
import { RouteShields } from '../../components/journal/RouteShields';
import { AppText, Pill, Touchable, usePanelStyle } from '../../components/ui';
import { getDisplayedRouteIds } from '../../domain/journal/tripSummary';
import { CANVAS_SIZE, MAP_BOX } from '../../domain/poster/canvas';
import type { Journal, TripRecord } from '../../domain/trips/tripRecord';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { formatKm } from '../../i18n/formatNumbers';
import { radii, spacing } from '../../theme';

const COVER_ASPECT_RATIO = 16 / 9;
const PLACEHOLDER_ASPECT_RATIO = 18 / 7;
/** Crops the poster to its map, without its title and figures. */
const POSTER_CROP_ASPECT_RATIO = CANVAS_SIZE.width / MAP_BOX.height;
const MAX_SHIELD_COUNT = 2;

function RecordImage({ journal }: { journal: Journal | null }) {
  const { files } = useServices();
  const { record, poster } = useStrings().journal;
  if (journal?.coverUri) {
    const uri = files.getUri(journal.coverUri);
    return <CoverImage uri={uri} label={record.cover} aspectRatio={COVER_ASPECT_RATIO} />;
  }
  if (journal?.posterUri) {
    const uri = files.getUri(journal.posterUri);
    return <CoverImage uri={uri} label={poster.title} aspectRatio={POSTER_CROP_ASPECT_RATIO} />;
  }
  return <CoverImage uri={null} label="" aspectRatio={PLACEHOLDER_ASPECT_RATIO} />;
}

export const RecordCard = memo(function RecordCard({ record }: { record: TripRecord }) {
  const router = useRouter();
  const strings = useStrings();
  const panelStyle = usePanelStyle();
  const { trip, journal, visits } = record;
  const { list } = strings.journal;

  const title = getRecordTitle(record, strings);
  const summary = [
    strings.format.monthDay(trip.startedAt),
    `${formatKm(record.distanceKm)} km`,
    ...(visits.length > 0 ? [list.stopCount(visits.length)] : []),
  ].join(' · ');
  const routeNames = getDisplayedRouteIds(record).map(strings.common.routeName);
  const label = [title, summary, ...routeNames, ...(journal ? [] : [list.unsaved])].join(', ');
  const pathname = journal ? '/records/[id]' : '/records/[id]/edit';

  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate({ pathname, params: { id: trip.id } })}
      style={[panelStyle, styles.card]}
    >
      <RecordImage journal={journal} />
      {!journal && (
        <View style={[styles.status, { backgroundColor: panelStyle.backgroundColor }]}>
          <Pill icon="create-outline" label={list.unsaved} />
        </View>
      )}
      <View style={styles.caption}>
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="foregroundSubtle">
            {summary}
          </AppText>
        </View>
        <RouteShields record={record} maxCount={MAX_SHIELD_COUNT} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  status: { position: 'absolute', top: 12, left: 12, maxWidth: '90%', borderRadius: radii.full },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
});
