import { useEffect, useState } from 'react';

import { SECOND_MS, type EpochMs } from '../domain/time/koreanTime';
import { useServices } from './useServices';

const TICK_INTERVAL_MS = 30 * SECOND_MS;

/** The time for text that changes by the minute, such as "Open now". */
export function useNow(): EpochMs {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
