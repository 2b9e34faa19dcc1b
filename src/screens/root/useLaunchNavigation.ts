import { usePathname, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { placeToOpenChanged } from '../../store/app/appSlice';
import { selectTrip } from '../../store/trip/tripSlice';

/** Opens the active trip on launch, and a place when its notification is tapped. */
export function useLaunchNavigation(): void {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const hasTrip = useAppSelector((state) => selectTrip(state) !== null);
  const placeId = useAppSelector((state) => state.app.placeIdToOpen);
  const [shouldResumeTrip] = useState(hasTrip && pathname === '/');

  useEffect(() => {
    if (shouldResumeTrip) router.navigate('/drive');
  }, [router, shouldResumeTrip]);

  useEffect(() => {
    if (placeId === null) return;
    dispatch(placeToOpenChanged(null));
    router.navigate({ pathname: '/place/[placeId]', params: { placeId } });
  }, [dispatch, placeId, router]);
}
