import { randomLcg, randomNormal } from 'd3-random';

let source = randomLcg(0);

export function reseed(seed: number): void {
  // Neighbouring seeds would start this generator on nearly the same number.
  source = randomLcg((seed * Math.SQRT2) % 1);
}

export const random = (): number => source();
export const normal = randomNormal.source(random)();
export const between = (least: number, most: number): number => least + random() * (most - least);
export const whole = (least: number, most: number): number => Math.floor(between(least, most + 1));
export const happens = (chance: number): boolean => random() < chance;

export function oneOf<T>(items: ArrayLike<T>): T {
  const item = items[whole(0, items.length - 1)];
  if (item === undefined) throw new Error('There is nothing to choose from.');
  return item;
}
