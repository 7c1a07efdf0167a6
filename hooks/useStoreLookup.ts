import type { Store } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { selectStoresById, useAppSelector } from '@/store';

/** Finds a store, and what to call it even where there is none. */
export function useStoreLookup(): (id: string | null) => { store?: Store; name: string } {
  const { t } = useTranslation();
  const stores = useAppSelector(selectStoresById);
  return (id) => {
    const store = id === null ? undefined : stores[id];
    return { store, name: store?.name ?? t('common.unknownStore') };
  };
}
