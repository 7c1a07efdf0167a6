import { brand, type Theme } from './theme';

/** The colours that medals and rank baskets are drawn in. */
export const MEDAL_PAINTS = {
  paper: brand.paper,
  paperShade: brand.paperShade,
  print: brand.print,
  strawLight: brand.strawLight,
  straw: brand.straw,
  strawDark: brand.strawDark,
  leather: brand.leather,
  leaf: brand.leaf,
  leafLight: '#A5D98B',
  orange: brand.orange,
  gold: '#FFD45E',
  tomato: '#EA5F45',
  grape: '#A272D9',
  coral: brand.coral,
  plum: '#7A3B76',
  night: '#2F3061',
  teal: '#17767F',
  blue: '#3468B8',
  forest: '#2B6848',
};

export type Paints = Record<keyof typeof MEDAL_PAINTS, string>;

/** A badge that is still locked looks like a blank cast: the same shapes in four greys. */
const cast = (lightest: string, light: string, middle: string, ground: string): Paints => ({
  ...{ paper: lightest, strawLight: lightest, gold: lightest, leafLight: lightest },
  ...{ paperShade: light, straw: light, orange: light, leaf: light },
  ...{ print: middle, strawDark: middle, tomato: middle, grape: middle },
  ...{ leather: ground, coral: ground, plum: ground, night: ground },
  ...{ teal: ground, blue: ground, forest: ground },
});

export const LOCKED_PAINTS: Record<Theme['scheme'], Paints> = {
  light: cast('#F7F7F4', '#E6E6E1', '#CFCFC9', '#B9B9B3'),
  dark: cast('#77778F', '#55556D', '#434359', '#2C2C3C'),
};
