import { LabelledSection, SegmentedControl } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStrings } from '../../hooks/useStrings';
import { selectSettings } from '../../store/settings/settingsSlice';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';

export function AppearanceSettings() {
  const strings = useStrings().settings;
  const { theme, language } = useAppSelector(selectSettings);
  const saveSettings = useSettingsUpdate();
  return (
    <>
      <LabelledSection label={strings.theme}>
        <SegmentedControl
          label={strings.theme}
          options={[
            { value: 'system', label: strings.system },
            { value: 'light', label: strings.light },
            { value: 'dark', label: strings.dark },
          ]}
          value={theme}
          onChange={(value) => saveSettings({ theme: value })}
        />
      </LabelledSection>
      <LabelledSection label={strings.language}>
        <SegmentedControl
          label={strings.language}
          options={[
            { value: 'system', label: strings.system },
            { value: 'ko', label: strings.languageNames.ko },
            { value: 'en', label: strings.languageNames.en },
          ]}
          value={language}
          onChange={(value) => saveSettings({ language: value })}
        />
      </LabelledSection>
    </>
  );
}
