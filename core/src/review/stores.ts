import type { Store } from '../entities';
import { normalizeStoreName } from '../stores';

const MOST_SUGGESTED = 3;

/** The first few stores whose names hold what is typed. None once it names a store in full. */
export function suggestStores(typed: string, stores: readonly Store[]): Store[] {
  const part = normalizeStoreName(typed);
  if (stores.some((store) => store.normalizedName === part)) return [];
  return stores.filter((store) => store.normalizedName.includes(part)).slice(0, MOST_SUGGESTED);
}
