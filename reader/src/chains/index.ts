import type { Page } from '../parse/page';
import { countMentions, labels, mentions, phrases } from '../parse/phrases';
import * as es from './es';
import type { Chain } from './types';
import * as uk from './uk';

/** Footers name rivals and streets are named after anything, so a name counts by where it stands. */
const WORTH = { proof: 6, logo: 5, nameInHead: 4, nameElsewhere: 2, hint: 2, ownBrand: 2 };
const ENOUGH = 4;
const MOST_OWN_BRANDS = 2;
const SHORTEST_NAME_IN_TEXT = 4;
/** Real words that are one slip from a chain's logo. */
const LOOKALIKES = /ireland|booths|books|roots|soria|consumo/i;

const CHAINS: readonly Chain[] = [...Object.values(uk), ...Object.values(es)];

const MARKS = CHAINS.map((chain) => ({
  chain,
  logos: labels(chain.names),
  names: phrases(chain.names).filter(({ letters }) => letters.length >= SHORTEST_NAME_IN_TEXT),
  proofs: phrases(chain.proofs ?? ''),
  hints: phrases(chain.hints ?? ''),
}));
type Marks = (typeof MARKS)[number];

function worthOfName({ logos, names }: Marks, page: Page): number {
  const titles = page.headRows.filter((_, at) => !LOOKALIKES.test(page.rows[at] ?? ''));
  if (titles.some((row) => mentions(row, logos))) return WORTH.logo;
  if (mentions(page.head, names)) return WORTH.nameInHead;
  return mentions(page.words, names) ? WORTH.nameElsewhere : 0;
}

function scoreOf(marks: Marks, page: Page): number {
  const { chain, proofs, hints } = marks;
  // Many a Spanish shop is a `S.COOP.`
  if (chain.country === 'GB' && page.commas && !page.text.includes('£')) return 0;
  const ownBrands = page.rows.filter(
    (row) => chain.ownBrand?.test(row.replaceAll('0', 'O')) && /\d[.,]\d\d/.test(row),
  );
  return (
    worthOfName(marks, page) +
    WORTH.proof * countMentions(page.words, proofs) +
    WORTH.hint * countMentions(page.words, hints) +
    WORTH.ownBrand * Math.min(ownBrands.length, MOST_OWN_BRANDS)
  );
}

/** The chain that a receipt bears the marks of, in each country where that chain is known. */
export function chainsOf(page: Page): Chain[] {
  const scores = MARKS.map((marks) => scoreOf(marks, page));
  const key = CHAINS[scores.indexOf(Math.max(ENOUGH, ...scores))]?.key;
  return CHAINS.filter((chain) => chain.key === key);
}
