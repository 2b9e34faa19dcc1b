import { useRouter } from 'expo-router';

import { Banner, Button } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStrings } from '../../hooks/useStrings';
import { selectUnsavedRecord } from '../../store/records/recordsSlice';
import { selectTrip } from '../../store/trip/tripSlice';

/** What the user left unfinished, and stored data that could not be read. */
export function TripNotices() {
  const router = useRouter();
  const { home, common } = useStrings();
  const trip = useAppSelector(selectTrip);
  const unsavedTripId = useAppSelector((state) => selectUnsavedRecord(state)?.trip.id);
  const hasUnreadableData = useAppSelector((state) => state.app.hasUnreadableData);
  return (
    <>
      {trip && (
        <Button
          icon="navigate"
          label={home.resumeTrip(common.routeName(trip.routeId))}
          onPress={() => router.navigate('/drive')}
        />
      )}
      {!trip && unsavedTripId && (
        <Banner
          icon="create-outline"
          color="primaryForeground"
          message={home.unsavedTrip}
          action={{
            label: home.review,
            onPress: () =>
              router.navigate({ pathname: '/records/[id]/edit', params: { id: unsavedTripId } }),
          }}
        />
      )}
      {hasUnreadableData && <Banner icon="warning-outline" message={common.unreadableData} />}
    </>
  );
}
