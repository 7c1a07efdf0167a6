import type { ExtractedLine } from '@capazo/core/extraction';
import { fromMills, fromMinor } from '@capazo/core/money';
import { isBasketDiscount, sumOfLines } from '@capazo/core/receipts';

import { centre, COLUMNS, RULE, spread } from '../receipts/render';
import type { Sale } from './sales';

const NAME_ROWS = new RegExp(String.raw`\S.{0,${COLUMNS - 9}}(?=\s|$)`, 'g');

/** The rows that the shop's till would print for a sale. */
export function printSale({ market, shop, purchasedAt, lines }: Sale): string[] {
  const { wording, locale } = market;
  const figure = (value: number, decimals = 2) =>
    value.toFixed(decimals).replace('.', locale === 'es' ? ',' : '.');
  const money = (value: number, decimals = 2) =>
    `${value < 0 ? '-' : ''}${market.currency === 'GBP' ? '£' : ''}${figure(Math.abs(value), decimals)}`;

  const quantityRows = ({ quantity, unit, unitPrice }: ExtractedLine): string[] => {
    const price = money(fromMills(unitPrice), unit === 'l' ? 3 : 2);
    if (unit !== 'each') return [`  ${figure(quantity, 3)} ${unit} x ${price}/${unit}`];
    return quantity === 1 ? [] : [`  ${quantity} x ${price}`];
  };

  const lineRows = (line: ExtractedLine): string[] => {
    if (isBasketDiscount(line)) return [spread(line.rawName, money(fromMinor(line.lineTotal)))];
    const [name = '', ...wrapped] = line.rawName.match(NAME_ROWS) ?? [];
    const saving = spread(`  ${shop.loyalty ?? ''}`, money(-fromMinor(line.discount)));
    return [
      spread(name, money(fromMinor(line.lineTotal + line.discount))),
      ...wrapped,
      ...quantityRows(line),
      ...(line.discount > 0 ? [saving] : []),
    ];
  };

  const total = money(fromMinor(sumOfLines(lines)));
  return [
    ...shop.letterhead.map(centre),
    '',
    ...lines.flatMap(lineRows),
    RULE,
    spread(wording.total, total),
    spread(wording.card, total),
    '',
    centre(wording.farewell),
    centre(purchasedAt.replace(/(\d+)-(\d+)-(\d+)T/, '$3/$2/$1 ')),
  ];
}
