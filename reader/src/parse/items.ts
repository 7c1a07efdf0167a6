import { costOf } from '@capazo/core/money';

import { valuesIn, type Amount } from './amounts';
import type { Entry } from './entries';
import type { Layout } from './layout';
import { asPrinted, fitOf, measureOf, type Measure } from './measures';
import { isLegible, withoutMarks } from './names';
import { leftOf, NO_PRINT, pitchOf, rightOf, slice, type Print } from './print';
import { is, isPlainly, type Caption } from './roles';

/**
 * The parts of a receipt, in order: above the column headings, the products, under a heading of
 * savings, after a total, and from the payment or tax table on.
 */
export type Section = 'head' | 'list' | 'offers' | 'tally' | 'foot';

/** An amount, with all that the rows around it say of it. */
export interface Item extends Caption {
  entry: Entry;
  amount: Amount;
  section: Section;
  /** The row that names it, with any quantity, code and unit price. */
  title: Print;
  /** The parts of a wrapped name above and below its title. */
  runUp: Print[];
  runOn: Print[];
  /** Its quantity and unit price, where they fill a row of their own. */
  measure?: Measure;
  department?: string;
  reduced: boolean;
  voided: boolean;
  /** The rows since the item before that it has no use for. */
  unused: Entry[];
}

/** How many rows from its amount a name can stand. */
export const NAME_REACH = 3;
const PRICE = /[.,] ?\d\d/;
const PRICED_EXTRA = /\t.*\d[.,]\d\d/;
const SURELY_A_MEASURE = /@|each|\/\s*kg/i;
/** Less than a row's advance: the amount is centred on a name of two rows. */
const HALF_ROW = 0.7;
const PARAGRAPH_GAP = 1.3;

/** Its figure, if it has one, is no part of any sum. */
const isRemark = (entry: Entry) =>
  is(entry, 'note', 'formerPrice', 'count', 'columns') && (entry.plain || !!entry.amount?.astray);

export const couldName = (entry: Entry): boolean =>
  !entry.amount &&
  !entry.nameless &&
  !is(entry, 'note', 'columns', 'void', 'taxTable') &&
  (!entry.plain || is(entry, 'department'));

/** A row like `REDUCED PRICE 0.50` holds the price of the bare name above it. */
const holdsAnothersPrice = (entry: Entry, { negative }: Amount) =>
  entry.nameless ||
  is(entry, 'reduced') ||
  (!negative && is(entry, 'note', 'discount') && valuesIn(entry.label.text).length > 0);

function take(gap: Entry[], entry: Entry | undefined): Entry | undefined {
  if (entry) gap.splice(gap.indexOf(entry), 1);
  return entry;
}

/** The row of the gap above an amount that says what the amount is for. */
function titleRow(entry: Entry, amount: Amount, gap: Entry[]): Entry | undefined {
  if (amount.negative && !entry.role && (entry.nameless || entry.label.text.includes('%'))) {
    const saving = gap.findLast((row) => is(row, 'basket', 'discount'));
    if (saving) return saving;
  }
  if (!holdsAnothersPrice(entry, amount)) return undefined;
  const names = gap.filter((row) => couldName(row) && entry.index - row.index <= NAME_REACH);
  return names.findLast(({ print }) => isLegible(print)) ?? names.at(-1);
}

function itemOf(entry: Entry, amount: Amount, gap: Entry[], previous?: Item): Item {
  const named = take(gap, titleRow(entry, amount, gap));
  const { role, plain } = named ?? entry;
  const around = [...gap, entry];
  return {
    role,
    plain,
    entry,
    amount,
    section: 'list',
    title: withoutMarks(named?.label ?? (entry.nameless ? NO_PRINT : entry.label)),
    runUp: [],
    runOn: [],
    measure:
      entry.nameless || is(entry, 'reduced') ? measureOf(withoutMarks(entry.label)) : undefined,
    department:
      gap.findLast((row) => isPlainly(row, 'department'))?.print.text ?? previous?.department,
    reduced: around.some((row) => is(row, 'reduced', 'formerPrice')),
    voided: around.some((row) => is(row, 'void')),
    unused: gap,
  };
}

/** A name with a quantity and a price under it but no amount costs what they come to. */
function impliedAmount(row: Entry, measure: Measure): Amount | undefined {
  const { quantity, unitPrice } = asPrinted(measure);
  if (!quantity || !unitPrice) return undefined;
  const value = costOf(quantity, unitPrice);
  return {
    value,
    readings: [{ value, cost: 0 }],
    negative: row.print.text.startsWith('-'),
    sound: false,
    confidence: 0,
    astray: false,
    apart: true,
    label: row.print,
  };
}

const measureOn = (row: Entry) =>
  row.nameless && !row.amount && PRICE.test(row.print.text) ? measureOf(row.print) : undefined;

const bearsOut = (amount: Amount | undefined, measure: Measure) =>
  !!amount?.readings.some(({ value }) => fitOf(measure, value));

/** Gives each row like `3 x 0.83` to the neighbour whose amount it comes to. */
function placeMeasures(gap: Entry[], layout: Layout, above?: Item, below?: Item): void {
  for (const row of [...gap]) {
    const measure = measureOn(row);
    if (!measure) continue;
    const neighbours = (layout.measuresAbove ? [below, above] : [above, below]).flatMap((item) =>
      item && !item.measure && !item.plain ? item : [],
    );
    const costFor = (item: Item) => fitOf(measure, item.amount.value)?.cost ?? Infinity;
    const sure = measure.explicit && (!layout.wrapsNames || SURELY_A_MEASURE.test(row.print.text));
    const owner =
      neighbours
        .filter((item) => bearsOut(item.amount, measure))
        .sort((a, b) => costFor(a) - costFor(b) || 0)[0] ?? (sure ? neighbours[0] : undefined);
    if (!owner) continue;
    owner.measure = measure;
    take(gap, row);
  }
}

/** A name without the quantity before it or the figures after it. */
function nameColumn({ title }: Item): Print {
  const { 0: name = '', index = 0 } = /(?!\d+\s)\S[^\t]*/.exec(title.text) ?? {};
  return slice(title, index, index + name.length);
}

const startsLevel = (print: Print, name: Print) =>
  isLegible(print) && Math.abs(leftOf(print) - leftOf(name)) < 1.5 * pitchOf(name);

/** Adds the row just over an item whose amount is centred on its name, as apps set them. */
function runUp(item: Item, gap: Entry[], layout: Layout): void {
  const row = gap.at(-1);
  if (!row || !couldName(row) || item.plain || item.amount.negative) return;
  if (!layout.wrapsNames || row.index !== item.entry.index - 1) return;
  const nearer = row.row.advance > PARAGRAPH_GAP * item.entry.row.advance;
  if (!nearer || !startsLevel(row.print, nameColumn(item)) || layout.quantityColumn === 'before')
    return;
  item.runUp.push(withoutMarks(row.print));
  take(gap, row);
}

/** Adds the rows under an item that carry on its name. `margin` is where the longest name ends. */
function runOn(item: Item, gap: Entry[], layout: Layout, margin: number): void {
  const name = nameColumn(item);
  if (item.plain || item.amount.negative || !name.text) return;
  for (const row of [...gap]) {
    const pitch = pitchOf(name);
    if (!startsLevel(row.print, name) || !/\w/.test(row.print.text)) continue;
    if ((!couldName(row) && !row.nameless) || PRICED_EXTRA.test(row.print.text)) return;
    const firstWord = row.print.text.search(/\s|$/) * pitch;
    const overflowed = rightOf(item.runOn.at(-1) ?? name) + firstWord >= margin;
    const wraps =
      layout.wrapsNames ??
      (overflowed && layout.quantityColumn === 'before' && !/^\d\s/.test(row.print.text));
    if (!wraps && row.row.advance > HALF_ROW) return;
    item.runOn.push(withoutMarks(row.print));
    take(gap, row);
  }
}

const isClearProduct = ({ plain, amount, title }: Item) =>
  !plain && amount.sound && !amount.negative && title.text !== '';

function sectionAfter(section: Section, row: Caption, priced: boolean): Section {
  if (isPlainly(row, 'tender', 'change') && priced) return 'foot';
  if (is(row, 'taxTable') && (row.plain || !priced)) return 'foot';
  if (section === 'foot') return section;
  if (isPlainly(row, 'savings') && !priced) return 'offers';
  return isPlainly(row, 'due', 'total', 'subtotal') ? 'tally' : section;
}

function markSections(items: Item[]): void {
  const headed = items.findIndex(({ unused }) => unused.some((row) => is(row, 'columns')));
  const before = items.slice(0, Math.max(0, headed));
  const closed = before.some((item, at) => item.plain && before.slice(0, at).some(isClearProduct));
  const start = !closed && before.filter(isClearProduct).length <= 2 ? before.length : 0;
  let section: Section = 'list';
  let begun = false;
  items.forEach((item, at) => {
    if (begun) section = item.unused.reduce((now, row) => sectionAfter(now, row, false), section);
    item.section = at < start ? 'head' : section;
    // Products can go on after a subtotal, and even after a balance.
    if (section === 'tally' && !item.role && isClearProduct(item) && !item.amount.astray) {
      section = 'list';
    }
    if (begun) section = sectionAfter(section, item, true);
    begun ||= at >= start && !item.plain && item.amount.sound;
  });
}

/** Gathers the rows of a receipt around their amounts. */
export function itemsOf(entries: readonly Entry[], layout: Layout): Item[] {
  const items: Item[] = [];
  let gap: Entry[] = [];
  for (const entry of entries) {
    const amount = entry.amount ?? amountImpliedBy(entry, entries, items.at(-1), layout);
    if (amount && (!isRemark(entry) || titleRow(entry, amount, gap))) {
      items.push(itemOf(entry, amount, gap, items.at(-1)));
      gap = [];
    } else {
      gap.push(entry);
    }
  }
  markSections(items);

  const listed = items.filter((item) => item.section === 'list' && isClearProduct(item));
  const margin = Math.max(0, ...listed.map((item) => rightOf(nameColumn(item))));
  [...items.map((item) => item.unused), gap].forEach((rows, at) => {
    const above = items[at - 1];
    placeMeasures(rows, layout, above, items[at]);
    const below = items[at];
    if (below) runUp(below, rows, layout);
    if (above) runOn(above, rows, layout, margin);
  });
  return items;
}

function amountImpliedBy(
  row: Entry,
  entries: readonly Entry[],
  last: Item | undefined,
  layout: Layout,
) {
  const above = entries[row.index - 1];
  if (!last || !above || !couldName(above) || layout.wrapsNames || layout.measuresAbove) return;
  const measure = measureOn(row);
  const neighbours = [last.amount, entries[row.index + 1]?.amount];
  if (
    !measure?.explicit ||
    neighbours.some((amount) => bearsOut(amount, measure) && !row.print.text.startsWith('-'))
  )
    return;
  return impliedAmount(row, measure);
}
