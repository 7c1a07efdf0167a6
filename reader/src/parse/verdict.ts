import { valuesIn } from './amounts';
import { shareOf } from './lists';
import { countMentions, phrases } from './phrases';
import type { Receipt } from './receipt';
import { is, isPlainly } from './roles';

/** What tills and card terminals print around the products. */
const TILL_WORDS =
  phrases(`vat no, vat number, vat reg, receipt, tax invoice, cashier, till, operator,
  served by, thank you for, auth code, merchant, aid, contactless, cardholder, factura, simplificada,
  cif, nif, caja, atendió, atendido, gracias por, gràcies per, documento commerciale, kassenbon,
  vielen dank, merci de`);

/** What menus, labels, leaflets, lists, coupons and apps say, and receipts hardly ever. */
const OTHER_WORDS = phrases(`menu, starters, mains, main courses, sides, desserts, appetizers,
  served with, wine list, price list, allergens, la carta, entrantes, primeros, segundos, postres,
  raciones, lista de precios, alérgenos, nutrition, kcal, carbohydrate, saturates, ingredients,
  nutricional, hidratos, ingredientes, use by, best before, keep refrigerated, consumir antes,
  per 100g, per kg, el kilo, el litro, shopping list, grocery list, to buy, lista de la compra, budget,
  presupuesto, expenses, gastos, income, ingresos, transactions, movimientos, sort code, settings,
  add to basket, add to cart, your basket, añadir, carrito, while stocks last, offers valid,
  ofertas válidas, fin de existencias, this coupon, this voucher, when you spend, valid until,
  next shop, este cupón, este vale, próxima compra, compra mínima, válido hasta, válido del,
  canjeable`);

const ENOUGH = 4;
const MOST_WORDS = 3;
const SHORTEST_LIST = 4;

/** Products one under another, with their amounts in a column and nothing else between them. */
function isTillList({ lines, entries }: Receipt): boolean {
  const rows = lines.map(({ item }) => item.entry);
  const span = entries.slice(rows[0]?.index, (rows.at(-1)?.index ?? 0) + 1);
  const tidy = lines.filter(
    ({ item: { amount, entry }, name }) =>
      name &&
      amount.sound &&
      !amount.astray &&
      valuesIn(name).length === 0 &&
      entry.row.height < 1.5,
  );
  return tidy.length >= Math.max(SHORTEST_LIST, 0.7 * lines.length, 0.3 * span.length);
}

/**
 * Weighs what only a receipt has against what only other papers say. A photo can lack its head,
 * its foot or both, so that no one sign is needed.
 */
export function isReceipt(receipt: Receipt): boolean {
  const { page, entries, ledger, lines, chain, stamp } = receipt;
  if (lines.length === 0 && !ledger.total) return false;
  const priced = entries.filter(({ amount }) => amount);
  const paid = priced.some((entry) => isPlainly(entry, 'tender', 'change'));
  if (ledger.balanced && paid) return true;

  const listed = isTillList(receipt);
  const signs: [present: unknown, worth: number][] = [
    [ledger.balanced, 2],
    [ledger.total?.stated, 2],
    [ledger.total?.stated && lines.length > 1, 1],
    [paid, 2],
    [chain, 1.5],
    [stamp?.time, 1.5],
    [entries.some((entry) => is(entry, 'columns')), 1],
    [listed, 2],
    // A menu rounds its prices, writes its dishes out and sells nothing twice or by weight.
    [listed && shareOf(lines, ({ amount }) => amount % 5 !== 0 && amount % 10 !== 9) > 0.15, 1],
    [listed && shareOf(lines, ({ name }) => name === name.toUpperCase()) > 0.7, 1],
    [listed && shareOf(lines, ({ amount }) => amount < 300) > 0.5, 0.5],
    [listed && new Set(lines.map(({ name }) => name)).size < lines.length, 1],
    [listed && lines.some(({ item, discount }) => item.measure?.explicit || discount > 0), 1.5],
  ];
  const evidence = signs.reduce((sum, [present, worth]) => sum + (present ? worth : 0), 0);
  const tillWords = Math.min(countMentions(page.words, TILL_WORDS), MOST_WORDS);
  const otherWords = Math.min(countMentions(page.words, OTHER_WORDS), MOST_WORDS);
  return evidence + tillWords - 1.5 * otherWords >= ENOUGH;
}
