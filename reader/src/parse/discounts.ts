import { shareOut, sumOf, toMinor, type Minor } from '@capazo/core/money';
import { foldWords } from '@capazo/core/text';

import type { Layout } from './layout';
import type { Draft } from './lines';
import { wordsOf } from './phrases';
import { is, isVoucher } from './roles';

const BUNDLE = /(\d)\s*(?:[fp][o0]r|f|(?<=\b\d)x(?=\d\b))\s*[£€$fE]?\s*(\d+(?:[.,]\d\d?)?)/i;
const TIMES = /^(\d\d?)\s*x\s/i;
const PERCENT = /(\d\d?(?:[.,]\d\d?)?) ?%/;
const MEAL_DEAL = /meal\s*deal/i;
const MEAL_DEAL_SIZE = 3;
const STEM_LENGTH = 4;
const SECOND_UNIT = /2\s?[ªa]?\s*u(ni)?d/i;
/** Words of an offer that name no product. */
const OFFER_WORDS = new Set(
  `for any buy off mix match and the offer price saving savings discount deal meal promo coupon
  plus dto descuento cupon oferta unidad por con del`.split(/\s+/),
);

const remaining = (products: Draft[]) => sumOf(products, (line) => line.amount - line.discount);
const pieces = (line: Draft) => (line.unit === 'each' ? line.quantity : 1);

/** Tills cut words short, each in its own way, so that only their starts can be compared. */
const stemsOf = (name: string) =>
  foldWords(name)
    .split(' ')
    .filter((word) => /^\p{L}[\p{L}0]{2}/u.test(word) && !OFFER_WORDS.has(word))
    .map((word) => wordsOf(word).letters.slice(0, STEM_LENGTH));

/** The products that share the most words with an offer. */
function namedBy(offer: Draft, products: Draft[]): Draft[] {
  const stems = stemsOf(offer.name);
  if (stems.length === 0) return [];
  const scores = products.map(({ words: { letters, breaks } }) => {
    const has = (stem: string) =>
      stem.length < STEM_LENGTH ? breaks.has(letters.indexOf(stem)) : letters.includes(stem);
    return stems.filter(has).length;
  });
  const highest = Math.max(0, ...scores);
  return highest * 2 >= stems.length ? products.filter((_, at) => scores[at] === highest) : [];
}

/** The products on which `2 for £3` or `3 for 2` saves exactly this much. */
function bundledBy(offer: Draft, products: Draft[]): Draft[] {
  const [, size, deal] = BUNDLE.exec(offer.item.entry.label.text) ?? [];
  if (!size || !deal) return [];
  const [count, price] = [Number(size), Number(deal.replace(',', '.'))];
  const saves = (group: Draft[]) => {
    const bundles = group.reduce((sum, line) => sum + pieces(line), 0) / count;
    const full = sumOf(group, (line) => line.amount);
    const paid = [toMinor(price) * bundles, (full * price) / count];
    return Number.isInteger(bundles) && paid.includes(full - offer.amount);
  };
  const samePrice = new Map<number, Draft[]>(products.map((line) => [line.unitPrice, []]));
  for (const line of products) samePrice.get(line.unitPrice)?.push(line);
  return (
    [namedBy(offer, products), lastPieces(products, count), ...samePrice.values()].find(saves) ?? []
  );
}

/** Whether an offer is its stated percentage of a sum, to the cent that tills round either way. */
function isShareOf(offer: Draft, sum: Minor): boolean {
  const percent = Number(PERCENT.exec(offer.item.entry.label.text)?.[1]?.replace(',', '.'));
  return Math.abs((sum * percent) / 100 - offer.amount) < 1;
}

/** The one product on which, or on one piece of which, `20% off` saves exactly this much. */
function cutBy(offer: Draft, products: Draft[]): Draft[] {
  const cut = products.filter(
    (line) =>
      line.discount === 0 &&
      [1, pieces(line)].some((parts) => isShareOf(offer, line.amount / parts)),
  );
  return cut.length === 1 ? cut : [];
}

function lastPieces(products: Draft[], count: number): Draft[] {
  let left = count;
  const first = products.findLastIndex((line) => (left -= pieces(line)) <= 0);
  return products.slice(Math.max(0, first));
}

/** A saving among the products follows the last of those that earned it. */
function precedingFor(offer: Draft, products: Draft[], layout: Layout): Draft[] {
  const { text } = offer.item.entry.label;
  const since = products.slice(0, -1).findLastIndex((line) => line.discount > 0) + 1;
  const open = layout.spreadsOffers ? products.slice(-1) : products.slice(since);
  const bundle = bundledBy(offer, open);
  if (bundle.length > 0) return bundle;
  if (MEAL_DEAL.test(text)) return lastPieces(open, MEAL_DEAL_SIZE);

  const count = SECOND_UNIT.test(text) ? 2 : Number(TIMES.exec(text)?.[1] ?? 1);
  const alike = open.filter((line) => line.unitPrice === open.at(-1)?.unitPrice);
  const counted = lastPieces(alike, count);
  return remaining(counted) >= offer.amount ? counted : alike;
}

function productsFor(offer: Draft, products: Draft[], layout: Layout): Draft[] {
  const { item, code } = offer;
  if (is(item, 'basket', 'savings', 'charge')) return [];
  const key = (text = '') => wordsOf(text).letters;
  const coded = code ? products.filter((line) => key(line.code) === key(code)) : [];
  if (coded.length > 0) return coded;
  if (products.length > 2 && isShareOf(offer, remaining(products))) return [];
  const isGeneral = !is(item, 'discount') && isVoucher(item.title);
  if (item.section === 'list' && !isGeneral && !layout.detachedOffer?.test(item.entry.label.text)) {
    return precedingFor(offer, products, layout);
  }
  const ways = [bundledBy, namedBy, cutBy].map((way) => way(offer, products));
  return ways.find((found) => found.length > 0) ?? [];
}

/** Shares a saving among the products that earned it. False where the paper does not say which. */
export function applyDiscount(offer: Draft, lines: Draft[], layout: Layout): boolean {
  const products = lines.filter((line) => line.amount > 0);
  const owners = productsFor(offer, products, layout);
  if (remaining(owners) < offer.amount) return false;
  const shares: Minor[] = shareOut(
    offer.amount,
    owners.map((line) => remaining([line])),
  );
  owners.forEach((line, at) => {
    line.discount += shares[at] ?? 0;
    line.reduced ||= is(offer.item, 'reduced');
    line.uncertain ||= offer.uncertain;
  });
  return true;
}
