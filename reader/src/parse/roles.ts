import { find, labels, mentions, phrases, wordsOf, type Match, type Phrase } from './phrases';
import { leastConfidence, SURE, type Print } from './print';
import { WORDING, type Role, type Wording } from './wording';

/** What a row's words say that it is. */
export interface Caption {
  role?: Role;
  /** The row says nothing else. `TOTAL` is plain; `TOTAL GREEK YOGURT` may be a product. */
  plain: boolean;
}

export type Glossary = { role: Role; phrase: Phrase }[];

/** Numbers, currencies, and rules of asterisks that were read as `x`. */
const NOT_WORDING =
  /(?<!\p{L})\d+(?![\p{L}\d])|\d{3,}|(?<!\p{L})x+(?!\p{L})|\b(eur|euros?|gbp|usd|chf|aud|cad|sgd|pln|sek|rm)\b|\(.?\)/giu;
const STRAY_LETTERS = 2;
export const SHORT_WORD = 9;

const compile = (wording: Wording): Glossary =>
  (Object.keys(wording) as Role[]).flatMap((role) =>
    labels(wording[role] ?? '').map((phrase) => ({ role, phrase })),
  );

const GENERAL = compile(WORDING);

/** A chain's own wording comes first, so that it wins over the same words in general use. */
export const glossaryOf = (wording: Wording = {}): Glossary => [...compile(wording), ...GENERAL];

/** `PESTO` is one slip from the Italian for change. Read with confidence, it is pesto. */
const isAnotherWord = ({ role, phrase }: Glossary[number], { strength }: Match, label: Print) =>
  strength < phrase.letters.length &&
  phrase.letters.length <= SHORT_WORD &&
  role !== 'due' &&
  !/tot|coupon/.test(phrase.letters) &&
  leastConfidence(label) >= SURE;

export function captionOf(label: Print, glossary: Glossary): Caption {
  const words = wordsOf(label.text.replace(NOT_WORDING, ' '));
  let caption: Caption = { plain: false };
  let strongest = 0;
  for (const term of glossary) {
    const match = find(words, term.phrase);
    if (!match || match.strength <= strongest || isAnotherWord(term, match, label)) continue;
    strongest = match.strength;
    const unexplained = words.letters.length - (match.end - match.start);
    caption = { role: term.role, plain: term.role === 'due' || unexplained <= STRAY_LETTERS };
  }
  return caption;
}

export const is = ({ role }: Pick<Caption, 'role'>, ...roles: Role[]): boolean =>
  role !== undefined && roles.includes(role);

export const isPlainly = (caption: Caption, ...roles: Role[]): boolean =>
  caption.plain && is(caption, ...roles);

const VOUCHERS = phrases('coupon, voucher, vale, cheque');

/** Paper that one shop takes as payment and another as a saving. */
export const isVoucher = ({ text }: Print): boolean => mentions(wordsOf(text), VOUCHERS);
