import { best } from '../parse/lists';
import { interpret } from '../parse/receipt';
import { overlapsOf, type Strip } from './overlap';

/** People mostly photograph from the top down, and one shared row may be a true repeat. */
const AS_GIVEN_WORTH = 1.2;
const MISPLACED_COST = 2;
const SHORTEST_HEAD = 2;

/** How far down a receipt a photo lies: 0 the head, 1 products only, 2 the total, 3 the foot. */
function depthOf(photo: readonly Strip[], given: number): number {
  const { page, lines, ledger } = interpret(photo.map(({ row }) => row));
  if (ledger.total?.stated) return lines.length > 0 ? 2 : 3;
  if (lines.length === 0) return given === 0 ? 0 : 3;
  return page.headRows.length >= SHORTEST_HEAD ? 0 : 1;
}

function orders(places: readonly number[]): number[][] {
  if (places.length <= 1) return [[...places]];
  return places.flatMap((first) =>
    orders(places.filter((place) => place !== first)).map((rest) => [first, ...rest]),
  );
}

/** Puts the photos of one receipt in order, by their overlaps and by what each shows. */
export function inOrder(photos: readonly Strip[][]): Strip[][] {
  const depths = photos.map(depthOf);
  const worths = photos.map((upper, from) =>
    photos.map((lower, to) => {
      if (from === to) return 0;
      const overlap = overlapsOf(upper, lower)[0]?.score ?? 0;
      const climb = Math.max(0, (depths[from] ?? 0) - (depths[to] ?? 0));
      return overlap + (to === from + 1 ? AS_GIVEN_WORTH : 0) - MISPLACED_COST * climb;
    }),
  );
  const worthOf = (order: number[]) =>
    order.slice(1).reduce((sum, to, at) => sum + (worths[order[at] ?? 0]?.[to] ?? 0), 0);
  const order = best(orders([...photos.keys()]), worthOf) ?? [];
  return order.map((place) => photos[place] ?? []);
}
