import type { Snapshot } from '@/services/storage/pages';

import { patched } from '../slices/tables';
import { stateOf } from './layout';

/** What was on disk, what is there now, and what this tab holds in memory. */
interface Versions<T> {
  base: T;
  theirs: T;
  mine: T;
}

const stampOf = (row: unknown): string =>
  row instanceof Object && 'updatedAt' in row ? String(row.updatedAt) : '';

/** Where both changed a row, keeping beats removing, then the later stamp wins, then this tab. */
function takesTheirs({ base, theirs, mine }: Versions<unknown>): boolean {
  if (theirs === base || theirs === mine) return false;
  return mine === base || mine === undefined || stampOf(theirs) > stampOf(mine);
}

function mergeTable({ base = {}, theirs = {}, mine = {} }: Partial<Versions<Snapshot[string]>>) {
  const taken = Object.keys({ ...base, ...theirs })
    .filter((id) => takesTheirs({ base: base[id], theirs: theirs[id], mine: mine[id] }))
    .map((id) => [id, theirs[id] ?? null] as const);
  return taken.length > 0 ? patched(mine, Object.fromEntries(taken)) : mine;
}

const ownerOf = (snapshot: Snapshot) => stateOf(snapshot).session?.ownerId ?? null;

/** Joins what was read from disk with this tab's unsaved changes, row by row. */
export function mergeSnapshots({ base, theirs, mine }: Versions<Snapshot>): Snapshot {
  // Two accounts never mix: the side that signed in or out takes all.
  if (ownerOf(theirs) !== ownerOf(mine)) return ownerOf(mine) === ownerOf(base) ? theirs : mine;
  return Object.fromEntries(
    Object.keys(mine).map((name) => [
      name,
      mergeTable({ base: base[name], theirs: theirs[name], mine: mine[name] }),
    ]),
  );
}
