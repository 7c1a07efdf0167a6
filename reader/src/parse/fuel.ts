import type { Unit } from '@capazo/core/entities';
import { costOf, toMills, type Mills } from '@capazo/core/money';

import type { Claim } from '../reconcile/totals';
import type { Entry } from './entries';
import type { Draft } from './lines';
import { best } from './lists';
import { wordsOf } from './phrases';

export const FUEL =
  /(?:unleaded|di[eé]sel|gas[oó0](?:le[o0]|il|lina)|gaz[o0]le|benzina|efitec|(?:sin|sans|sense|\bs[/.]) ?pl[o0]m|\b(?:sp?|gna\.?|star|ultimate|[oó]ptima) ?9[58](?![\d.,])|\bsuper e(?:5|10))[\w +-]{0,20}/i;

interface Pumping {
  quantity: number;
  unit: Unit;
  unitPrice: Mills;
}

const MOST_FIGURES = 40;
const FIGURE = /(?<![\d.,])(?:\d{1,3}[.,] ?\d{2,3}|\d{3}\.\d)(?!\d)/g;
const IN_PENCE = /^\d{3}\.\d$/;
const USUAL_PRICE: Mills = 1500;
const THIRD_DECIMAL_WORTH = 0.3;

/** Pumps print the litres and their price in either order. The price is the figure more like one. */
export function asPumped(one: number, other: number): Pumping {
  const likenessOf = (price: Mills) =>
    (price % 10 === 0 ? 0 : THIRD_DECIMAL_WORTH) - Math.abs(Math.log(price / USUAL_PRICE));
  const price = best([one, other], (figure) => likenessOf(toMills(figure))) ?? other;
  return { quantity: price === one ? other : one, unit: 'l', unitPrice: toMills(price) };
}

/**
 * A pump prints no product row, but the grade, the litres and the price as separate fields. The
 * two figures that come to a total are the litres and the price.
 */
export function pumpedSale(
  entries: readonly Entry[],
  totals: readonly Claim[],
): { total: Claim; line: Draft } | undefined {
  const text = entries.map(({ print }) => print.text).join('\n');
  const name = FUEL.exec(text)?.[0].trim();
  if (!name) return undefined;
  const printed = (text.match(FIGURE) ?? [])
    .slice(0, MOST_FIGURES)
    .map((figure) => figure.replace(/[.,] ?/, '.'))
    .map((figure) => (IN_PENCE.test(figure) ? (Number(figure) / 100).toFixed(3) : figure));
  const pumpings = printed
    .filter((figure) => /^\d\.(?!000)\d{3}$/.test(figure))
    .flatMap((price) => printed.map((litres) => asPumped(Number(litres), Number(price))));
  for (const total of totals) {
    const { item, value: amount } = total;
    const pumping = pumpings.find(
      ({ quantity, unitPrice }) => Math.abs(costOf(quantity, unitPrice) - amount) <= 1,
    );
    if (!pumping || amount <= 1) continue;
    const plain = { discount: 0, reduced: false, uncertain: false };
    return { total, line: { ...pumping, ...plain, item, name, words: wordsOf(name), amount } };
  }
  return undefined;
}
