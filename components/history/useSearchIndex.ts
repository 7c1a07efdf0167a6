import { categorySplit } from '@capazo/core/analytics';
import type { Receipt } from '@capazo/core/entities';
import { SearchIndex } from '@capazo/core/history';
import { useEffect, useState } from 'react';

const RECEIPTS_PER_TURN = 250;
const FIRST_PAINT_MS = 100;

/**
 * An index that fills between frames, so that the first keystroke does not wait for it. Splits by
 * category are remembered too, so working them out here spares the first filter the same wait.
 */
export function useSearchIndex(receipts: readonly Receipt[]): SearchIndex {
  const [index] = useState(() => new SearchIndex());
  useEffect(() => {
    const addFrom = (start: number) => {
      const end = start + RECEIPTS_PER_TURN;
      for (const receipt of receipts.slice(start, end)) {
        index.add(receipt);
        categorySplit(receipt);
      }
      if (end < receipts.length) timer = setTimeout(() => addFrom(end));
    };
    let timer = setTimeout(() => addFrom(0), FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [index, receipts]);
  return index;
}
