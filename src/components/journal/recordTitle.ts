import { getFirstRouteId } from '../../domain/journal/tripSummary';
import type { TripRecord } from '../../domain/trips/tripRecord';
import type { Strings } from '../../i18n';

export function getDefaultTitle(record: TripRecord, strings: Strings): string {
  return strings.journal.defaultTitle(record.trip.startedAt, getFirstRouteId(record));
}

export function getRecordTitle(record: TripRecord, strings: Strings): string {
  return record.journal?.title ?? getDefaultTitle(record, strings);
}
