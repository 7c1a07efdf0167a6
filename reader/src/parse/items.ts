import { valuesIn, type Amount } from './amounts';
import { couldName, type Entry } from './entries';
import type { Layout } from './layout';
import { take } from './lists';
import { impliedAmount, placeMeasures } from './measure-rows';
import { measureOf, type Measure } from './measures';
import { isLegible, withoutMarks } from './names';
import { NO_PRINT, type Print } from './print';
import { is, isPlainly, type Caption } from './roles';
import { markSections, type Section } from './sections';
import { nameMarginOf, runOn, runUp, trimShowThrough } from './wrapping';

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
const HAS_INITIALS = /\p{Lu}\.\p{Lu}/u;

/** Its figure, if it has one, is no part of any sum. */
const isRemark = (entry: Entry) =>
  is(entry, 'note', 'formerPrice', 'count', 'columns') && (entry.plain || !!entry.amount?.astray);

/** A row like `REDUCED PRICE 0.50` holds the price of the bare name above it. */
const holdsAnothersPrice = (entry: Entry, { negative }: Amount) =>
  entry.nameless ||
  is(entry, 'reduced') ||
  (!negative && is(entry, 'note') && valuesIn(entry.label.text).length > 0);

/** The row of the gap above an amount that says what the amount is for. */
function titleRow(entry: Entry, amount: Amount, gap: Entry[]): Entry | undefined {
  if (amount.negative && !entry.role && (entry.nameless || entry.label.text.includes('%'))) {
    const saving = gap.findLast((row) => is(row, 'basket', 'discount'));
    if (saving) return saving;
  }
  const names = gap.filter((row) => couldName(row) && entry.index - row.index <= NAME_REACH);
  const legible = names.findLast(({ print }) => isLegible(print));
  if (holdsAnothersPrice(entry, amount)) return legible ?? names.at(-1);
  // Print from the back of the paper can make a row of figures look like words.
  return !entry.role && !isLegible(entry.label) && gap.length === 1 ? legible : undefined;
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
    title: withoutMarks(
      named?.label ??
        (entry.nameless && !HAS_INITIALS.test(entry.label.text) ? NO_PRINT : entry.label),
    ),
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

/** Gathers the rows of a receipt around their amounts. */
export function itemsOf(entries: readonly Entry[], layout: Layout): Item[] {
  const items: Item[] = [];
  let gap: Entry[] = [];
  for (const entry of entries) {
    const amount = entry.amount ?? impliedAmount(entry, entries, items.at(-1), layout);
    if (amount && (!isRemark(entry) || titleRow(entry, amount, gap))) {
      items.push(itemOf(entry, amount, gap, items.at(-1)));
      gap = [];
    } else {
      gap.push(entry);
    }
  }
  markSections(items);

  const margin = nameMarginOf(items);
  [...items.map((item) => item.unused), gap].forEach((rows, at) => {
    const [above, below] = [items[at - 1], items[at]];
    placeMeasures(rows, layout, above, below);
    if (below) runUp(below, rows, layout);
    if (below) trimShowThrough(below, margin);
    if (above) runOn(above, rows, layout, margin);
  });
  return items;
}
