import { find, labels, wordsOf, type Phrase } from './phrases';
import { WORDING, type Role, type Wording } from './wording';

/** What a row's words say that it is. */
export interface Caption {
  role?: Role;
  /** The row says nothing else. `TOTAL` is plain; `TOTAL GREEK YOGURT` may be a product. */
  plain: boolean;
}

export type Glossary = { role: Role; phrase: Phrase }[];

const NUMBERS_AND_CURRENCIES =
  /(?<!\p{L})\d+(?![\p{L}\d])|\d{3,}|\b(eur|euros?|gbp|usd|chf|aud|cad|sgd|pln|sek|rm)\b|\(.?\)/giu;
const STRAY_LETTERS = 2;

const compile = (wording: Wording): Glossary =>
  (Object.keys(wording) as Role[]).flatMap((role) =>
    labels(wording[role] ?? '').map((phrase) => ({ role, phrase })),
  );

const GENERAL = compile(WORDING);

/** A chain's own wording comes first, so that it wins over the same words in general use. */
export const glossaryOf = (wording: Wording = {}): Glossary => [...compile(wording), ...GENERAL];

export function captionOf(label: string, glossary: Glossary): Caption {
  const words = wordsOf(label.replace(NUMBERS_AND_CURRENCIES, ' '));
  let caption: Caption = { plain: false };
  let strongest = 0;
  for (const { role, phrase } of glossary) {
    if (phrase.letters.length - phrase.slips > words.letters.length) continue;
    const match = find(words, phrase);
    if (!match || match.strength <= strongest) continue;
    strongest = match.strength;
    const unexplained = words.letters.length - (match.end - match.start);
    caption = { role, plain: role === 'due' || unexplained <= STRAY_LETTERS };
  }
  return caption;
}

export const is = ({ role }: Pick<Caption, 'role'>, ...roles: Role[]): boolean =>
  role !== undefined && roles.includes(role);

export const isPlainly = (caption: Caption, ...roles: Role[]): boolean =>
  caption.plain && is(caption, ...roles);
