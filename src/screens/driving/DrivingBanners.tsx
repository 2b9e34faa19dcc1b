import { PermissionBanner } from '../../components/PermissionBanner';
import { Banner } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStrings } from '../../hooks/useStrings';
import { selectDataStatus } from '../../store/places/placeSelectors';

export function DrivingBanners() {
  const { driving } = useStrings();
  const dataStatus = useAppSelector(selectDataStatus);
  const isCheckpointFailing = useAppSelector((state) => state.trip.isCheckpointFailing);
  return (
    <>
      {isCheckpointFailing && (
        <Banner icon="warning-outline" color="destructive" message={driving.checkpointFailing} />
      )}
      {dataStatus !== 'online' && (
        <Banner icon="cloud-offline-outline" message={driving.dataStatuses[dataStatus]} />
      )}
      <PermissionBanner isDriving />
    </>
  );
}
