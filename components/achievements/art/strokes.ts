import type { Paints } from '@/constants/medals';

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, color: string, width: number, fill = 'none') =>
  `<path d="${path}" fill="${fill}" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const placed = (transform: string, ...parts: string[]) =>
  `<g transform="${transform}">${parts.join('')}</g>`;

/** Repeats a part evenly about the origin. */
export const around = (times: number, part: string) =>
  Array.from({ length: times }, (_, turn) => placed(`rotate(${(turn * 360) / times})`, part)).join(
    '',
  );

export const sparkle = (x: number, y: number, radius: number, fill: string) =>
  placed(
    `translate(${x} ${y}) scale(${radius})`,
    shape('M0 -1Q.15 -.15 1 0Q.15 .15 0 1Q-.15 .15 -1 0Q-.15 -.15 0 -1Z', fill),
  );

/** About 44 wide and 60 high, centred on the origin. */
export const flame = (paints: Paints) =>
  [
    shape(
      'M-1 -31C2 -20 22 -13 22 8A22 22 0 0 1 -22 8C-22 -1 -18 -8 -14 -13C-13 -9 -12 -7 -9 -5C-10 -15 -8 -24 -1 -31Z',
      paints.tomato,
    ),
    shape(
      'M1 -15C4 -6 16 -1 16 12A16 16 0 0 1 -16 12C-16 8 -14 4 -12 1C-10 4 -8 5 -5 6C-6 -2 -4 -9 1 -15Z',
      paints.orange,
    ),
    shape('M1 5C3 10 8 13 8 19A8 8 0 0 1 -8 19C-8 14 -2 12 1 5Z', paints.gold),
  ].join('');
