import type { Entry } from './entries';
import type { Item } from './items';
import { is, isPlainly, SHORT_WORD, type Caption } from './roles';

/**
 * The parts of a receipt, in order: above the column headings, the products, under a heading of
 * savings, after a total, and from the payment or tax table on.
 */
export type Section = 'head' | 'list' | 'offers' | 'tally' | 'foot';

/** With more products than this above them, headings are those of a later page or table. */
const MOST_AMOUNTS_IN_HEAD = 2;

export const isClearProduct = ({ plain, amount, title }: Item): boolean =>
  !plain && amount.sound && !amount.negative && title.text !== '';

export const opensList = (item: Item): boolean =>
  !item.plain && item.amount.sound && !is(item, 'tender', 'savings', 'tax');

/** One word alone, such as `Base`, is more likely the end of a name than the head of a tax table. */
const isHeading = (row: Entry) => !is(row, 'taxTable') || row.print.text.length > SHORT_WORD;

function sectionAfter(section: Section, row: Caption, priced: boolean): Section {
  if (section === 'foot' || (priced && isPlainly(row, 'tender', 'change'))) return 'foot';
  if (is(row, 'taxTable') && (row.plain || !priced)) return 'foot';
  if (isPlainly(row, 'savings') && !priced) return 'offers';
  return isPlainly(row, 'due', 'total', 'subtotal') ? 'tally' : section;
}

function listStart(items: readonly Item[]): number {
  const headed = items.findIndex(({ unused }) => unused.some((row) => is(row, 'columns')));
  const head = items.slice(0, Math.max(0, headed));
  const firstProduct = head.findIndex(isClearProduct);
  const totalled = firstProduct >= 0 && head.slice(firstProduct).some((item) => item.plain);
  return totalled || head.filter(isClearProduct).length > MOST_AMOUNTS_IN_HEAD ? 0 : head.length;
}

export function markSections(items: readonly Item[]): void {
  const start = listStart(items);
  for (const item of items.slice(0, start)) item.section = 'head';

  // Apps put the total and the payment above the first product, where they close nothing.
  const first = items.findIndex((item, at) => at >= start && opensList(item));
  const lastTotal = items.findLast((item) => isPlainly(item, 'due', 'total'))?.entry.index ?? -1;
  let section: Section = 'list';
  for (const item of first < 0 ? [] : items.slice(first + 1)) {
    for (const row of item.unused.filter(isHeading)) section = sectionAfter(section, row, false);
    item.section = section;
    // A `CARD` or a `COUPON` before the total is no payment.
    if (section === 'list' && is(item, 'tender', 'change') && item.entry.index < lastTotal)
      continue;
    // Products can go on after a subtotal, and even after a balance.
    const resumes = !item.role && isClearProduct(item) && !item.amount.astray;
    section = section === 'tally' && resumes ? 'list' : sectionAfter(section, item, true);
  }
}
