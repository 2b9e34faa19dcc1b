import type { Category } from '../domain/places/place';
import { useStrings } from '../hooks/useStrings';
import { CATEGORY_COLOR_NAMES } from '../theme';
import { Pill, type IconName } from './ui';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  market: 'storefront',
  sunset: 'sunny',
  festival: 'sparkles',
  attraction: 'flag',
};

export function CategoryPill({ category }: { category: Category }) {
  const label = useStrings().place.categories[category];
  return (
    <Pill icon={CATEGORY_ICONS[category]} color={CATEGORY_COLOR_NAMES[category]} label={label} />
  );
}
