import { isCheapest, lacksSize, type Ranking, type StorePrice } from '@capazo/core/compare';

import { Stack } from '@/components/ui';

import { PriceRow, type PriceNote } from './PriceRow';

/** A longer list, if `brief`, gives the pack of the cheapest price only. */
const SHORT_LIST = 3;

interface PriceListProps {
  ranking: Ranking;
  prices: readonly StorePrice[];
  brief?: boolean;
}

function noteFor(price: StorePrice, ranking: Ranking): PriceNote | undefined {
  if (ranking.ranked.includes(price)) return isCheapest(price, ranking) ? 'cheapest' : undefined;
  if (!ranking.unranked.includes(price)) return 'notCompared';
  if (!ranking.verdict) return undefined;
  return lacksSize(price) ? 'sizeNeeded' : 'notCompared';
}

export function PriceList({ ranking, prices, brief }: PriceListProps) {
  return (
    <Stack gap="xxs">
      {prices.map((price, place) => (
        // Keyed by place, so that a recycled card keeps its rows.
        <PriceRow
          key={place}
          price={price}
          note={noteFor(price, ranking)}
          brief={brief && prices.length > SHORT_LIST && !isCheapest(price, ranking)}
        />
      ))}
    </Stack>
  );
}
