import { usefulSuggestions, type Comparison } from '@capazo/core/compare';
import type { Product } from '@capazo/core/entities';
import { memo } from 'react';

import { Rise } from '@/components/ui';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useStoreLookup } from '@/hooks/useStoreLookup';
import { selectMergeSuggestions } from '@/store/compare/selectors';

import { SuggestionCard } from './SuggestionCard';
import { usePriceWords } from './usePriceWords';

/** Offers the merges that would add to the comparison. */
export const CompareSuggestions = memo(function CompareSuggestions({
  comparison,
}: {
  comparison: Comparison;
}) {
  const lookUp = useStoreLookup();
  const words = usePriceWords(comparison.currency);
  const suggestions = usefulSuggestions(useFocusedSelector(selectMergeSuggestions), comparison);
  if (suggestions.length === 0) return null;

  const describe = (product: Product) => {
    const last = comparison.recent.get(product)?.[0];
    return last && `${lookUp(last.receipt.storeId).name} · ${words.printed(last.line)}`;
  };
  return (
    <Rise>
      <SuggestionCard suggestions={suggestions} describe={describe} />
    </Rise>
  );
});
