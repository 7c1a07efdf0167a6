import { LIMITS } from '@capazo/core/entities';

import type { Layout } from './layout';
import { meanConfidence, pitchOf, slice, strip, type Print } from './print';

const TAX_RATE = /\t(?:IVA ?)?\d\d?(?:[.,]\d\d?)? ?%$|\s\d\d?[.,]\d\d0? ?%$/;
/** Small shops' tills print a column for a discount even where there is none. */
const NO_DISCOUNT = /(?<=\d[.,]\d\d)\s0(?:[.,]00?)?$/;
/** A lone character far from the name is a tax flag or a speck. */
const LONE_MARK = /\t[^\s\d]$|\t\W+$/;
const PRODUCT_CODE =
  /(?<=\p{L}.*?)\s*(?<!\d)(?:[\dO]?\d{7,}|\d[\dO]{11,}|00[\dOlI]{5}|\d[\d ]{11,})(?: \d{1,4})? ?(?:[A-Z]{1,2}|[A-Z]{2} ?\d{4})?$/u;
const ORNAMENTS = /^(?:[*#>.,:;_|=~"\s]|-(?!\/)|x(?=[A-Z\d]{2})|[xX]\t)+|[*#<:;_|=~£€$@(\s-]+$/g;
/** Print from the back of the paper, and dirt, are read with less confidence than this. */
const LEGIBLE = 0.75;
/** In characters. */
const WIDE_GAP = 3;

export const isLegible = (print: Print): boolean => meanConfidence(print) >= LEGIBLE;

/** Takes off the columns after a name that say nothing of the product or its price. */
export function withoutMarks(print: Print): Print {
  let rest = print;
  for (let previous; rest !== previous;) {
    previous = rest;
    rest = [LONE_MARK, TAX_RATE, NO_DISCOUNT].reduce(strip, rest);
    const gap = rest.text.lastIndexOf('\t');
    const column = slice(rest, gap + 1);
    if (gap > 2 && !isLegible(column) && !/\d[.,]\d/.test(column.text)) rest = slice(rest, 0, gap);
  }
  return rest;
}

/** Once any quantity is taken off, a digit far from the name can only be a tax class or dirt. */
function withoutTaxClass(print: Print): Print {
  const gap = pitchOf(slice(print, -2));
  return gap > WIDE_GAP * pitchOf(print) ? strip(print, /\t\d$/) : print;
}

/** A name as the till meant it, and the code that links it to an offer. */
export function nameOf(print: Print, { flag, offerCode, prefix }: Layout) {
  const code = offerCode?.exec(print.text)?.[0].trim();
  const bare = [offerCode, PRODUCT_CODE, flag].reduce<Print>(
    (rest, pattern) => (pattern ? strip(rest, pattern) : rest),
    print,
  );
  const name = withoutMarks(withoutTaxClass(bare))
    .text.replace(ORNAMENTS, '')
    .replace(/\s*\.{4,}$/, '')
    .replace(/\s+/g, ' ');
  const mended = prefix ? name.replace(prefix.misread, prefix.printed) : name;
  return { name: mended.slice(0, LIMITS.nameLength), code };
}
