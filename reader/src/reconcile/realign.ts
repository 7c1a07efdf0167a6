import type { Entry } from '../parse/entries';
import { rightOf } from '../parse/print';
import { is } from '../parse/roles';
import type { Row } from '../rows/types';

const MOST_LONE_AMOUNTS = 2;
const DIRECTIONS = [-1, 1];
const SAVINGS = ['discount', 'basket', 'savings'] as const;

/** Its words and its sign agree, which shows that its amount has not moved. */
const isSaving = (entry: Entry) => is(entry, ...SAVINGS) && entry.amount?.negative;

/** A row's cells on either side of the gap before its amount. */
function halves({ row: { cells }, label, amount }: Entry) {
  const edge = amount ? (label.text ? rightOf(label) : -Infinity) : Infinity;
  return {
    words: cells.filter((cell) => cell.left < edge),
    figures: cells.filter((cell) => cell.left >= edge),
  };
}

/** Moves a lone amount, and each next to it, a row towards the nearest name that has none. */
function shifted(entries: readonly Entry[], lone: Entry, step: number): Row[] | undefined {
  const rows: Row[] = entries.map(({ row }) => row);
  for (let from = lone, to; (to = entries[from.index + step]); from = to) {
    if (!from.amount?.apart || (isSaving(from) && !is(to, ...SAVINGS))) return undefined;
    const cells = [...halves(to).words, ...halves(from).figures];
    rows[to.index] = { cells, advance: to.row.advance, height: to.row.height, doubtful: true };
    if (!to.amount) return to.nameless ? undefined : rows.toSpliced(lone.index, 1);
  }
  return undefined;
}

/**
 * Curled paper can put a run of amounts beside the wrong names. That leaves a name without an
 * amount at one end of the run, and an amount without a name at the other. These are the ways to
 * undo it.
 */
export function realignments(entries: readonly Entry[]): Row[][] {
  return entries
    .filter(({ amount, label }) => amount?.sound && !amount.astray && label.text === '')
    .slice(0, MOST_LONE_AMOUNTS)
    .flatMap((lone) => DIRECTIONS.map((step) => shifted(entries, lone, step)))
    .filter((rows) => rows !== undefined);
}
