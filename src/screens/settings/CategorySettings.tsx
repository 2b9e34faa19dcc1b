import { CATEGORY_ICONS } from '../../components/CategoryPill';
import { Banner, LabelledSection, RowGroup, SwitchRow } from '../../components/ui';
import { CATEGORIES, type Category } from '../../domain/places/place';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStrings } from '../../hooks/useStrings';
import { selectSettings } from '../../store/settings/settingsSlice';
import { CATEGORY_COLOR_NAMES } from '../../theme';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';

export function CategorySettings() {
  const strings = useStrings();
  const { categories } = useAppSelector(selectSettings);
  const saveSettings = useSettingsUpdate();

  function setCategoryEnabled(category: Category, isEnabled: boolean) {
    const otherCategories = categories.filter((other) => other !== category);
    saveSettings({ categories: isEnabled ? [...otherCategories, category] : otherCategories });
  }

  return (
    <LabelledSection label={strings.settings.categories}>
      <RowGroup>
        {CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            iconColor={CATEGORY_COLOR_NAMES[category]}
            label={strings.place.categories[category]}
            value={categories.includes(category)}
            onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
          />
        ))}
      </RowGroup>
      {categories.length === 0 && (
        <Banner icon="alert-circle" message={strings.settings.noCategories} />
      )}
    </LabelledSection>
  );
}
