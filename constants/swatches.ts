import type { CategoryKey } from '@capazo/core/categories';
import type { Store } from '@capazo/core/entities';

import type { IconName } from '@/components/ui/Icon';

/** Mid-tones that stand out on light and dark cards alike. They colour shapes, never text. */
export const CATEGORY_SWATCHES: Record<CategoryKey, { color: string; icon: IconName }> = {
  fruit_veg: { color: '#4CA36F', icon: 'food-apple-outline' },
  meat: { color: '#DE5B52', icon: 'food-drumstick-outline' },
  fish: { color: '#2A9DA8', icon: 'fish' },
  dairy: { color: '#5593E0', icon: 'cheese' },
  bakery: { color: '#D6932F', icon: 'bread-slice-outline' },
  deli: { color: '#DB6F97', icon: 'sausage' },
  ready_meals: { color: '#EE7F45', icon: 'food-takeout-box-outline' },
  frozen: { color: '#45AED6', icon: 'snowflake' },
  pasta_rice: { color: '#BFA126', icon: 'pasta' },
  tins_jars: { color: '#7A8CB0', icon: 'database-outline' },
  oils_sauces: { color: '#8F9F35', icon: 'bottle-tonic-outline' },
  breakfast_baking: { color: '#C98762', icon: 'bowl-mix-outline' },
  snacks: { color: '#A272D9', icon: 'cookie-outline' },
  drinks: { color: '#6877E3', icon: 'bottle-soda-classic-outline' },
  coffee_tea: { color: '#9C7256', icon: 'coffee-outline' },
  alcohol: { color: '#B8508A', icon: 'glass-wine' },
  cleaning: { color: '#2FB09A', icon: 'spray-bottle' },
  household: { color: '#8A7FB5', icon: 'home-outline' },
  personal_care: { color: '#D276CE', icon: 'lotion-outline' },
  baby: { color: '#EB8383', icon: 'baby-bottle-outline' },
  pets: { color: '#6E9478', icon: 'paw-outline' },
  other: { color: '#8E8E98', icon: 'dots-horizontal' },
};

/** A swatch thinned to a ground for its own icon. */
export const tintOf = (color: string): string => `${color}26`;

/** All dark enough for a white letter. */
const MONOGRAM = {
  blue: '#2563B8',
  orange: '#BA5510',
  green: '#2B7D4F',
  indigo: '#5556C4',
  teal: '#177985',
  red: '#BE3B46',
  olive: '#64751D',
  plum: '#94479A',
  bronze: '#8F6716',
  slate: '#5E6880',
};
const MONOGRAM_COLORS = Object.values(MONOGRAM);

/** Rivals in one country differ, since charts tell stores apart by colour. */
const CHAIN_COLORS: Record<string, string | undefined> = {
  tesco: MONOGRAM.blue,
  sainsburys: MONOGRAM.orange,
  asda: MONOGRAM.green,
  morrisons: MONOGRAM.plum,
  waitrose: MONOGRAM.olive,
  coop: MONOGRAM.teal,
  marks_spencer: MONOGRAM.slate,
  iceland: MONOGRAM.red,
  aldi: MONOGRAM.indigo,
  lidl: MONOGRAM.bronze,
  mercadona: MONOGRAM.green,
  carrefour: MONOGRAM.blue,
  dia: MONOGRAM.red,
  consum: MONOGRAM.orange,
  eroski: MONOGRAM.teal,
  alcampo: MONOGRAM.plum,
  corte_ingles: MONOGRAM.olive,
};

export function storeColor(store: Pick<Store, 'name' | 'chainKey'> | undefined): string {
  if (!store) return MONOGRAM.slate;
  const letterSum = [...store.name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const byName = MONOGRAM_COLORS[letterSum % MONOGRAM_COLORS.length];
  return CHAIN_COLORS[store.chainKey ?? ''] ?? byName ?? MONOGRAM.slate;
}
