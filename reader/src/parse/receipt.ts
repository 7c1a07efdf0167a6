import { chainsOf } from '../chains';
import type { Chain } from '../chains/types';
import { reconcile, type Ledger } from '../reconcile';
import { printedCount } from '../reconcile/count';
import { realignments } from '../reconcile/realign';
import { countryOf, type Country } from './countries';
import { stampOf, type Stamp } from './dates';
import { entriesOf, type Entry } from './entries';
import { pumpedSale } from './fuel';
import { itemsOf } from './items';
import { layoutOf } from './layout';
import { linesOf, type Draft } from './lines';
import { pageOf, type Page } from './page';
import type { RereadRow } from './print';

interface Bill {
  entries: Entry[];
  ledger: Ledger;
  lines: Draft[];
}

/** All that was made of some rows, which may yet prove to be no receipt. */
export interface Receipt extends Bill {
  page: Page;
  chain?: Chain;
  country: Country;
  stamp?: Stamp;
}

const TAX_INCLUDED = ['GBP', 'EUR'];

/** Classifies the rows, gathers them into items, and lets the arithmetic say what each means. */
function billOf(rows: readonly RereadRow[], chain: Chain | undefined, country: Country): Bill {
  const entries = entriesOf(rows, chain?.wording);
  const layout = layoutOf(entries, chain && { wrapsNames: false, ...chain });
  // Where prices include tax, a restaurant's bill may have no more than a subtotal over its foot.
  // Any other has only been cut off there.
  const subtotalMayStand =
    !chain && TAX_INCLUDED.includes(country.currency) && entries.at(-1)?.role !== 'subtotal';
  const ledger = reconcile(
    itemsOf(entries, layout),
    layout,
    subtotalMayStand,
    printedCount(entries),
  );
  return { entries, ledger, lines: linesOf(ledger, layout) };
}

const isWhole = ({ ledger, lines }: Bill) =>
  ledger.balanced && ledger.total?.stated === true && lines.every(({ name }) => name);

const MOST_PUMP_FIELDS = 4;
const WHOLE_AMOUNT = /^\D{0,3}\d{1,6}$/;

const withCents = (row: RereadRow): RereadRow => ({
  ...row,
  cells: row.cells.map((cell, at) =>
    at > 0 && WHOLE_AMOUNT.test(cell.text) ? { ...cell, text: `${cell.text}.00` } : cell,
  ),
});

/** Where the rows as they stand make no whole bill, tries the other things that they can be. */
function bestBillOf(rows: readonly RereadRow[], chain: Chain | undefined, country: Country): Bill {
  const bill = billOf(rows, chain, country);
  if (isWhole(bill)) return bill;
  const { entries, ledger } = bill;
  const totals = ledger.total ? [ledger.total] : ledger.claims;
  const fuel = bill.lines.length <= MOST_PUMP_FIELDS && pumpedSale(entries, totals);
  if (fuel) {
    return {
      entries,
      ledger: { ...ledger, total: fuel.total, balanced: true },
      lines: [fuel.line],
    };
  }
  const others = country.centless ? [rows.map(withCents)] : realignments(entries);
  return others.map((other) => billOf(other, chain, country)).find(isWhole) ?? bill;
}

export function interpret(rows: readonly RereadRow[]): Receipt {
  const page = pageOf(rows);
  const branches = chainsOf(page);
  const country = countryOf(
    page,
    branches.map((branch) => branch.country),
  );
  const chain = branches.find((branch) => branch.country === country.code) ?? branches[0];
  const bill = bestBillOf(rows, chain, country);
  return { ...bill, page, chain, country, stamp: stampOf(bill.entries, country.monthFirst) };
}
