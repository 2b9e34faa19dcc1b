import { Button, LabelledSection, SegmentedControl } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { selectSettings } from '../../store/settings/settingsSlice';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';

export function VoiceSettings() {
  const strings = useStrings().settings;
  const language = useLanguage();
  const { speech } = useServices();
  const { voiceDefault, volume } = useAppSelector(selectSettings);
  const saveSettings = useSettingsUpdate();
  const voiceTest = useAsyncAction(
    () => speech.speak([{ text: strings.testSentence, language }], volume),
    strings.testFailed,
  );

  return (
    <>
      <LabelledSection label={strings.voiceDefault}>
        <SegmentedControl
          label={strings.voiceDefault}
          options={[
            { value: true, label: strings.on },
            { value: false, label: strings.off },
          ]}
          value={voiceDefault}
          onChange={(value) => saveSettings({ voiceDefault: value })}
        />
      </LabelledSection>
      <LabelledSection label={strings.volume} note={strings.bluetoothTip}>
        <SegmentedControl
          label={strings.volume}
          options={[
            { value: 0.4, label: strings.volumeLevels.low },
            { value: 0.7, label: strings.volumeLevels.medium },
            { value: 1, label: strings.volumeLevels.high },
          ]}
          value={volume}
          onChange={(value) => saveSettings({ volume: value })}
        />
        <Button
          variant="secondary"
          size="regular"
          icon="volume-high-outline"
          label={strings.testVoice}
          isLoading={voiceTest.isRunning}
          onPress={() => voiceTest.run()}
        />
      </LabelledSection>
    </>
  );
}
