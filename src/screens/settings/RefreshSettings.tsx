import { useState } from 'react';

import { Banner, Button, LabelledSection } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePositionUpdates } from '../../hooks/usePosition';
import { useStrings } from '../../hooks/useStrings';
import { formatClockTime } from '../../i18n/formatNumbers';
import { refreshAreas } from '../../store/places/areaThunks';
import { selectSettings } from '../../store/settings/settingsSlice';

const RESULT_APPEARANCES = {
  done: { icon: 'checkmark-circle', color: 'positive' },
  failed: { icon: 'cloud-offline-outline', color: 'destructive' },
  noLocation: { icon: 'location-outline', color: 'market' },
} as const;

export function RefreshSettings() {
  const dispatch = useAppDispatch();
  const { settings: strings, format } = useStrings();
  const { lastRefresh } = useAppSelector(selectSettings);
  const [result, setResult] = useState<keyof typeof RESULT_APPEARANCES | null>(null);
  // Keeps current the position whose area `refreshAreas` requests.
  usePositionUpdates();

  const refresh = useAsyncAction(async () => {
    setResult(null);
    setResult(await dispatch(refreshAreas()));
  }, strings.refreshResults.failed);

  const lastRefreshText =
    lastRefresh === null
      ? strings.neverRefreshed
      : strings.lastRefresh(format.monthDay(lastRefresh), formatClockTime(lastRefresh));

  return (
    <LabelledSection label={strings.placeData} note={lastRefreshText}>
      <Button
        variant="secondary"
        size="regular"
        icon="refresh"
        label={refresh.isRunning ? strings.refreshing : strings.refresh}
        isLoading={refresh.isRunning}
        onPress={() => refresh.run()}
      />
      {result && (
        <Banner {...RESULT_APPEARANCES[result]} message={strings.refreshResults[result]} />
      )}
    </LabelledSection>
  );
}
