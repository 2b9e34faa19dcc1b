import { StyleSheet, View } from 'react-native';

import { CoverImage } from '../../components/journal/CoverImage';
import { Section } from '../../components/journal/Section';
import { AppText, Banner, Button, IconButton, Panel } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { selectPermissions } from '../../store/location/locationSlice';
import { requestPermission } from '../../store/location/locationUpdates';
import { spacing } from '../../theme';

const PREVIEW_ASPECT_RATIO = 16 / 9;

interface CoverFieldProps {
  uri: string | null;
  onChange: (uri: string | null) => void;
}

export function CoverField({ uri, onChange }: CoverFieldProps) {
  const dispatch = useAppDispatch();
  const { photoLibrary, permissions } = useServices();
  const { editor, record } = useStrings().journal;
  const status = useAppSelector((state) => selectPermissions(state).photoLibrary);

  const pickCover = useAsyncAction(async () => {
    if (status === 'undetermined') {
      await dispatch(requestPermission('photoLibrary'));
      if ((await permissions.getState()).photoLibrary !== 'granted') return;
    }
    const pickedUri = await photoLibrary.pickPhoto();
    if (pickedUri) onChange(pickedUri);
  }, editor.coverFailed);
  const openSettings = useAsyncAction(() => permissions.openAppSettings(), editor.settingsFailed);

  return (
    <Section title={editor.coverLabel}>
      {uri && (
        <Panel>
          <CoverImage uri={uri} label={record.cover} aspectRatio={PREVIEW_ASPECT_RATIO} />
          <View style={styles.remove}>
            <IconButton icon="close" label={editor.removeCover} onPress={() => onChange(null)} />
          </View>
        </Panel>
      )}
      <Button
        variant="secondary"
        icon="images-outline"
        label={uri ? editor.changeCover : editor.chooseCover}
        isLoading={pickCover.isRunning}
        isDisabled={status === 'denied'}
        onPress={() => pickCover.run()}
      />
      {status === 'denied' && (
        <Banner
          icon="lock-closed-outline"
          message={editor.coverDenied}
          action={{ label: editor.openSettings, onPress: () => openSettings.run() }}
        />
      )}
      {status !== 'denied' && !uri && (
        <AppText variant="caption" color="foregroundSubtle">
          {editor.coverHint}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
