import { useCallback, useEffect, useState } from 'react';

import type { TrackPoint } from '../../domain/trips/trackPoint';
import type { TripRecord } from '../../domain/trips/tripRecord';
import { useAppDispatch } from '../../hooks/useAppStore';
import { loadTrack } from '../../store/records/recordThunks';

export interface TrackState {
  /** Null while the track loads, and after a failure. */
  points: TrackPoint[] | null;
  hasFailed: boolean;
  reload: () => void;
}

export function useTrack(record: TripRecord): TrackState {
  const dispatch = useAppDispatch();
  // Saving the journal replaces `record`, but never changes its track.
  const [initialRecord] = useState(record);
  const [points, setPoints] = useState<TrackPoint[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const reload = useCallback(() => {
    dispatch(loadTrack(initialRecord)).then(
      (loadedPoints) => {
        setPoints(loadedPoints);
        setHasFailed(false);
      },
      () => setHasFailed(true),
    );
  }, [dispatch, initialRecord]);
  useEffect(reload, [reload]);

  return { points, hasFailed, reload };
}
