import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { themes, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(themes.light);

export const useTheme = (): Theme => use(ThemeContext);

/** Builds a style sheet once for each theme, and gives a hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(define(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
