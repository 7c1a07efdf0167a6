import { CATEGORY_KEYS, type CategoryKey } from '@capazo/core/categories';

import { CategoryIcon, type Option } from '@/components/ui';

import { useFormat } from './useFormat';

/** The 22 categories, ready for an OptionSheet or OptionList. */
export function useCategoryOptions(): Option<CategoryKey>[] {
  const format = useFormat();
  return CATEGORY_KEYS.map((key) => ({
    value: key,
    label: format.category(key),
    leading: <CategoryIcon category={key} size={36} />,
  }));
}
