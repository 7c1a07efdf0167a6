import { couldName, type Entry } from './entries';
import type { Item } from './items';
import type { Layout } from './layout';
import { take } from './lists';
import { isLegible, withoutMarks } from './names';
import { leastConfidence, leftOf, pitchOf, rightOf, slice, type Print } from './print';
import { is } from './roles';
import { isClearProduct } from './sections';

const PRICED_EXTRA = /\t.*\d[.,]\d\d/;
const COUNTED_EXTRA = /^\d\s/;
/** Less than a row's advance: the amount is centred on a name of two rows. */
const HALF_ROW = 0.7;
/** How much wider the space between two products is than that within a name. */
const PARAGRAPH_GAP = 1.3;
/** In characters. */
const MOST_INDENT = 1.5;
const GUESSED = 0.6;

/** A name without the quantity before it or the figures after it. */
function nameColumn({ title }: Item): Print {
  const { 0: name = '', index = 0 } = /(?!\d+\s)\S[^\t]*/.exec(title.text) ?? {};
  return slice(title, index, index + name.length);
}

/** A name may itself start with a number, so a row can be level with either start. */
function startsLevel(print: Print, item: Item): boolean {
  const name = nameColumn(item);
  const afterCount = slice(item.title, /^\d+\s/.exec(item.title.text)?.[0].length ?? 0);
  return [name, afterCount].some(
    (start) => Math.abs(leftOf(print) - leftOf(start)) < MOST_INDENT * pitchOf(name),
  );
}

const canWrap = (item: Item) => !item.plain && !item.amount.negative && item.title.text !== '';

/** Where the longest name ends. */
export const nameMarginOf = (items: readonly Item[]): number =>
  items
    .filter((item) => item.section === 'list' && isClearProduct(item) && item.amount.apart)
    .reduce((margin, item) => Math.max(margin, rightOf(nameColumn(item))), 0);

/** Print from the back of the paper can fill the gap before an amount, and so prolong a name. */
export function trimShowThrough(item: Item, margin: number): void {
  const { title, amount } = item;
  if (amount.apart || margin === 0) return;
  const beyond = title.places.findIndex(({ left }) => left > margin + pitchOf(title));
  const end = title.text.lastIndexOf(' ', beyond);
  if (end > 2 && leastConfidence(slice(title, end)) < GUESSED) item.title = slice(title, 0, end);
}

/** Adds the row just over an item whose amount is centred on its name, as apps set them. */
export function runUp(item: Item, gap: Entry[], layout: Layout): void {
  const row = gap.at(-1);
  if (!layout.wrapsNames || layout.quantityColumn === 'before' || !canWrap(item)) return;
  if (row?.index !== item.entry.index - 1 || !couldName(row) || !startsLevel(row.print, item))
    return;
  if (row.row.advance <= PARAGRAPH_GAP * item.entry.row.advance) return;
  item.runUp.push(withoutMarks(row.print));
  take(gap, row);
}

/** In an unknown shop, a row carries on a name only if its first word had no room above. */
function overflowed(item: Item, print: Print, layout: Layout, margin: number): boolean {
  const above = item.runOn.at(-1) ?? nameColumn(item);
  const end = rightOf(above) + print.text.search(/\s|$/) * pitchOf(above);
  return end >= margin && layout.quantityColumn === 'before' && !COUNTED_EXTRA.test(print.text);
}

/** Adds the rows under an item that carry on its name. */
export function runOn(item: Item, gap: Entry[], layout: Layout, margin: number): void {
  if (!canWrap(item)) return;
  for (const row of [...gap]) {
    const { print } = row;
    if (!isLegible(print) || !/\w/.test(print.text) || !startsLevel(print, item)) continue;
    const oneWord = /^\p{L}+$/u.test(print.text) && is(row, 'tender', 'taxTable', 'discount');
    if (!(couldName(row) || row.nameless || oneWord) || PRICED_EXTRA.test(print.text)) return;
    const wraps = layout.wrapsNames ?? overflowed(item, print, layout, margin);
    if (!wraps && (row.row.advance > HALF_ROW || layout.wrapsNames === false)) return;
    item.runOn.push(withoutMarks(print));
    take(gap, row);
  }
}
