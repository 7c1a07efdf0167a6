/** Lower case, without accents: the form in which text is searched and compared. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Folded words with single spaces between them and no punctuation. */
export const foldWords = (text: string): string =>
  foldText(text)
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
