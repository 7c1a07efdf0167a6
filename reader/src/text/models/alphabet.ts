export const BLANK = '';

/** What the reader can tell apart. The blank is the recogniser's sign for "nothing new here". */
export const ALPHABET = [
  BLANK,
  ...' 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  ...'£€$%&@#*+-=/()<>.,:!?\'"',
  ...'ÁÀÉÈÍÓÒÚÜÑÇáàéèíóòúüñç',
];

export const withoutAccent = (char: string): string => char.normalize('NFD').charAt(0);

/** PP-OCR's dictionary lacks these, but takes them for letters. */
const STAND_INS: Record<string, string> = { '£': 'f', '€': 'E' };

/** For each character, the nearest of PP-OCR's classes: a blank, its dictionary, and a space. */
export function nearestClasses(dictionary: string): number[] {
  const known = [BLANK, ...dictionary.replace(/\n$/, '').split('\n'), ' '];
  return ALPHABET.map((char) => known.indexOf(STAND_INS[char] ?? withoutAccent(char)));
}
