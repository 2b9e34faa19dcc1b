import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Divider, Icon, Panel, type IconName } from '../../components/ui';
import { formatOpeningText } from '../../domain/hours/formatOpeningText';
import {
  getOpeningStatus,
  getTodayHours,
  type OpeningPeriod,
} from '../../domain/hours/openingStatus';
import { MINUTES_PER_DAY } from '../../domain/hours/schedule';
import type { Place } from '../../domain/places/place';
import { getKoreanMidnight, type EpochMs } from '../../domain/time/koreanTime';
import { useNow } from '../../hooks/useNow';
import { useStrings } from '../../hooks/useStrings';
import type { Strings } from '../../i18n';
import { formatMinuteOfDay } from '../../i18n/formatNumbers';
import { spacing } from '../../theme';

const STATUS_COLORS = {
  open: 'positive',
  closed: 'destructive',
  unknown: 'foregroundSubtle',
} as const;

/** The provider's ways of writing "no closed days". */
const NEVER_CLOSED_PATTERN = /^(연중 ?(무휴|개방)|무휴|없음)$/;

interface Row {
  icon: IconName;
  text: string;
  caption?: string;
  trailing?: ReactNode;
}

function describeToday(periods: readonly OpeningPeriod[], strings: Strings['placeDetail']): string {
  if (periods.length === 0) return strings.closedToday;
  if (periods.some(({ openMinute, closeMinute }) => closeMinute - openMinute >= MINUTES_PER_DAY))
    return strings.openAllDay;
  const ranges = periods.map(
    ({ openMinute, closeMinute }) =>
      `${formatMinuteOfDay(openMinute)}–${formatMinuteOfDay(closeMinute)}`,
  );
  return strings.today(ranges.join(', '));
}

function getHoursRow(place: Place, now: EpochMs, { placeDetail }: Strings): Row {
  const providerText = formatOpeningText(place.openInfo);
  if (!providerText) return { icon: 'time-outline', text: placeDetail.noHours };
  const status = getOpeningStatus(place, now);
  const periods = getTodayHours(place, now);
  // A text that is one plain range would only repeat today's hours.
  const isPlainRange = periods?.length === 1 && /^[\d:\s~–-]+$/.test(providerText);
  return {
    icon: 'time-outline',
    text: periods ? describeToday(periods, placeDetail) : placeDetail.hours,
    caption: isPlainRange ? undefined : providerText,
    trailing: (
      <AppText variant="label" color={STATUS_COLORS[status]}>
        {placeDetail.statuses[status]}
      </AppText>
    ),
  };
}

function listDateRows(
  { marketDays, festivalStart, festivalEnd, closedInfo }: Place,
  { placeDetail, format }: Strings,
): Row[] {
  const rows: Row[] = [];
  if (marketDays?.length) {
    const lastDigits = [...new Set(marketDays.map((day) => day % 10))];
    rows.push({ icon: 'calendar-outline', text: placeDetail.marketDays(lastDigits) });
  }
  if (festivalStart && festivalEnd) {
    const dates = [festivalStart, festivalEnd].map((date) =>
      format.monthDay(getKoreanMidnight(date)),
    );
    rows.push({ icon: 'calendar-outline', text: [...new Set(dates)].join(' – ') });
  }
  const closedText = formatOpeningText(closedInfo ?? '');
  if (NEVER_CLOSED_PATTERN.test(closedText)) {
    rows.push({ icon: 'checkmark-circle-outline', text: placeDetail.neverClosed });
  } else if (closedText) {
    rows.push({ icon: 'moon-outline', text: placeDetail.closedDays, caption: closedText });
  }
  return rows;
}

/** Today's hours first, then the provider's own words. */
export function OpeningPanel({ place }: { place: Place }) {
  const strings = useStrings();
  const rows = [getHoursRow(place, useNow(), strings), ...listDateRows(place, strings)];
  return (
    <Panel style={styles.panel}>
      {rows.map(({ icon, text, caption, trailing }, index) => (
        <Fragment key={text}>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            <Icon name={icon} size={22} color="foregroundSubtle" />
            <View style={styles.text}>
              <View style={styles.titleLine}>
                <AppText>{text}</AppText>
                {trailing}
              </View>
              {caption && (
                <AppText selectable variant="caption" color="foregroundSubtle">
                  {caption}
                </AppText>
              )}
            </View>
          </View>
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', gap: 12, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
