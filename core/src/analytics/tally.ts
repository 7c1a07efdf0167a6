import { sumOf, type Minor } from '../money';

/** One part of a total, such as a category's or a store's. */
export interface Portion<Key> {
  key: Key;
  amount: Minor;
  /** From 0 to 1, of all that was spent. A part that refunds took below zero has none. */
  share: number;
}

export function addTo<Key>(tally: Map<Key, number>, key: Key, amount: number): void {
  tally.set(key, (tally.get(key) ?? 0) + amount);
}

/** The largest first. */
export function portionsOf<Key>(tally: ReadonlyMap<Key, Minor>): Portion<Key>[] {
  const spent = sumOf(tally.values(), (amount) => Math.max(0, amount));
  return [...tally]
    .map(([key, amount]) => ({ key, amount, share: amount > 0 ? amount / spent : 0 }))
    .sort((a, b) => b.amount - a.amount);
}
