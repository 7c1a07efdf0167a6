import type { Row } from '../rows/types';
import { amountOf, amountStyleOf, valuesIn, type Amount, type AmountStyle } from './amounts';
import { fitOf, isNameless, measureOf } from './measures';
import { printOf, type Print, type RereadRow } from './print';
import { pooled } from './readings';
import { captionOf, glossaryOf, is, isPlainly, type Caption, type Glossary } from './roles';
import type { Wording } from './wording';

/** A row, as far as it can be understood without its neighbours. */
export interface Entry extends Caption {
  index: number;
  row: RereadRow;
  print: Print;
  /** All that stands before the amount. */
  label: Print;
  /** The label holds figures at most. */
  nameless: boolean;
  amount?: Amount;
}

const ENDS_IN_OPERATOR = /(?:[x×@*]|unitari[o]?)[\s(:]*$/i;
/** A smaller number beside the word is more likely the count of items. */
const SMALLEST_SMUDGED_TOTAL = 100;
/** Spain's, as they read when printed like `10,00`. */
const TAX_RATES = [400, 1000, 2100];
const PER_PIECE = /\d[\s/]*(?:each|ea|c\/u)\W*$/i;
const DATE_OR_PHONE = /\b\d\d?([/-])\d\d\1\d\d|\d{3} \d{3} ?\d*$/;

/** A number that ends a row can also be a unit price, a pack size, a time or a reference. */
function isCharged(amount: Amount, print: Print, caption: Caption, style: AmountStyle): boolean {
  const label = amount.label.text;
  if (!amount.sound) {
    const inColumn = style.column !== undefined && amount.apart && !amount.astray;
    return (
      inColumn || (isPlainly(caption, 'due', 'total') && amount.value >= SMALLEST_SMUDGED_TOTAL)
    );
  }
  if (caption.plain || is(caption, 'total', 'tender')) return true;
  if (amount.negative && amount.apart) return true;
  if (PER_PIECE.test(print.text) || (!amount.apart && DATE_OR_PHONE.test(label))) return false;
  if (!isNameless(label)) return amount.apart || !amount.astray;
  if (ENDS_IN_OPERATOR.test(label)) return style.column !== undefined && !amount.astray;
  return !amount.astray || (amount.apart && label === '');
}

/** Adds what second looks at the row made of its amount. */
function withSecondLooks(first: Amount | undefined, others: Row[], style: AmountStyle) {
  const looks = [first, ...others.map((row) => amountOf(printOf(row), style))].flatMap(
    (look) => look ?? [],
  );
  const sound = looks.filter((look) => look.sound);
  const model = sound[0] ?? looks[0];
  const readings = pooled([...looks, ...sound].map((look) => look.readings));
  if (!model || !readings[0]) return undefined;
  const negative = looks.filter((look) => look.negative).length >= looks.length / 2;
  return { ...model, value: readings[0].value, readings, negative: model.negative || negative };
}

const isTaxRow = (text: string) =>
  /^\W*\w?\W*\d[\d., ]*%/.test(text) && isNameless(text) && valuesIn(text).length >= 2;

function captionFor(print: Print, amount: Amount | undefined, glossary: Glossary): Caption {
  if (isTaxRow(print.text)) return { role: 'taxTable', plain: true };
  const caption = captionOf(amount?.label ?? print, glossary);
  // `Qty 2 @ 1.00` is a quantity, although it starts like the headings of the columns.
  if (is(caption, 'columns') && valuesIn(print.text).length > 0) return { plain: false };
  // No count of items has cents: `TOTAL 4 ITEMS 6.47`.
  const sumsUp = isPlainly(caption, 'count') && amount?.sound && amount.value % 100 !== 0;
  return sumsUp ? { ...caption, role: 'total' } : caption;
}

function entryOf(row: RereadRow, print: Print, style: AmountStyle, glossary: Glossary) {
  const first = amountOf(print, style);
  const found = row.others ? withSecondLooks(first, row.others, style) : first;
  const caption = captionFor(print, found, glossary);
  const amount = found && isCharged(found, print, caption, style) ? found : undefined;
  const label = amount?.label ?? print;
  const nameless = !caption.role && isNameless(label.text);
  return { ...caption, row, print, label, nameless, amount };
}

const isLoneAmount = (entry: Entry) => !!entry.amount?.sound && !/\w\w/.test(entry.label.text);

/** Large or curled print can part a total from its amount, and some tills print it underneath. */
function reunite(entries: Entry[]): void {
  for (const entry of entries) {
    if (entry.amount || !isPlainly(entry, 'due', 'total', 'subtotal', 'tender', 'change')) continue;
    const lone = [entries[entry.index + 1], entries[entry.index - 1]].find(
      (neighbour) => neighbour && isLoneAmount(neighbour),
    );
    if (lone) [entry.amount, lone.amount] = [lone.amount, undefined];
  }
}

/** Where the figures under a name come to its amount, the number beside it is a repeat or a tax rate. */
function dropFalseAmounts(entries: Entry[]): void {
  for (const entry of entries) {
    const below = entries[entry.index + 1];
    if (!entry.amount || entry.role || entry.nameless || !below?.nameless) continue;
    if (!below.amount || below.amount.negative) continue;
    const measure = measureOf(below.label);
    const fit = measure && fitOf(measure, below.amount.value);
    const explained = [below.amount.value, ...TAX_RATES].includes(entry.amount.value);
    if (fit && !fit.divided && explained) entry.amount = undefined;
  }
}

export function entriesOf(rows: readonly RereadRow[], wording?: Wording): Entry[] {
  const printed = rows.map((row) => ({ row, print: printOf(row) }));
  const style = amountStyleOf(printed.map(({ print }) => print));
  const glossary = glossaryOf(wording);
  const entries = printed.map(({ row, print }, index) => ({
    index,
    ...entryOf(row, print, style, glossary),
  }));
  reunite(entries);
  dropFalseAmounts(entries);
  return entries;
}

/** Words with no amount, which may be a product's name or part of it. */
export const couldName = (entry: Entry): boolean =>
  !entry.amount &&
  !entry.nameless &&
  !is(entry, 'note', 'columns', 'void', 'taxTable') &&
  (!entry.plain || is(entry, 'department'));
