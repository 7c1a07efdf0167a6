import type { Badge, BadgeKey } from '@capazo/core/achievements';

import type { Paints } from '@/constants/medals';

import { around, disc, flame, line, placed, shape, sparkle } from './strokes';

const HEXAGON = 'M0 -49L42.4 -24.5V24.5L0 49L-42.4 24.5V-24.5Z';
const SHIELD = 'M0 -48Q20 -39 41 -38V0Q41 33 0 49Q-41 33 -41 0V-38Q-20 -39 0 -48Z';
const ARCH = 'M-42 38V-6A42 42 0 0 1 42 -6V38Z';
const ROUND = 'M-47 0A47 47 0 0 1 47 0A47 47 0 0 1 -47 0Z';

/** A field of enamel in a rim of stitched straw. */
const plate = (outline: string, field: string, paints: Paints) =>
  line(outline, paints.straw, 12, field) +
  `<g stroke-dasharray="3.5 5.5">${line(outline, paints.strawDark, 2)}</g>`;

const slip = (paper: string, paints: Paints) =>
  shape('M-15 -19Q-15 -22 -12 -22H12Q15 -22 15 -19V23l-5 -4 -5 4 -5 -4 -5 4 -5 -4 -5 4Z', paper) +
  line('M-9 -13h9m6 0h3M-9 -6h6m9 0h3M-9 1h10m5 0h3', paints.print, 2.6) +
  line('M-9 10h5m7 0h6', paints.coral, 3.6);

const receiptInViewfinder = (paints: Paints) => [
  plate(ROUND, paints.coral, paints),
  around(4, line('M-26 -15V-20Q-26 -26 -20 -26H-16', paints.gold, 3.4)),
  placed('rotate(6) scale(.98)', slip(paints.paper, paints)),
];

const littleFire = (paints: Paints) => [
  plate(HEXAGON, paints.plum, paints),
  placed('translate(0 -4) scale(.95)', flame(paints)),
  sparkle(23, -19, 5, paints.gold),
  sparkle(-26, -14, 3.4, paints.strawLight),
];

function fireInWheat(paints: Paints) {
  const grains = shape('M0 0Q-2 -7 -10 -6Q-8 1 0 0Q-3 5 -10 2Q-6 -2 0 0Z', paints.strawLight);
  const ear = [40, 56, 72, 88, 104, 120, 136]
    .map((angle) => placed(`rotate(${angle}) translate(0 32)`, grains))
    .join('');
  return [
    around(15, line('M-9 -46L0 -57L9 -46Z', paints.orange, 4, paints.orange)),
    disc(0, 0, 48, paints.gold),
    disc(0, 0, 41, paints.night),
    ear,
    placed('scale(-1 1)', ear),
    placed('translate(0 -3) scale(.88)', flame(paints)),
  ];
}

const basketOfReceipts = (paints: Paints) => [
  plate(SHIELD, paints.teal, paints),
  placed('translate(-15 -10) rotate(-20) scale(.7)', slip(paints.paperShade, paints)),
  placed('translate(15 -10) rotate(20) scale(.7)', slip(paints.paperShade, paints)),
  placed('translate(0 -15) scale(.8)', slip(paints.paper, paints)),
  shape('M-26 0H26L21 21Q20 26 14 26H-14Q-20 26 -21 21Z', paints.straw),
  line(
    'M-19 7l2 4m-1 5l-1.5 4M19 7l-2 4m1 5l1.5 4M-8 20l1 2M0 20v2M8 20l-1 2',
    paints.strawDark,
    1.8,
  ),
  line('M-26 0Q0 4 26 0', paints.strawLight, 5),
  line('M-10 2C-10 19 10 19 10 2', paints.leather, 3.2),
];

function marketStall(paints: Paints) {
  const awning = [-2, -1, 0, 1, 2].map((stripe) =>
    shape(
      `M${stripe * 8 - 4} -29h8L${stripe * 12 + 6} -14a6 6 0 0 1 -12 0Z`,
      stripe % 2 ? paints.paper : paints.tomato,
    ),
  );
  return [
    plate(ARCH, paints.blue, paints),
    line('M-23 -12V12M23 -12V12', paints.strawLight, 3),
    ...awning,
    disc(-12, 7, 6, paints.orange),
    disc(12, 7, 6, paints.gold),
    disc(0, 6, 6.5, paints.leafLight),
    shape('M-25 12H25V32H-25Z', paints.strawDark),
    line('M-27 12H27', paints.strawLight, 4.5),
    line('M-19 21H19', paints.straw, 2.4),
  ];
}

const carrot = (paints: Paints) =>
  line('M0 -14V-25M0 -14L-6 -22M0 -14L6 -22', paints.leafLight, 3.6) +
  line('M-4 -12H4L0 16Z', paints.orange, 6, paints.orange) +
  line('M-5 -6h4M1 1h3', paints.tomato, 1.6);

const fish = (paints: Paints) =>
  shape('M0 -23C12 -14 10 3 2 11L8 20H-8L-2 11C-10 3 -12 -14 0 -23Z', paints.paper) +
  line('M-5 -9Q0 -6 5 -9M-4 -2Q0 1 4 -2', paints.print, 1.6) +
  disc(1.5, -15, 1.7, paints.night);

export const baguette = (paints: Paints) =>
  line('M0 -22V22', paints.strawDark, 14) +
  line('M-3 -16l6 -4M-3 -7l6 -4M-3 2l6 -4', paints.strawLight, 2.6);

const crateOfEverything = (paints: Paints) => [
  around(11, disc(0, -43, 14, paints.straw) + disc(0, -49, 1.8, paints.strawDark)),
  disc(0, 0, 42, paints.forest),
  placed('translate(-17 -3) rotate(-18)', carrot(paints)),
  placed('translate(18 -3) rotate(20)', fish(paints)),
  placed('translate(0 -6)', baguette(paints)),
  disc(-7, 6, 8, paints.tomato),
  disc(9, 8, 7, paints.grape),
  shape('M-24 10H24V31H-24Z', paints.strawDark),
  line('M-25 13H25M-22 23H22', paints.strawLight, 7),
];

const DRAWINGS: Record<BadgeKey, (paints: Paints) => string[]> = {
  first_scan: receiptInViewfinder,
  streak_7: littleFire,
  streak_30: fireInWheat,
  receipts_50: basketOfReceipts,
  stores_5: marketStall,
  categories_10: crateOfEverything,
};

/** The digits of the goals, as strokes, so that a medal needs no font. */
const DIGITS: Record<string, string | undefined> = {
  0: 'M-3.4 -1.6A3.4 3.4 0 0 1 3.4 -1.6V1.6A3.4 3.4 0 0 1 -3.4 1.6Z',
  1: 'M-2.4 -2.8L1 -5V5',
  3: 'M-3 -5H3L-.5 -1.2C4.6 -1.4 4.6 5 0 5Q-2.2 5 -3.3 3.6',
  5: 'M3 -5H-2.2L-2.8 -.6C4.4 -3.4 5.4 5 0 5Q-2.2 5 -3.3 3.6',
  7: 'M-3.4 -5H3.4L-1 5',
};

function ribbon(goal: number, paints: Paints): string {
  const digits = [...String(goal)].map((digit, index, { length }) =>
    placed(
      `translate(${(index - (length - 1) / 2) * 11} 0)`,
      line(DIGITS[digit] ?? '', paints.paper, 2.6),
    ),
  );
  return placed(
    'translate(0 43)',
    line('M-33 -3H33L28 4.5L33 12H-33L-28 4.5Z', paints.tomato, 2, paints.tomato),
    line('M-17 -7H17V7H-17Z', paints.leather, 7, paints.leather),
    ...digits,
  );
}

export const medalSvg = ({ key, goal }: Badge, paints: Paints): string =>
  `<svg viewBox="-60 -60 120 120">${DRAWINGS[key](paints).join('')}${ribbon(goal, paints)}</svg>`;
