import { NO_STORE } from '@capazo/core/analytics';
import { RECEIPT_STATES } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { STATE_LOOKS } from '@/components/receipt/StateTag';
import { useKindOptions } from '@/components/receipt/useKindOptions';
import { IconBox, StoreMonogram, type Option } from '@/components/ui';
import { useCategoryOptions } from '@/hooks/useCategoryOptions';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectStoresById } from '@/store';
import { selectVisitedStoreIds } from '@/store/history/selectors';

export const CHOICE_FILTERS = ['storeId', 'kind', 'state', 'categoryId'] as const;
export type ChoiceFilter = (typeof CHOICE_FILTERS)[number];

export const OPTION_ICON = 36;

/** What each filter can be set to. */
export function useFilterOptions(): Record<ChoiceFilter, Option<string>[]> {
  const { t } = useTranslation();
  const stores = useFocusedSelector(selectStoresById);
  const visited = useFocusedSelector(selectVisitedStoreIds);
  return {
    storeId: [...visited, NO_STORE].map((value) => ({
      value,
      label: stores[value]?.name ?? t('common.unknownStore'),
      leading: <StoreMonogram store={stores[value]} size={OPTION_ICON} />,
    })),
    kind: useKindOptions(),
    state: RECEIPT_STATES.map((value) => ({
      value,
      label: t(`receipt.states.${value}`),
      leading: <IconBox {...STATE_LOOKS[value]} size={OPTION_ICON} />,
    })),
    categoryId: useCategoryOptions(),
  };
}
