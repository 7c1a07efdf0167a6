import { asPrinted, type Basis } from '@capazo/core/compare';
import type { Line, Size } from '@capazo/core/entities';
import { millsToMinor, minorToMills, type Mills } from '@capazo/core/money';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

/** Below this, whole pence are too coarse to tell worked-out prices apart. */
const FINE_PRICE: Mills = 100;

/** Prices, sizes and quantities with their units. */
export function usePriceWords(currency: string) {
  const { t } = useTranslation();
  const format = useFormat();
  const per = (price: Mills, basis: Basis) =>
    t(`compare.per.${basis}`, { price: format.unitPrice(price, currency) });
  return {
    /** A price that was worked out, such as that of a litre from that of a bottle. */
    price: (price: Mills, basis: Basis) =>
      per(price < FINE_PRICE ? price : minorToMills(millsToMinor(price)), basis),
    /** A line's unit price, as the till printed it. */
    printed: ({ unitPrice, unit }: Line) => per(unitPrice, unit === 'each' ? 'item' : unit),
    size: (size: Size) => {
      const { amount, unit } = asPrinted(size);
      return `${format.decimal(amount)}\u00A0${t(`compare.size.units.${unit}`)}`;
    },
    quantity: (quantity: number, basis: Basis) => {
      const count = Number(quantity.toPrecision(2));
      return t(`compare.quantity.${basis}`, { count, amount: format.decimal(count) });
    },
  };
}
