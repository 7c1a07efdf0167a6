import { brand } from '../../constants/theme';

const BODY = 'M26 98 Q100 110 174 98 L157 164 Q153 181 134 183 Q100 187 66 183 Q47 181 43 164 Z';

/** Rows of slanted stitches that narrow with the basket and sag with its rim. */
function weave(): string {
  const stitches = [0, 1, 2, 3, 4].flatMap((row) => {
    const halfWidth = 61 - row * 3.9 - (row === 4 ? 5 : 0);
    const lean = row % 2 === 0 ? 2.6 : -2.6;
    return Array.from({ length: 12 }, (_, column) => {
      const across = (column - 5.5) / 5.5;
      const x = 100 + across * halfWidth - lean;
      const y = 117 + row * 13 - across * across * 4.5;
      return `M${x.toFixed(1)} ${y.toFixed(1)} l${lean * 2} 7`;
    });
  });
  return `<path d="${stitches.join(' ')}" stroke="${brand.strawDark}" stroke-width="3" stroke-linecap="round" opacity=".7"/>`;
}

export const RECEIPT = `
  <g transform="rotate(7 104 100)">
    <path d="M124 16 h12 q14 0 14 15 v7 l-5.2 -4 -5.2 4 -5.2 -4 -5.2 4 -5.2 -4 Z" fill="${brand.paperShade}"/>
    <path d="M70 112 V34 q0 -18 16 -18 h50 q-10 1 -10 18 v78 Z" fill="${brand.paper}"/>
    <path d="M80 38 h21 m9 0 h6 M80 50 h15 m15 0 h6 M80 62 h23 m7 0 h6" stroke="${brand.print}" stroke-width="4" stroke-linecap="round"/>
    <path d="M80 79 h12 m12 0 h12" stroke="${brand.coral}" stroke-width="6" stroke-linecap="round"/>
  </g>`;

export const LEAVES = `
  <path d="M62 108 Q24 88 27 52 Q60 62 66 106 Z" fill="${brand.leafDark}"/>
  <path d="M64 108 Q40 72 55 38 Q80 66 72 108 Z" fill="${brand.leaf}"/>`;

export const ORANGE = `
  <circle cx="144" cy="90" r="21" fill="${brand.orange}"/>
  <path d="M147 72 q1 -13 16 -13 q-1 14 -16 13 Z" fill="${brand.leaf}"/>`;

export const EMPTY_BASKET = `
  <path d="${BODY}" fill="${brand.straw}"/>
  ${weave()}
  <path d="M26 98 Q100 110 174 98" stroke="${brand.strawLight}" stroke-width="12" stroke-linecap="round" fill="none"/>
  <path d="M72 104 C70 160 130 160 128 104" stroke="${brand.leather}" stroke-width="8" stroke-linecap="round" fill="none"/>
  <circle cx="72" cy="105" r="1.8" fill="${brand.strawLight}"/>
  <circle cx="128" cy="105" r="1.8" fill="${brand.strawLight}"/>`;

/** Capazo's mark, in a box of 200: a woven market basket with a receipt curling out. */
export const BASKET = LEAVES + ORANGE + RECEIPT + EMPTY_BASKET;
