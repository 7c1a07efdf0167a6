export const space = { xxs: 2, xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, sheet: 28, pill: 999 } as const;

export const layout = {
  /** The least that a thumb can be asked to hit. */
  target: 44,
  control: 52,
  /** On a wide window, screens sit in a centred column of this width. */
  column: 560,
  tabBar: 64,
} as const;

export const springs = {
  sheet: { damping: 24, stiffness: 220, mass: 0.7, overshootClamping: true },
} as const;
