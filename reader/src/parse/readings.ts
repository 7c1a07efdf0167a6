import type { Print } from './print';

/** One way to read a number. */
export interface Reading<T = number> {
  value: T;
  /** How much less likely it is than the best reading, as a natural logarithm. */
  cost: number;
}

const DIGIT_TWINS = ['OoQDUuCc', 'Iil|!', 'Zz', '', 'A', 'Ss', 'Gb', 'T', 'B', 'gq'];
const TWIN_COST = 0.7;
const MOST_SPELLINGS = 16;
const MOST_READINGS = 8;
const HIGHEST_COST = 7;

/** Keeps the cheapest way to each value, cheapest first. */
export function cheapest<T>(readings: Reading<T>[], most = MOST_READINGS): Reading<T>[] {
  const seen = new Set<T>();
  return readings
    .toSorted((a, b) => a.cost - b.cost)
    .filter(({ value }) => !seen.has(value) && seen.add(value))
    .slice(0, most);
}

/** Ranks readings, and counts their costs from the best. */
export function ranked(readings: Reading[]): Reading[] {
  const kept = cheapest(readings);
  const least = kept[0]?.cost ?? 0;
  return kept.map(({ value, cost }) => ({ value, cost: cost - least }));
}

/** What a character can be in a number: a digit, the point, or `x` for anything else. */
function symbolsOf(char: string, cost: number): Reading<string>[] {
  if (/\d/.test(char)) return [{ value: char, cost }];
  if (/[.,:;'·]/.test(char)) return [{ value: '.', cost }];
  if (char.trim() === '') return [{ value: '', cost }];
  const twin = DIGIT_TWINS.findIndex((twins) => twins.includes(char));
  const other = { value: 'x', cost };
  return twin < 0 ? [other] : [other, { value: String(twin), cost: cost + TWIN_COST }];
}

/** The likeliest ways to spell a number from the characters that the recogniser offered. */
export function spellingsOf(print: Print): Reading<string>[] {
  let spellings: Reading<string>[] = [{ value: '', cost: 0 }];
  print.places.forEach(({ glyph }, at) => {
    const runnersUp = glyph?.runnersUp.flatMap(({ char, confidence }) =>
      symbolsOf(char, Math.max(0, Math.log(glyph.confidence / confidence))),
    );
    const symbols = [...symbolsOf(print.text.charAt(at), 0), ...(runnersUp ?? [])];
    const longer = spellings.flatMap((start) =>
      symbols.map(({ value, cost }) => ({ value: start.value + value, cost: start.cost + cost })),
    );
    spellings = cheapest(
      longer.filter(({ cost }) => cost <= HIGHEST_COST),
      MOST_SPELLINGS,
    );
  });
  return spellings;
}

/** Pools several looks at one number: a value is as likely as all the looks together make it. */
export function pooled(looks: Reading[][]): Reading[] {
  const likelihoods = new Map<number, number>();
  for (const look of looks) {
    const whole = look.reduce((sum, { cost }) => sum + Math.exp(-cost), 0);
    for (const { value, cost } of look) {
      likelihoods.set(value, (likelihoods.get(value) ?? 0) + Math.exp(-cost) / whole);
    }
  }
  return ranked([...likelihoods].map(([value, sum]) => ({ value, cost: -Math.log(sum) })));
}
