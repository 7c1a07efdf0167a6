/** What is left of a word when a till has dropped all that it can: `chicken` gives `chkn`. */
export const skeletonOf = (word: string): string =>
  (word.charAt(0) + word.slice(1).replace(/[aeiou]/g, ''))
    .replaceAll('ck', 'k')
    .replace(/(.)\1+/g, '$1');

/** Whether `short` is `full` with some letters left out. */
export function isShortFor(short: string, full: string): boolean {
  let matched = 0;
  for (let at = 0; at < full.length; at += 1) if (full[at] === short[matched]) matched += 1;
  return matched === short.length;
}
