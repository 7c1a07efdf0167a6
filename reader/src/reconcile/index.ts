import { sumOf, type Minor } from '@capazo/core/money';
import { MISMATCH_TOLERANCE } from '@capazo/core/receipts';

import { namesGrocery } from '../categories';
import type { Item } from '../parse/items';
import type { Layout } from '../parse/layout';
import { best } from '../parse/lists';
import { countIn } from './count';
import { changeOf, optionsOf, type Option } from './options';
import { LONGEST_TALLY } from './running';
import { claimsOf, type Claim } from './totals';

/** An item as it is finally understood. */
export interface Posting extends Option {
  item: Item;
}

export interface Ledger {
  postings: Posting[];
  total?: Claim;
  /** Every figure that might have been the total. */
  claims: Claim[];
  /** The items from the total on. */
  footer: Item[];
  /** The postings add up to the total. */
  balanced: boolean;
  /** How far the postings are from the likeliest reading of each item. */
  cost: number;
}

/** The cheapest choice of options so far that comes to a sum. */
interface Path {
  sum: Minor;
  cost: number;
  products: number;
  /** Differs between paths that give the products different amounts. */
  signature: number;
  /** The cost of the cheapest other way to the same sum. */
  rival: number;
  step?: { option: Option; previous: Path };
}

/** With enough unlikely readings any sum can be reached, so that reaching it proves nothing. */
const BUDGET = 3.5;
/** Nor does it where blurred print offers over this many likelier sums. */
const MOST_LIKELIER_SUMS = 20;
/** Lines a few cents out raise no warning, so there it is worth trying unlikelier readings. */
const NEAR_MISS_BUDGET = 7;
const UNLABELLED_BUDGET = 1;
const UNBALANCED_COST = 7;
/** Two explanations closer than this cannot be told apart. */
const CLEAR_MARGIN = 0.8;
const MOST_PATHS = 100;
const UNREAD_SUBTOTAL_COST = 2;

function keep(paths: Map<Minor, Path>, path: Path): void {
  const other = paths.get(path.sum);
  if (!other) return void paths.set(path.sum, path);
  const [winner, loser] = path.cost < other.cost ? [path, other] : [other, path];
  const rival = loser.signature === winner.signature ? loser.rival : loser.cost;
  paths.set(path.sum, { ...winner, rival: Math.min(winner.rival, rival) });
}

function advance(paths: readonly Path[], item: Item, options: readonly Option[] = []): Path[] {
  const next = new Map<Minor, Path>();
  for (const previous of paths) {
    // A row that repeats the sum so far is a subtotal, whatever its words were read as.
    const echoes =
      options[0]?.value === previous.sum && previous.products > 1 && !namesGrocery(item.title.text);
    const echo: Option = { effect: 'none', value: previous.sum, cost: UNREAD_SUBTOTAL_COST };
    for (const option of echoes ? [...options, echo] : options) {
      if (previous.cost + option.cost > NEAR_MISS_BUDGET) continue;
      const adds = option.effect === 'adds';
      keep(next, {
        sum: previous.sum + changeOf(option),
        cost: previous.cost + option.cost,
        products: previous.products + Number(adds),
        signature: previous.signature + (adds ? option.value ** 2 : 0),
        rival: previous.rival + option.cost,
        step: { option, previous },
      });
    }
  }
  return [...next.values()].sort((a, b) => a.cost - b.cost).slice(0, MOST_PATHS);
}

function pathTo({ value: total, item, disputed }: Claim, paths: readonly Path[]): Path | undefined {
  const path = paths.find(({ sum }) => sum === total);
  if (!path?.step || (total === 0 && path.products === 0)) return undefined;
  // Only the sum says that such a row, or reading, is the total, and so it must need no repair.
  const restsOnSum = !item.role || disputed || Math.abs(total) !== item.amount.value;
  if (restsOnSum) return path.cost <= UNLABELLED_BUDGET ? path : undefined;
  if (Math.abs((paths[0]?.sum ?? 0) - total) <= MISMATCH_TOLERANCE) return path;
  const isLikely = path.cost <= BUDGET && paths.indexOf(path) <= MOST_LIKELIER_SUMS;
  return isLikely && path.rival - path.cost >= CLEAR_MARGIN ? path : undefined;
}

function postingsAlong(path: Path | undefined, items: readonly Item[]): Posting[] {
  const options: Option[] = [];
  for (let step = path?.step; step; step = step.previous.step) options.unshift(step.option);
  return items.flatMap((item, at) => (options[at] ? { ...options[at], item } : []));
}

/**
 * Chooses the total, and what each amount before it means, so that the receipt adds up. Only
 * readings that the recogniser offered take part: where none fit, the likeliest stay as they are.
 */
export function reconcile(
  items: readonly Item[],
  layout: Layout,
  subtotalMayStand: boolean,
  itemsSold = 0,
): Ledger {
  const stages: Path[][] = [[{ sum: 0, cost: 0, products: 0, signature: 0, rival: Infinity }]];
  const options = optionsOf(items, layout);
  items.forEach((item, at) => stages.push(advance(stages[at] ?? [], item, options[at])));

  // Where the till counted more items than were read, a repair only hides the loss of a row.
  const hidesLoss = (path: Path) =>
    path.cost > 0 && countIn(postingsAlong(path, items), layout) < itemsSold;
  const claims = claimsOf(items, subtotalMayStand);
  const outcomes = claims
    .map((total) => {
      const path = pathTo(total, stages[total.end] ?? []);
      return { total, path: path && !hidesLoss(path) ? path : undefined };
    })
    .filter(({ total, path }) => path ?? total.stated);
  const { total, path } =
    best(
      outcomes,
      (one) => -one.total.cost - Math.min(one.path?.cost ?? Infinity, UNBALANCED_COST),
    ) ?? {};

  const postings = postingsAlong(path ?? stages[total?.end ?? items.length]?.[0], items);
  return {
    postings,
    total,
    claims,
    footer: items.slice(postings.length, postings.length + LONGEST_TALLY),
    balanced: total !== undefined && sumOf(postings, changeOf) === total.value,
    cost: path?.cost ?? 0,
  };
}
