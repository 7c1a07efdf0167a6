/** The same in both themes: the hero card, the icon and the illustrations. */
export const brand = {
  gradient: ['#8C3D29', '#C44C2D'],
  coral: '#C44C2D',
  onBrand: '#FFFFFF',
  veil: 'rgba(255, 255, 255, 0.08)',
  shade: 'rgba(43, 14, 6, 0.22)',
  straw: '#EFC07A',
  strawLight: '#F8DCA8',
  strawDark: '#C98B3F',
  leather: '#6B3220',
  paper: '#FFFFFF',
  paperShade: '#E6DFD6',
  print: '#C9C2BA',
  leaf: '#5BA97D',
  leafDark: '#377A55',
  orange: '#F59A3C',
} as const;

const light = {
  page: '#FAFAF8',
  card: '#FFFFFF',
  /** A till receipt's paper. */
  paper: '#FFFFFF',
  fill: '#F2F2EF',
  /** What stands on `fill`, such as the chosen segment. */
  raised: '#FFFFFF',
  border: '#EAEAE7',
  outline: '#C4C4BF',
  scrim: 'rgba(15, 15, 20, 0.45)',
  /** Behind photos. */
  viewer: '#0F0F14',

  heading: '#1A1A2E',
  body: '#52524F',
  muted: '#686865',
  inverse: '#FFFFFF',
  onBrand: brand.onBrand,

  accent: '#A94930',
  accentFill: brand.coral,
  accentTint: '#FDECE7',
  success: '#2F6E4B',
  successTint: '#E2F4E9',
  warning: '#7D5117',
  warningTint: '#FCF1D6',
  danger: '#B53737',
  dangerFill: '#B53737',
  dangerTint: '#FCEBEB',
  info: '#5B46A3',
  infoTint: '#EDE7F6',
};

export type ColorName = keyof typeof light;

const dark: Record<ColorName, string> = {
  page: '#0F0F14',
  card: '#1C1C26',
  paper: '#22222E',
  fill: '#262634',
  raised: '#3D3D52',
  border: '#2E2E40',
  outline: '#585873',
  scrim: 'rgba(0, 0, 0, 0.65)',
  viewer: '#000000',

  heading: '#FFFFFF',
  body: '#C2C2D6',
  muted: '#9E9EB8',
  inverse: '#1A1A2E',
  onBrand: brand.onBrand,

  accent: '#F38A6B',
  accentFill: brand.coral,
  accentTint: '#38231F',
  success: '#83CAA1',
  successTint: '#182F25',
  warning: '#F4C666',
  warningTint: '#352B16',
  danger: '#F19A9A',
  dangerFill: '#B53737',
  dangerTint: '#3A1E22',
  info: '#BBA9F5',
  infoTint: '#282343',
};

/** Each tone has a text colour of its own name and a ground named `…Tint`. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  /** Values for `boxShadow`. */
  shadows: { card: string; button: string; floating: string };
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: light,
    shadows: {
      card: '0 2px 8px rgba(26, 26, 46, 0.04)',
      button: '0 4px 16px rgba(196, 76, 45, 0.24)',
      floating: '0 8px 24px rgba(26, 26, 46, 0.12)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: dark,
    shadows: {
      card: '0 2px 8px rgba(0, 0, 0, 0.2)',
      button: '0 4px 16px rgba(0, 0, 0, 0.35)',
      floating: '0 8px 24px rgba(0, 0, 0, 0.55)',
    },
  },
};
