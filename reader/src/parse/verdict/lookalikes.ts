import { datesIn } from '../date-forms';
import type { Draft } from '../lines';
import { shareOf } from '../lists';
import { find, labels, phrases, wordsOf, type Words } from '../phrases';
import type { Receipt } from '../receipt';
import { isTidy, SHORTEST_LIST } from './list';
import { capped, said, type Sign } from './signs';
import { isPaid, tillMarksOn } from './till';

/** What other papers call themselves, in a row of their head. */
const TITLES = labels(`quotation, quote, estimate, presupuesto, *order form, hoja de pedido,
  *price list, lista de precios, tariff, tarifas, set menu*, *payslip, statement, bank statement,
  *credit card statement, extracto de cuenta, *balance enquiry, consulta de saldo, budget,
  monthly budget, ingredients*, ingredientes*, serves*, coupon, money off coupon, voucher,
  *return voucher, cupón, cupón descuento, vale descuento, vale de compra, cheque regalo,
  cheque ahorro, pfandbon, leergutbon`);

/** What lists, apps, banks, recipes and nutrition tables say. Their figures can add up too. */
export const LIST_WORDS = phrases(`shopping list, grocery list, to buy, lista de la compra,
  llista de la compra, budget, presupuesto, estimated, expenses, spending, gastos, income, ingresos,
  this month, este mes, recent transactions, movimientos, sort code, settings, ajustes, dashboard,
  add to basket, add to cart, your basket, your cart, añadir, carrito, carbohydrate, saturates,
  hidratos de carbono, valor energético, withdrawal, available balance, reintegro, per serving,
  saturadas, información nutricional, typical values, glucides, payee, net worth, overview, reports,
  salary, mortgage, nómina, settle up, you owe, you are owed, sort by, ordenar por,
  closing balance, minimum payment, net pay, national insurance, cheques payable, guide price`);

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
  minimum spend, cash value, hand to the, coupon for, redeem at`);

/** A shelf or a web shop gives the price of a kilo. A till gives it only with a weight. */
const UNIT_PRICE =
  /\d[.,]\d\d\s?€?\s?\/\s?(?:kg|[l1]|litr[eo])\b|\b(?:(?:au|le|per|el) (?:kg|kilo)\b|1 kg ?[:=])\D{1,4}\d+[.,]\d\d/i;
const WEIGHING = /\d[.,]\d{3}|[@x×]|kg.*kg/i;
const DAY_FIRST =
  /^\d\d?(?:\/\d\d| (?:jan|ene|feb|mar|a[pb]r|may|ju[nl]|aug|ago|sep|oct|nov|d[ei]c))\s/i;
const CONTRARY_WORD = -1.5;
const DAMNING = -12;

/** All that is said besides the products, whose names can be anything. */
function wordsAround({ entries, lines }: Receipt): Words {
  const products = new Set(lines.filter(isTidy).map(({ item }) => item.entry));
  const others = entries.filter((entry) => !products.has(entry) || products.size < SHORTEST_LIST);
  return wordsOf(others.map(({ print }) => print.text).join(' '));
}

const isDated = ({ item }: Draft) =>
  DAY_FIRST.test(item.entry.print.text) || datesIn(item.entry.print.text, true).length > 0;

/** No slip is forgiven, or `Served by` would head a recipe. */
const isTitle = (row: Words) =>
  TITLES.some((title) => find(row, title)?.strength === title.letters.length);

/** `settled`: the paper has a total or a payment, and so more than its looks to go by. */
export function signsAgainst(receipt: Receipt, settled: boolean): Sign[] {
  const { page, ledger, lines, stamp } = receipt;
  const adverts = said(wordsAround(receipt), ADVERT_WORDS) * CONTRARY_WORD;
  const unitPrices = page.rows.filter((row) => UNIT_PRICE.test(row) && !WEIGHING.test(row));
  const paid = isPaid(receipt);
  const marks = tillMarksOn(receipt);
  const isBill = ledger.balanced && lines.length > 1;
  return [
    [!paid && !(isBill && marks > 4) && page.headRows.some(isTitle), DAMNING],
    [true, said(page.words, LIST_WORDS) * CONTRARY_WORD * (stamp?.time ? 1 : 3)],
    [!isBill || marks < 2, adverts],
    // A till's coupon has the head and the stamp of a receipt.
    [!paid && lines.length < (settled ? 2 : SHORTEST_LIST), adverts],
    [!settled, capped(unitPrices.length) * CONTRARY_WORD * (stamp?.time ? 1 : 3)],
    // A leaflet's prices all end in 9.
    [
      !settled &&
        !stamp?.time &&
        page.headRows.length > 0 &&
        lines.every(({ amount }) => amount % 10 === 9),
      CONTRARY_WORD,
    ],
    // A bank statement dates every row, and is mostly money going out.
    [lines.length > 1 && shareOf(lines, isDated) > 0.5, DAMNING],
    [!ledger.balanced && shareOf(lines, ({ amount }) => amount < 0) >= 0.5, -3],
  ];
}
