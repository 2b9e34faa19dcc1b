import { StyleSheet, View } from 'react-native';

import { CoverImage } from '../../components/journal/CoverImage';
import { Section } from '../../components/journal/Section';
import { AppText, Banner, Button, IconButton, Panel } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { spacing } from '../../theme';
import type { DraftState } from './useJournalDraft';

const PREVIEW_ASPECT_RATIO = 16 / 9;

export function CoverField({ draft }: { draft: DraftState }) {
  const { permissions } = useServices();
  const strings = useStrings();
  const { editor, record } = strings.journal;
  const { coverUri, removeCover } = draft;
  const { pickCover, isPicking, isDenied } = draft.coverPicker;
  const openSettings = useAsyncAction(() => permissions.openAppSettings(), editor.settingsFailed);

  return (
    <Section title={editor.coverLabel}>
      {coverUri && (
        <Panel>
          <CoverImage uri={coverUri} label={record.cover} aspectRatio={PREVIEW_ASPECT_RATIO} />
          <View style={styles.remove}>
            <IconButton icon="close" label={editor.removeCover} onPress={removeCover} />
          </View>
        </Panel>
      )}
      <Button
        variant="secondary"
        icon="images-outline"
        label={coverUri ? editor.changeCover : editor.chooseCover}
        isLoading={isPicking}
        isDisabled={isDenied}
        onPress={pickCover}
      />
      {isDenied && (
        <Banner
          icon="lock-closed-outline"
          message={editor.coverDenied}
          action={{ label: strings.permissions.openSettings, onPress: () => openSettings.run() }}
        />
      )}
      {!isDenied && !coverUri && (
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
