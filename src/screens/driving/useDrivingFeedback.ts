import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';

import { showSuccessToast } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { selectCollectedRouteIds } from '../../store/progress/progressSelectors';
import { selectCard } from '../../store/trip/tripSlice';

/** Keeps the screen awake, and marks a new card and a newly collected route. */
export function useDrivingFeedback(): void {
  const { device } = useServices();
  const { driving, common } = useStrings();

  useFocusEffect(
    useCallback(() => {
      device.setKeepAwake(true);
      return () => device.setKeepAwake(false);
    }, [device]),
  );

  const placeId = useAppSelector((state) => selectCard(state)?.place.placeId);
  useEffect(() => {
    if (placeId) device.playHaptic('impact');
  }, [device, placeId]);

  const collectedRouteIds = useAppSelector(selectCollectedRouteIds, shallowEqual);
  const knownRouteIds = useRef(collectedRouteIds);
  useEffect(() => {
    const newRouteId = collectedRouteIds.find(
      (routeId) => !knownRouteIds.current.includes(routeId),
    );
    knownRouteIds.current = collectedRouteIds;
    if (!newRouteId) return;
    device.playHaptic('success');
    showSuccessToast(driving.routeCollected(common.routeName(newRouteId)));
  }, [collectedRouteIds, device, driving, common]);
}
