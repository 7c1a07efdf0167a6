import type { Portion } from '@capazo/core/analytics';
import type { CategoryKey } from '@capazo/core/categories';

import { ShareRow } from '@/components/charts/ShareRow';
import { CategoryIcon } from '@/components/ui';
import { CATEGORY_SWATCHES } from '@/constants/swatches';
import { useFormat } from '@/hooks/useFormat';

interface CategoryRowProps {
  portion: Portion<CategoryKey>;
  currency: string;
  /** The share that fills the bar. */
  fullShare?: number;
  onPress: () => void;
}

export function CategoryRow({ portion: { key, amount, share }, ...row }: CategoryRowProps) {
  return (
    <ShareRow
      {...row}
      leading={<CategoryIcon category={key} />}
      name={useFormat().category(key)}
      amount={amount}
      share={share}
      swatch={CATEGORY_SWATCHES[key].color}
    />
  );
}
