import { filtersSchema, findHits, type Filters } from '@capazo/core/history';
import { useCallback, useMemo, useState } from 'react';

import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectCatalogue, selectReceipts } from '@/store';

import { useSearchIndex } from './useSearchIndex';

export const HISTORY_VIEWS = ['receipts', 'products'] as const;

export interface HistoryQuery {
  view: (typeof HISTORY_VIEWS)[number];
  text: string;
  filters: Filters;
}

const queryOf = (params: object | undefined): HistoryQuery => ({
  view: 'receipts',
  text: '',
  filters: filtersSchema.parse(params ?? {}),
});

/** What History is asked to show, and the receipts that answer it. */
export function useHistoryQuery(params: object | undefined) {
  const [query, setQuery] = useState(() => queryOf(params));
  // A link from a chart replaces the whole query, or the sum would not be the figure tapped.
  const [openedWith, setOpenedWith] = useState(params);
  if (openedWith !== params) {
    setOpenedWith(params);
    setQuery(queryOf(params));
  }

  const receipts = useFocusedSelector(selectReceipts);
  const catalogue = useFocusedSelector(selectCatalogue);
  const index = useSearchIndex(receipts);
  const { text, filters } = query;
  const hits = useMemo(
    () => findHits(receipts, filters, index.search(text, catalogue)),
    [receipts, filters, index, text, catalogue],
  );

  const change = useCallback(
    (part: Partial<HistoryQuery>) => setQuery((before) => ({ ...before, ...part })),
    [],
  );
  return { query, change, hits };
}
