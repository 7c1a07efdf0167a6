import type { CategoryKey } from '../categories';
import { KEY_LENGTH, LIMITS, UNEDITED, type Catalogue, type Product, type Size } from '../entities';
import { foldWords } from '../text';
import { displayNameOf } from './display';
import { meaningOf, type Meaning } from './meaning';
import { readName } from './reading';
import { piecesOf, splitSize } from './size';

export interface ProductIdentity {
  normalizedName: string;
  displayName: string;
  size: Size | null;
}

/** `TORTILLA TRI` is as English as it is Spanish, but only in Spanish does it name something. */
function likeliestMeaning(name: string, size: Size | null): Meaning {
  const [likelier, other] = readName(name);
  const meaning = meaningOf(likelier, size);
  const rival = other && meaning.strays !== 0 ? meaningOf(other, size) : undefined;
  return rival?.strays === 0 ? rival : meaning;
}

function readIdentity(tillName: string): ProductIdentity {
  const printed = tillName.trim().slice(0, LIMITS.nameLength) || '?';
  const { size, rest } = splitSize(printed);
  const { key, shown, count } = likeliestMeaning(rest, size);
  // A name that is all label and size, such as `TESCO 500G`, can only stand for itself.
  const normalizedName = key || foldWords(printed) || printed;
  const displayName = (key && displayNameOf(shown)) || printed;
  return {
    normalizedName: normalizedName.slice(0, KEY_LENGTH),
    displayName: displayName.slice(0, LIMITS.nameLength).trim(),
    size: size ?? (count === null ? null : piecesOf(count)),
  };
}

/** A household buys the same things again and again, so most names have been met before. */
const remembered = new Map<string, ProductIdentity>();
const MOST_REMEMBERED = 10_000;

/** What a till name says about the product and its pack. */
export function identifyProduct(tillName: string): ProductIdentity {
  const identity = remembered.get(tillName) ?? readIdentity(tillName);
  if (remembered.size >= MOST_REMEMBERED) remembered.clear();
  remembered.set(tillName, identity);
  return identity;
}

/** The id derives from the normalized name, so two offline devices agree on it. */
export function newProduct(identity: ProductIdentity, categoryId: CategoryKey): Product {
  return {
    id: `product:${identity.normalizedName}`,
    userId: '',
    updatedAt: UNEDITED,
    normalizedName: identity.normalizedName,
    displayName: identity.displayName,
    defaultCategoryId: categoryId,
    mergedInto: null,
    distinctFrom: [],
    sizes: [],
  };
}

export const correctionId = (tillName: string): string =>
  `till:${foldWords(tillName).replaceAll(' ', '').slice(0, KEY_LENGTH)}`;

/**
 * The product that stands for `id` after the user's merges. Two devices can merge a pair in
 * opposite directions; the lowest id of such a ring then stands for all of it.
 */
export function canonicalProductId(id: string, catalogue: Pick<Catalogue, 'product'>): string {
  const path = [id];
  for (let current = id; ;) {
    const next = catalogue.product(current)?.mergedInto;
    if (!next || !catalogue.product(next)) return current;
    if (path.includes(next)) return path.slice(path.indexOf(next)).sort()[0] ?? next;
    path.push(next);
    current = next;
  }
}
