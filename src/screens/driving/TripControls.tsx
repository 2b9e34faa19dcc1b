import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Dialog, IconButton } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsInDoubleTapWindow } from '../../hooks/useIsInDoubleTapWindow';
import { useStrings } from '../../hooks/useStrings';
import { endTrip } from '../../store/trip/tripThunks';
import { spacing } from '../../theme';

export function TripControls() {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { driving, common } = useStrings();
  const [isConfirming, setIsConfirming] = useState(false);
  // End trip appears where Start was.
  const isInDoubleTapWindow = useIsInDoubleTapWindow();
  const end = useAsyncAction(async () => {
    setIsConfirming(false);
    await dispatch(endTrip());
  }, common.writeFailed);

  return (
    <View style={styles.controls}>
      <IconButton
        icon="map-outline"
        label={driving.showMap}
        onPress={() => router.dismissTo('/')}
      />
      <Button
        variant="secondary"
        size="regular"
        label={driving.endTrip}
        isLoading={end.isRunning}
        isDisabled={isInDoubleTapWindow}
        onPress={() => setIsConfirming(true)}
        style={styles.endButton}
      />
      <Dialog
        isVisible={isConfirming}
        title={driving.endTitle}
        body={driving.endBody}
        cancelLabel={driving.keepDriving}
        onCancel={() => setIsConfirming(false)}
      >
        <Button label={driving.endConfirm} onPress={() => end.run()} />
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  endButton: { flex: 1, borderRadius: 24 },
});
