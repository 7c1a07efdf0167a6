import type { CategoryKey } from '@capazo/core/categories';
import type { ReceiptKind } from '@capazo/core/entities';
import type { Mills } from '@capazo/core/money';

import { categorise } from '../categories';
import { FUEL } from './fuel';
import { best, median, shareOf } from './lists';
import type { Page } from './page';
import { countMentions, mentions, phrases } from './phrases';
import type { Receipt } from './receipt';

/** How a business that is no grocer describes itself. */
export const OTHER_TRADES = phrases(`restaurant, ristorante, cafe, caffe, cafetería, kafetegia,
  coffee, tea room, bar, pub, inn, arms, tavern, taberna, tapas, bistro, brasserie, pizza,
  pizzeria, trattoria, grill, diner, kitchen, sushi, tandoori, burger, kebab, takeaway,
  cervecería, mesón, asador, marisquería, chiringuito, churrería, heladería, hostelería,
  restauración, hotel, mcdonald's, kfc, subway, starbucks, costa, greggs, pret a manger, nando's,
  wagamama, wetherspoon, telepizza, vips, pharmacy, chemist, farmacia, pharmacie, apotheke,
  drogerie, superdrug, petrol, filling station, service station, gasolinera, estación de servicio,
  tankstelle, repsol, cepsa, ferretería, parking, ikea, decathlon, primark, argos`);

export const GROCERS = phrases(`supermarket, supermercado, supermercat, supermarkt, supermarché,
  supermercato, hipermercado, market, mart, stores, foods, grocer, grocery, convenience,
  farm shop, butcher, alimentación, frutería, fruites, carnicería, pescadería, panadería,
  autoservicio, granel, costco, farmfoods, budgens, londis, nisa, booths, dunnes, supervalu,
  coviran, bonarea, ametller, alimerka, leclerc, intermarché, auchan, monoprix, rewe, edeka,
  penny, kaufland, esselunga, conad, albert heijn, jumbo, continente, pingo doce, walmart,
  trader joe's, kroger, safeway, woolworths, coles, migros, coop, unicoop, eurospin, despar,
  franprix, super u, biedronka, publix, wegmans, centra, costcutter, off licence, masymas, lupa,
  fairprice, billa, hofer, netto, rema 1000, delhaize, colruyt, loblaws`);

/** A numbered table or pump. Supermarkets print these in their cafés and filling stations. */
export const PLACE =
  /(?:^|\t|\d )\W*(?:t[ae]b[l1i]e|tbl|mesa|taula|tisch|tavolo|covers?|guests?|comensales|pump|surtidor|pompe)\s*(?:n[uo°º]\w*)?\W*[A-Z]?\d{1,3}(?![\d.,]*[.,]\d\d)/im;
const SERVICE =
  /^barra\W*\d*$|\b(?:eat|dine)[ -]?in\b|service ?charge|gratuity|camarer[oa]|waiter/im;
const SIDELINES = phrases('cafe, cafetería, kafetegia, restaurant, gasolinera, pharmacy');

/** Spain and Italy tax staple foods at this rate, and no meal. */
const STAPLE_RATE = /(?<![\d.,])4(?:[.,]00?)? ?%.*\d[.,]\d\d/;

/** What cafés and chemists sell too. */
const SOLD_ANYWHERE: CategoryKey[] = [
  'other',
  'drinks',
  'coffee_tea',
  'alcohol',
  'ready_meals',
  'personal_care',
  'household',
];
const GROCERY_SHARE = 0.5;
const PRICE_WEIGHT = 0.4;
const DISH_PRICE: Mills = 4000;
const LONGEST_TITLE = 3;
const LINES_SAMPLED = 40;

/** Groceries are mostly cheap foods at odd prices. Dishes cost more, and their prices are round. */
function looksLikeGroceries({ country, lines }: Receipt): boolean {
  const context = {
    kind: 'grocery',
    language: country.language,
    abroad: !country.language,
  } as const;
  const foods = shareOf(
    lines.slice(0, LINES_SAMPLED),
    ({ name }) => !SOLD_ANYWHERE.includes(categorise(name, context)),
  );
  const oddPrices = shareOf(lines, ({ amount }) => amount % 5 !== 0);
  const dear = (median(lines.map(({ unitPrice }) => unitPrice)) ?? 0) > DISH_PRICE;
  // British grocers round their prices too.
  const round = oddPrices === 0 && country.code !== 'GB';
  // Where the names are in no language that we know, only the prices can tell.
  const weight = country.language ? PRICE_WEIGHT : 1;
  return foods + weight * (oddPrices - Number(dear) - Number(round)) >= GROCERY_SHARE;
}

/** A short row of the head names a sideline. An advert or a list of telephones is longer. */
function isSideline({ rows, headRows }: Page): boolean {
  return headRows.some((words, at) => {
    const row = rows[at] ?? '';
    const isTitle = (row.match(/\p{L}{2,}/gu)?.length ?? 0) <= LONGEST_TITLE && !/\d{4}/.test(row);
    return PLACE.test(row) || (isTitle && mentions(words, SIDELINES));
  });
}

export function kindOf(receipt: Receipt): ReceiptKind {
  const { page, chain, lines } = receipt;
  if (FUEL.test(best(lines, ({ amount }) => amount)?.name ?? '')) return 'other';
  if (chain) return chain.kind ?? (isSideline(page) ? 'other' : 'grocery');
  if (PLACE.test(page.text) || SERVICE.test(page.text)) return 'other';

  const lean = countMentions(page.head, GROCERS) - countMentions(page.head, OTHER_TRADES);
  if (lean !== 0) return lean > 0 ? 'grocery' : 'other';
  if (FUEL.test(page.text)) return 'other';
  if (lines.some(({ unit }) => unit === 'kg') || mentions(page.words, GROCERS)) return 'grocery';
  return STAPLE_RATE.test(page.text) || looksLikeGroceries(receipt) ? 'grocery' : 'other';
}
