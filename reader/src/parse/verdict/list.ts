import { categorise, namesGrocery } from '../../categories';
import { valuesIn } from '../amounts';
import type { Draft } from '../lines';
import { median, shareOf } from '../lists';
import { rightOf } from '../print';
import type { Sign } from './signs';

/** A quantity of one before the name, or a tax class after the amount. */
const TILL_COLUMN = /^1\s|[.,]\d\d\s?(?:€|EUR)?\s?[A-DFVZ]$/;
/** A pack size, a word cut at a stop or a stroke, or one with no vowels. */
const SHORTHAND =
  /\d ?(?:k?g|gr|[cm]?l|pk)\b|\bx ?\d|\p{L}[./]\p{L}|(?<![\p{L}'])[b-df-hj-np-tv-xz]{2,}(?!\p{L})/iu;
const LARGE_PRINT = 1.5;
const RAGGEDNESS = 0.08;
const SMALL_PRICE = 300;
const NAMES_SAMPLED = 12;
export const SHORTEST_LIST = 4;

export const isTidy = ({ item: { amount, entry }, name }: Draft) =>
  amount.sound &&
  !amount.astray &&
  !amount.negative &&
  name !== '' &&
  valuesIn(name).length === 0 &&
  entry.row.height < LARGE_PRINT;

/** Products one under another, with their amounts in a column and little else between them. */
export function isTillList(lines: Draft[], shortest: number): boolean {
  const edgeOf = ({ item }: Draft) => rightOf(item.entry.print);
  const column = median(lines.map(edgeOf)) ?? 0;
  const tidy = lines.filter((line) => isTidy(line) && Math.abs(edgeOf(line) - column) < RAGGEDNESS);
  const rows = (lines.at(-1)?.item.entry.index ?? 0) - (lines[0]?.item.entry.index ?? 0);
  return tidy.length >= Math.max(shortest, 0.6 * lines.length, 0.3 * rows);
}

const inCapitals = (lines: Draft[]) => shareOf(lines, ({ name }) => !/\p{Ll}{3}/u.test(name)) > 0.6;
const inShorthand = (lines: Draft[]) => shareOf(lines, ({ name }) => SHORTHAND.test(name)) > 0.3;
const inTillColumns = (lines: Draft[]) =>
  shareOf(lines, ({ item }) =>
    [item.title, item.entry.print].some(({ text }) => TILL_COLUMN.test(text)),
  ) > 0.3;

const isWorkedOut = (lines: Draft[]) =>
  lines.some(({ item, unit, discount }) => item.measure?.explicit || unit === 'kg' || discount);

/** Its names are written as people write them, not as tills do. */
export const isTyped = (lines: Draft[]): boolean =>
  lines.length > 0 &&
  ![inCapitals, inShorthand, inTillColumns, isWorkedOut].some((test) => test(lines));

/** A menu rounds its prices, writes its dishes out, and sells nothing twice or by weight. */
export const signsOfList = (lines: Draft[]): Sign[] => [
  [true, 2],
  [shareOf(lines, ({ amount }) => amount % 5 !== 0 && amount % 10 !== 9) > 0.15, 1],
  [inCapitals(lines), 1],
  [inShorthand(lines), 1],
  [inTillColumns(lines), 2],
  [shareOf(lines, ({ amount }) => amount < SMALL_PRICE) > 0.5, 0.5],
  [new Set(lines.map(({ name, amount }) => name + amount)).size < lines.length, 1],
  [isWorkedOut(lines), 1.5],
];

/** A board lists one kind of thing, a timetable no groceries, and a basket some of everything. */
export function signsOfBasket(lines: Draft[]): Sign[] {
  const names = lines.slice(0, NAMES_SAMPLED).map(({ name }) => name);
  const aisles = new Set(names.map((name) => categorise(name, { kind: 'grocery' })));
  return [
    [isTyped(lines), -1.5],
    [!names.some(namesGrocery) && !inShorthand(lines), -1.5],
    [lines.every(({ amount }) => amount % 10 === 0) && !inShorthand(lines), -0.5],
    [aisles.size > Math.min(lines.length / 2, SHORTEST_LIST), 1],
  ];
}
