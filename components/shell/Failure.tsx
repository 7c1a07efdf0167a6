import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { Illustration } from '@/components/art/Illustration';
import { Button, EmptyState, Stack } from '@/components/ui';
import { space } from '@/constants/scales';
import { themes } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useMessages } from '@/hooks/useMessages';
import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { errorCodeOf } from '@/services/errors';

function Failure({
  error,
  resetErrorBoundary,
  children,
}: FallbackProps & { children?: ReactNode }) {
  const { t } = useTranslation();
  const { errorText } = useMessages();
  const { colors } = useTheme();
  const ground = { padding: space.lg, backgroundColor: colors.page };
  return (
    <Stack grow align="center" justify="center" style={ground}>
      <EmptyState
        plain
        art={<Illustration icon="alert-outline" tone="warning" />}
        title={t('common.crash.title')}
        hint={errorCodeOf(error) === 'unknown' ? t('common.crash.hint') : errorText(error)}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
        {children}
      </EmptyState>
    </Stack>
  );
}

/** In place of one screen that failed; the rest of the app still works. */
export function ScreenFailure(props: FallbackProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Failure {...props}>
      <Button variant="secondary" label={t('common.back')} onPress={goBack} />
    </Failure>
  );
}

/** In place of the whole app, perhaps before the user's own theme could be read. */
export function AppFailure(props: FallbackProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeContext value={useColorScheme() === 'dark' ? themes.dark : themes.light}>
      <Failure {...props} />
    </ThemeContext>
  );
}
