import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ComponentType } from 'react';

import type { TripRecord } from '../../domain/trips/tripRecord';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useStrings } from '../../hooks/useStrings';
import { selectRecord } from '../../store/records/recordsSlice';
import { loadRecord } from '../../store/records/recordThunks';
import { NotFound } from '../NotFound';
import { Screen } from '../ui';

interface RecordLoaderProps {
  Content: ComponentType<{ record: TripRecord }>;
}

/** Renders `Content` with the record that the route's `id` parameter names. */
export function RecordLoader({ Content }: RecordLoaderProps) {
  const dispatch = useAppDispatch();
  const strings = useStrings();
  const { id: tripId } = useLocalSearchParams<{ id: string }>();
  const storedRecord = useAppSelector((state) => selectRecord(state, tripId));

  useEffect(() => void dispatch(loadRecord(tripId)), [dispatch, tripId]);

  // A deleted record stays on screen while the screen closes, in place of a flash of NotFound.
  const [record, setRecord] = useState(storedRecord);
  if (storedRecord && storedRecord !== record) setRecord(storedRecord);

  if (record?.trip.id === tripId) return <Content key={tripId} record={record} />;
  if (storedRecord === null) return <NotFound body={strings.journal.record.notFound} />;
  return <Screen title="" />;
}
