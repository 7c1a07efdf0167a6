import { valuesIn } from './amounts';
import { datesIn } from './date-forms';
import { GROCERS } from './kind';
import type { Draft } from './lines';
import { median, shareOf } from './lists';
import { countMentions, mentions, phrases, wordsOf, type Phrase, type Words } from './phrases';
import { rightOf } from './print';
import type { Receipt } from './receipt';
import { is, isPlainly } from './roles';

/** What tills and card terminals print around the products. */
const TILL_WORDS = phrases(`vat no, vat number, vat reg, receipt, tax invoice, cashier, till,
  operator, served by, for shopping, subtotal, auth code, merchant, aid, contactless, cardholder,
  factura, simplificada, cif, nif, caja, atendió, atendido, por su compra, documento commerciale,
  kassenbon, mwst, carte bancaire, ticket client, siret`);

/** What lists, apps, banks, recipes and nutrition tables say. Their figures can add up too. */
const LIST_WORDS = phrases(`shopping list, grocery list, to buy, lista de la compra,
  llista de la compra, budget, presupuesto, estimated, expenses, spending, gastos, income, ingresos,
  this month, este mes, recent transactions, movimientos, sort code, settings, ajustes, dashboard,
  add to basket, add to cart, your basket, your cart, añadir, carrito, carbohydrate, saturates,
  hidratos de carbono, valor energético, withdrawal, available balance, reintegro, per serving,
  saturadas, información nutricional, typical values, glucides, payee, net worth, overview, reports,
  salary, mortgage, nómina, settle up, you owe, you are owed, sort by, ordenar por`);

/** What menus, labels, leaflets and coupons say. So do the adverts at the foot of a receipt. */
const ADVERT_WORDS = phrases(`menu, starters, mains, main courses, sides, desserts, appetizers,
  specials, served with, choice of, wine list, price list, allergens, la carta, entrantes, primeros,
  segundos, postres, raciones, para compartir, a elegir, lista de precios, alérgenos, nutrition,
  kcal, ingredients, nutricional, use by, best before, sell by, packed on, keep refrigerated,
  consumir antes, caducidad, envasado, conservar entre, peso neto, net weight, per 100g, per kg,
  el kilo, el litro, while stocks last, selected stores, subject to availability, offers valid,
  offer ends, ofertas válidas, ofertas del, precios válidos, salvo error, fin de existencias,
  this coupon, this voucher, when you spend, valid until, next shop, este cupón, este vale,
  próxima compra, compra mínima, válido hasta, válido del, canjeable, validez, válido en,
  tus cupones, presenta este, entregue en caja, valid to, valid from, when you buy, min spend,
  minimum spend, cash value, hand to the`);

type Sign = [present: unknown, worth: number];

/** A quantity of one before the name, or a tax class after the amount. */
const TILL_COLUMN = /^1\s|[.,]\d\d\s?(?:€|EUR)?\s?[A-DFVZ]$/;
/** A shelf or a web shop gives the price of a kilo. A till gives it only with a weight. */
const UNIT_PRICE =
  /\d[.,]\d\d\s?€?\s?\/\s?(?:kg|[l1]|litr[eo])\b|\b(?:(?:au|le|per|el) (?:kg|kilo)\b|1 kg ?[:=])\D{1,4}\d+[.,]\d\d/i;
const WEIGHING = /\d[.,]\d{3}|[@x×]|kg.*kg/i;
const ENOUGH = 4;
const MOST_WORDS = 3;
const CONTRARY_WORD = -1.5;
const SHORTEST_LIST = 4;
const SHORTEST_HEADED_LIST = 2;
const LARGE_PRINT = 1.5;
const RAGGEDNESS = 0.08;
const SMALL_PRICE = 300;

const isTidy = ({ item: { amount, entry }, name }: Draft) =>
  amount.sound &&
  !amount.astray &&
  !amount.negative &&
  name !== '' &&
  valuesIn(name).length === 0 &&
  entry.row.height < LARGE_PRINT;

/** Products one under another, with their amounts in a column and little else between them. */
function isTillList(lines: Draft[], shortest: number): boolean {
  const edgeOf = ({ item }: Draft) => rightOf(item.entry.print);
  const column = median(lines.map(edgeOf)) ?? 0;
  const tidy = lines.filter((line) => isTidy(line) && Math.abs(edgeOf(line) - column) < RAGGEDNESS);
  const rows = (lines.at(-1)?.item.entry.index ?? 0) - (lines[0]?.item.entry.index ?? 0);
  return tidy.length >= Math.max(shortest, 0.6 * lines.length, 0.3 * rows);
}

/** A menu rounds its prices, writes its dishes out, and sells nothing twice or by weight. */
const signsOfList = (lines: Draft[]): Sign[] => [
  [true, 2],
  [shareOf(lines, ({ amount }) => amount % 5 !== 0 && amount % 10 !== 9) > 0.15, 1],
  [shareOf(lines, ({ name }) => name === name.toUpperCase()) > 0.7, 1],
  [shareOf(lines, ({ amount }) => amount < SMALL_PRICE) > 0.5, 0.5],
  [new Set(lines.map(({ name, amount }) => name + amount)).size < lines.length, 1],
  [
    lines.some(({ item, unit, discount }) => item.measure?.explicit || unit === 'kg' || discount),
    1.5,
  ],
  [shareOf(lines, ({ item }) => TILL_COLUMN.test(item.entry.print.text)) > 0.5, 2],
];

/** All that is said besides the products, whose names can be anything. */
function wordsAround({ entries, lines }: Receipt): Words {
  const products = new Set(lines.filter(isTidy).map(({ item }) => item.entry));
  const others = entries.filter((entry) => !products.has(entry) || products.size < SHORTEST_LIST);
  return wordsOf(others.map(({ print }) => print.text).join(' '));
}

const isDated = ({ item }: Draft) => datesIn(item.entry.print.text, true).length > 0;

const said = (words: Words, list: Phrase[]) => Math.min(countMentions(words, list), MOST_WORDS);

/** `settled`: the paper has a total or a payment, and so more than its looks to go by. */
function signsAgainst(receipt: Receipt, settled: boolean): Sign[] {
  const { page, ledger, lines, stamp } = receipt;
  const adverts = said(wordsAround(receipt), ADVERT_WORDS) * CONTRARY_WORD;
  const unitPrices = page.rows.filter((row) => UNIT_PRICE.test(row) && !WEIGHING.test(row));
  return [
    [true, said(page.words, LIST_WORDS) * CONTRARY_WORD * (stamp?.time ? 1 : 3)],
    [!ledger.balanced || lines.length < 2, adverts],
    // A till's coupon has the head and the stamp of a receipt.
    [!settled && lines.length < SHORTEST_LIST, adverts],
    [!settled, Math.min(unitPrices.length, MOST_WORDS) * CONTRARY_WORD * (stamp?.time ? 1 : 3)],
    // A leaflet's prices all end in 9.
    [!settled && !stamp?.time && lines.every(({ amount }) => amount % 10 === 9), CONTRARY_WORD],
    // A bank statement dates every row, and is mostly money going out.
    [lines.length > 1 && shareOf(lines, isDated) > 0.5, -8],
    [!ledger.balanced && shareOf(lines, ({ amount }) => amount < 0) >= 0.5, -3],
  ];
}

/**
 * Weighs what only a receipt has against what only other papers say. A photo can lack its head,
 * its foot or both, so that no one sign is needed.
 */
export function isReceipt(receipt: Receipt): boolean {
  const { page, entries, ledger, lines, chain, stamp } = receipt;
  const paid = entries.some((entry) => entry.amount && isPlainly(entry, 'tender', 'change'));
  const listLike = said(page.words, LIST_WORDS) > 1 && !stamp?.time && !chain;
  if (ledger.balanced && paid && !listLike) return true;

  const closed = entries.some((entry) => isPlainly(entry, 'due', 'total'));
  // A card slip alone says what was paid, but not for what.
  if (lines.length === 0 && !closed && !(chain && ledger.total)) return false;
  const columns = entries.some((entry) => is(entry, 'columns'));
  const totalled = ledger.total?.item.role !== undefined;
  const settled = closed || totalled || paid;
  if (!settled && !lines.some(isTidy) && lines.length < SHORTEST_LIST) return false;

  const tillWords = said(page.words, TILL_WORDS);
  const shop = chain !== undefined || mentions(page.head, GROCERS);
  const headed = stamp?.time ?? (columns || (shop && tillWords > 0));
  const signs: Sign[] = [
    [ledger.balanced, 2],
    [totalled || closed, 1],
    [totalled, 1],
    [totalled && lines.length > 0, 1],
    [paid && (closed || lines.length > 0), 2],
    [shop, chain ? 1.5 : 1],
    [stamp, stamp?.time ? 2 : 0.5],
    [columns, 1],
    ...(isTillList(
      lines,
      headed ? SHORTEST_HEADED_LIST : SHORTEST_LIST - Number(shop || tillWords > 0),
    )
      ? signsOfList(lines)
      : []),
    [true, tillWords],
    ...signsAgainst(receipt, settled),
  ];
  return signs.reduce((sum, [present, worth]) => sum + (present ? worth : 0), 0) >= ENOUGH;
}
