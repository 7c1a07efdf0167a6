import type { RereadRow } from '../parse/print';
import { interpret, type Receipt } from '../parse/receipt';
import { inOrder } from './order';
import { overlapsOf, splice, stripOf, type Overlap, type Strip } from './overlap';

const NO_OVERLAP: Overlap = { pairs: [], score: 0 };
/** How many rows may be interpreted in all, over every joining that is tried. */
const ROW_BUDGET = 2500;
const MOST_JOININGS = 24;

/** The ways to join photos that are in order, likeliest first. */
function joinings([first = [], ...rest]: Strip[][]): Strip[][] {
  const rows = first.length + rest.flat().length;
  const most = Math.min(MOST_JOININGS, Math.ceil(ROW_BUDGET / rows));
  let joined = [{ strips: first, score: 0 }];
  for (const lower of rest) {
    joined = joined
      .flatMap(({ strips, score }) =>
        [...overlapsOf(strips, lower), NO_OVERLAP].map((overlap) => ({
          strips: splice(strips, lower, overlap),
          score: score + overlap.score,
        })),
      )
      .sort((a, b) => b.score - a.score)
      .slice(0, most);
  }
  return joined.map(({ strips }) => strips);
}

/**
 * Reads the photos of one receipt as one. The same row at a seam may have been photographed twice
 * or bought twice, and only the total can tell.
 */
export function interpretJoined(photos: readonly (readonly RereadRow[])[]): Receipt {
  if (photos.length <= 1) return interpret(photos[0] ?? []);
  let chosen: Receipt | undefined;
  for (const strips of joinings(inOrder(photos.map((rows) => rows.map(stripOf))))) {
    const receipt = interpret(strips.map(({ row }) => row));
    const { balanced, cost } = receipt.ledger;
    if (balanced && cost === 0) return receipt;
    if (!chosen || (balanced && (!chosen.ledger.balanced || cost < chosen.ledger.cost))) {
      chosen = receipt;
    }
  }
  return chosen ?? interpret([]);
}
