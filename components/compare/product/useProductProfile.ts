import { profileProduct, type ProductProfile } from '@capazo/core/compare';
import { useMemo } from 'react';

import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useToday } from '@/hooks/useToday';
import { selectCatalogue, selectCurrency, selectPurchases } from '@/store';

export function useProductProfile(id: string): ProductProfile | null {
  const purchases = useFocusedSelector(selectPurchases);
  const catalogue = useFocusedSelector(selectCatalogue);
  const currency = useFocusedSelector(selectCurrency);
  const today = useToday();
  return useMemo(
    () => profileProduct(id, purchases, catalogue, { currency, today }),
    [id, purchases, catalogue, currency, today],
  );
}
