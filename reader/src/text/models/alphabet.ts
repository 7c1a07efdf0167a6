/** Marks that the recogniser knows under another code than the one a till means. */
const LOOK_ALIKES: Record<string, string> = {
  '’': "'",
  '‘': "'",
  '′': "'",
  '“': '"',
  '”': '"',
  '—': '-',
  '×': 'x',
  '∶': ':',
  '·': '.',
  '。': '.',
  '、': ',',
  '【': '[',
  '】': ']',
};
const LATIN = /^[ -~£¥°À-ÖØ-öø-ÿ]$/;

export const BLANK = '';

/**
 * The recogniser's classes that a European receipt can show. Class 0 is the blank between
 * characters and the last is the space. Several classes can stand for one character.
 */
export function latinClasses(dictionary: string): { index: number; char: string }[] {
  return [BLANK, ...dictionary.replace(/\n$/, '').split('\n'), ' ']
    .map((entry, index) => ({ index, char: LOOK_ALIKES[entry] ?? entry.normalize('NFKC') }))
    .filter(({ index, char }) => index === 0 || LATIN.test(char));
}
