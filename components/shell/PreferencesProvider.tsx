import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { themes } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';
import { deviceLocale, i18n } from '@/locales';
import { systemLook } from '@/services/systemLook';
import { selectLocale, selectTheme, useAppSelector } from '@/store';

/** Applies the user's theme and language to everything inside it, and to the platform's own parts. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const choice = useAppSelector(selectTheme);
  const locale = useAppSelector(selectLocale) ?? deviceLocale();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[choice === 'system' ? system : choice];

  useLayoutEffect(() => void i18n.changeLanguage(locale), [locale]);
  useLayoutEffect(() => systemLook.apply({ choice, theme, locale }), [choice, theme, locale]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
