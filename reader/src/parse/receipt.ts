import { chainsOf } from '../chains';
import type { Chain } from '../chains/types';
import { reconcile, type Ledger } from '../reconcile';
import { countryOf, type Country } from './countries';
import { stampOf, type Stamp } from './dates';
import { entriesOf, type Entry } from './entries';
import { itemsOf } from './items';
import { layoutOf } from './layout';
import { linesOf, type Draft } from './lines';
import { pageOf, type Page } from './page';
import type { RereadRow } from './print';

/** All that was made of some rows, which may yet prove to be no receipt. */
export interface Receipt {
  page: Page;
  chain?: Chain;
  country: Country;
  entries: Entry[];
  ledger: Ledger;
  lines: Draft[];
  stamp?: Stamp;
}

/** Classifies the rows, gathers them into items, and lets the arithmetic say what each means. */
export function interpret(rows: readonly RereadRow[]): Receipt {
  const page = pageOf(rows);
  const branches = chainsOf(page);
  const country = countryOf(
    page.text,
    page.words,
    branches.map((branch) => branch.country),
  );
  const chain = branches.find((branch) => branch.country === country.code) ?? branches[0];

  const entries = entriesOf(rows, chain?.wording);
  const layout = layoutOf(entries, chain && { wrapsNames: false, ...chain });
  // A restaurant's bill may end at its subtotal. A chain's has only been cut off there.
  const ledger = reconcile(itemsOf(entries, layout), layout, !chain);
  const stamp = stampOf(entries, country.monthFirst);
  return { page, chain, country, entries, ledger, lines: linesOf(ledger, layout), stamp };
}
