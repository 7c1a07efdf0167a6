import { countMentions, find, labels, mentions, phrases, type Words } from '../parse/phrases';
import type { Page } from '../parse/page';
import * as es from './es';
import type { Chain } from './types';
import * as uk from './uk';

export const CHAINS: readonly Chain[] = [...Object.values(uk), ...Object.values(es)];

const MARKS = CHAINS.map((chain) => ({
  chain,
  logos: labels(chain.names),
  names: phrases(chain.names),
  proofs: phrases(chain.proofs ?? ''),
  hints: phrases(chain.hints ?? ''),
}));

/** Footers name rivals and streets are named after anything, so a name counts by where it stands. */
const WORTH = { proof: 6, logo: 5, nameInHead: 4, nameElsewhere: 2, hint: 2, ownBrand: 2 };
const ENOUGH = 4;
const MOST_OWN_BRANDS = 2;

function scoreOf({ chain, logos, names, proofs, hints }: (typeof MARKS)[number], page: Page) {
  const isLogo = (row: Words) => logos.some((logo) => find(row, logo));
  const ownBrands = page.rows.filter(
    (row) => chain.ownBrand?.test(row.replaceAll('0', 'O')) && /\d[.,]\d\d/.test(row),
  );
  const named = page.headRows.some(isLogo)
    ? WORTH.logo
    : mentions(page.head, names)
      ? WORTH.nameInHead
      : WORTH.nameElsewhere * Number(mentions(page.words, names));
  return (
    named +
    WORTH.proof * countMentions(page.words, proofs) +
    WORTH.hint * countMentions(page.words, hints) +
    WORTH.ownBrand * Math.min(ownBrands.length, MOST_OWN_BRANDS)
  );
}

/** The chain that a receipt bears the marks of, in each country where that chain is known. */
export function chainsOf(page: Page): Chain[] {
  const scores = MARKS.map((marks) => scoreOf(marks, page));
  const highest = Math.max(ENOUGH, ...scores);
  const key = CHAINS[scores.indexOf(highest)]?.key;
  return CHAINS.filter((chain) => chain.key === key);
}
