import { costOf } from '@capazo/core/money';

import { LARGEST_AMOUNT, type Amount } from './amounts';
import { couldName, type Entry } from './entries';
import type { Item } from './items';
import type { Layout } from './layout';
import { best, take } from './lists';
import { asPrinted, fitOf, measureOf, type Measure } from './measures';
import { is } from './roles';

const PRICE = /[.,] ?\d\d/;
/** The end of a wrapped name, such as `2 X 1.75l`, has none of these. */
const SURELY_A_MEASURE = /@|each|\/\s*kg/i;

const measureOn = (row: Entry) =>
  row.nameless && !row.amount && PRICE.test(row.print.text) ? measureOf(row.print) : undefined;

/** How unlikely it is that a measure comes to an amount. Infinite where it cannot. */
const costOfFit = (measure: Measure, amount: Amount | undefined) =>
  Math.min(
    ...(amount?.readings ?? []).map(
      ({ value, cost }) => cost + (fitOf(measure, value)?.cost ?? Infinity),
    ),
  );

/** Gives each row like `3 x 0.83` in a gap to the neighbour whose amount it comes to. */
export function placeMeasures(gap: Entry[], layout: Layout, above?: Item, below?: Item): void {
  for (const row of [...gap]) {
    if (is(row, 'taxTable') && below?.section !== 'list') return;
    const measure = measureOn(row);
    if (!measure) continue;
    const neighbours = (layout.measuresAbove ? [below, above] : [above, below]).flatMap((item) =>
      item && !item.measure && !item.plain ? item : [],
    );
    const sure = measure.explicit && (!layout.wrapsNames || SURELY_A_MEASURE.test(row.print.text));
    const owner =
      best(neighbours, ({ amount }) => -costOfFit(measure, amount)) ?? (sure && neighbours[0]);
    if (!owner) continue;
    owner.measure = measure;
    take(gap, row);
  }
}

/** A name with a quantity and a price under it, but no amount, costs what those come to. */
export function impliedAmount(
  row: Entry,
  entries: readonly Entry[],
  previous: Item | undefined,
  layout: Layout,
): Amount | undefined {
  const above = entries[row.index - 1];
  const named = previous && above && couldName(above) && !layout.wrapsNames;
  const measure = named && !layout.measuresAbove ? measureOn(row) : undefined;
  if (!measure?.explicit) return undefined;

  const { quantity, unitPrice } = asPrinted(measure);
  const negative = row.print.text.startsWith('-');
  const belongsElsewhere = [previous?.amount, entries[row.index + 1]?.amount].some(
    (amount) => amount?.negative === negative && costOfFit(measure, amount) < Infinity,
  );
  if (!quantity || !unitPrice || belongsElsewhere) return undefined;
  const value = costOf(quantity, unitPrice);
  if (value > LARGEST_AMOUNT) return undefined;
  return {
    value,
    readings: [{ value, cost: 0 }],
    negative,
    sound: true,
    confidence: 0,
    astray: false,
    apart: true,
    label: row.print,
  };
}
