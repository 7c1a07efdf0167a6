import type { Level } from '@capazo/core/achievements';

import { EMPTY_BASKET, LEAVES, ORANGE, RECEIPT } from '@/components/art/basket';
import { MEDAL_PAINTS as paints } from '@/constants/medals';

import { baguette } from './medals';
import { disc, line, placed, sparkle } from './strokes';

const BREAD = placed('translate(146 66) rotate(22) scale(1.9)', baguette(paints));

const GRAPES = placed(
  'translate(42 100)',
  ...[3, 3, 2, 1].flatMap((across, row) =>
    Array.from({ length: across }, (_, place) =>
      disc(
        (place - (across - 1) / 2) * 14,
        row * 12,
        8.5,
        (row + place) % 2 ? paints.plum : paints.grape,
      ),
    ),
  ),
);

const CROWN = placed(
  'translate(108 6) rotate(7)',
  line('M-22 12L-27 -14L-12 -3L0 -20L12 -3L27 -14L22 12Z', paints.gold, 6, paints.gold),
  line('M-21 13H21', paints.orange, 6),
  disc(0, 1, 4, paints.tomato),
  sparkle(-56, 14, 11, paints.gold),
);

/** From back to front, each with the level at which it joins the basket. */
const CONTENTS: [Level, string][] = [
  [4, BREAD],
  [2, LEAVES],
  [3, ORANGE],
  [1, RECEIPT],
  [1, EMPTY_BASKET],
  [4, GRAPES],
  [5, CROWN],
];

/** The basket fills up as the ranks go by. */
export function basketSvg(level: Level): string {
  const parts = CONTENTS.filter(([from]) => from <= level).map(([, part]) => part);
  return `<svg viewBox="-8 -18 216 216">${parts.join('')}</svg>`;
}
