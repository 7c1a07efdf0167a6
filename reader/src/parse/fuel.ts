import { costOf, toMills } from '@capazo/core/money';

import type { Claim } from '../reconcile/totals';
import type { Entry } from './entries';
import type { Draft } from './lines';
import { wordsOf } from './phrases';

export const FUEL =
  /(?:unleaded|di[eé]sel|gas[oó0](?:le[o0]|il|lina)|gaz[o0]le|(?:sin|sans) ?pl[o0]m|\bsp? ?9[58](?!\d)|\bsuper e(?:5|10))[\w +-]{0,20}/i;

const MOST_FIGURES = 40;

/**
 * A pump prints no product row, but the grade, the litres and the price as separate fields. The
 * two figures that come to the total are the litres and the price.
 */
export function pumpedLine(entries: readonly Entry[], total: Claim): Draft | undefined {
  const text = entries.map(({ print }) => print.text).join('\n');
  const name = FUEL.exec(text)?.[0].trim();
  if (!name) return undefined;
  const figures = (text.match(/(?<![\d.,])\d{1,3}[.,] ?\d{2,3}(?!\d)/g) ?? [])
    .slice(0, MOST_FIGURES)
    .map((figure) => figure.replace(/[.,] ?/, '.'));
  const pricings = figures
    .filter((figure) => /^\d\.\d{3}$/.test(figure))
    .flatMap((price) =>
      figures.map((litres) => ({ quantity: Number(litres), unitPrice: toMills(Number(price)) })),
    );
  const pricing = pricings.find(
    ({ quantity, unitPrice }) => Math.abs(costOf(quantity, unitPrice) - total.value) <= 1,
  );
  return (
    pricing && {
      ...pricing,
      item: total.item,
      name,
      words: wordsOf(name),
      unit: 'l',
      amount: total.value,
      discount: 0,
      reduced: false,
      uncertain: false,
    }
  );
}
