import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectHasUnreadRecords, selectListedRecords } from '../../store/records/recordsSlice';
import { loadNextRecordPage } from '../../store/records/recordThunks';

const INITIAL_RECORD_COUNT = 10;

export function useRecordPages() {
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectListedRecords);
  const hasMore = useAppSelector(selectHasUnreadRecords);
  const [requestedCount, setRequestedCount] = useState(INITIAL_RECORD_COUNT);

  // Runs again after each page, so that a page of unreadable records does not end the list.
  useEffect(() => {
    if (hasMore && records.length < requestedCount) void dispatch(loadNextRecordPage());
  }, [dispatch, hasMore, records, requestedCount]);

  return { records, hasMore, loadMore: () => setRequestedCount(records.length + 1) };
}
