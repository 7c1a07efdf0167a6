import type { SystemLook } from './contract';

export const systemLook = {
  apply({ theme, locale }) {
    document.documentElement.lang = locale;
    document.documentElement.style.colorScheme = theme.scheme;
    document.body.style.background = theme.colors.page;
    document.querySelector('meta[name=theme-color]')?.setAttribute('content', theme.colors.page);
  },
} satisfies SystemLook;
