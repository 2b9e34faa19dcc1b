import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { ActivityIndicator, SectionList, StyleSheet } from 'react-native';

import { EmptyList } from '../../components/EmptyList';
import { AppText, Banner, IconButton, Screen, useBottomPadding } from '../../components/ui';
import { groupByMonth } from '../../domain/journal/groupByMonth';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import { RecordCard } from './RecordCard';
import { useRecordPages } from './useRecordPages';

/** In screen heights. Each card holds a decoded image, so fewer stay mounted than by default. */
const RENDER_WINDOW_SIZE = 7;

export function JournalListScreen() {
  const router = useRouter();
  const colors = useColors();
  const { common, format, journal } = useStrings();
  const paddingBottom = useBottomPadding();
  const hasUnreadableData = useAppSelector((state) => state.app.hasUnreadableData);
  const { records, hasMore, loadMore } = useRecordPages();
  const sections = useMemo(() => groupByMonth(records), [records]);

  return (
    <Screen
      title={journal.list.title}
      headerAction={
        <IconButton
          icon="grid-outline"
          label={journal.list.collection}
          onPress={() => router.navigate('/collection')}
        />
      }
    >
      <SectionList
        testID="record-list"
        sections={sections}
        keyExtractor={(record) => record.trip.id}
        renderItem={({ item }) => <RecordCard record={item} />}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="label" color="foregroundSubtle" style={styles.month}>
            {format.yearMonth(section.at)}
          </AppText>
        )}
        stickySectionHeadersEnabled={false}
        windowSize={RENDER_WINDOW_SIZE}
        onEndReached={loadMore}
        ListHeaderComponent={
          hasUnreadableData ? (
            <Banner icon="warning-outline" message={common.unreadableData} />
          ) : null
        }
        ListEmptyComponent={
          hasMore ? null : (
            <EmptyList
              icon="book-outline"
              title={journal.list.emptyTitle}
              body={journal.list.emptyBody}
              privacyNote={journal.list.privacyNote}
            />
          )
        }
        ListFooterComponent={
          hasMore ? (
            <ActivityIndicator aria-label={common.loading} color={colors.foregroundSubtle} />
          ) : null
        }
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md },
  month: { paddingVertical: spacing.sm },
});
