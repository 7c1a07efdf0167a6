import { KEY_LENGTH, UNEDITED, type Store } from '../entities';
import { foldWords } from '../text';

const COMPANY_WORDS = /\b(and|s ?[al]( ?u)?|ltd|plc|stores|supermarkets?|supermercados?)\b/g;

/** `Sainsbury's`, `SAINSBURYS` and `Sainsburys Supermarkets Ltd` are all `sainsburys`. */
export function normalizeStoreName(name: string): string {
  const words = foldWords(name);
  const telling = words.replace(COMPANY_WORDS, '').trim() || words || name.trim();
  return telling.replaceAll(' ', '').slice(0, KEY_LENGTH);
}

/**
 * The id derives from the name, so two offline devices agree on it. The reader gives every
 * branch of a chain the chain's name, which makes them one store.
 */
export function newStore(name: string, chainKey: string | null): Store {
  const normalizedName = normalizeStoreName(name);
  return {
    id: `store:${normalizedName}`,
    userId: '',
    updatedAt: UNEDITED,
    name: name.trim(),
    normalizedName,
    chainKey,
  };
}
