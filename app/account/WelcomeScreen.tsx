import { loginSchema } from '@capazo/core/api';
import { useTranslation } from 'react-i18next';

import { EmailField, PasswordField } from '@/components/account/fields';
import { NeedsConnection } from '@/components/account/NeedsConnection';
import { ServerChoice } from '@/components/account/ServerChoice';
import { Submit } from '@/components/account/Submit';
import { useAccountForm } from '@/components/account/useAccountForm';
import { WelcomeFrame } from '@/components/account/WelcomeFrame';
import { Button, Notice, Stack, Text } from '@/components/ui';
import {
  selectServerAddress,
  selectSessionEnd,
  signIn,
  useAppDispatch,
  useAppSelector,
} from '@/store';

import type { StackScreen } from '../navigation/routes';

export function WelcomeScreen({ navigation }: StackScreen<'Welcome'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ended = useAppSelector(selectSessionEnd);
  const server = useAppSelector(selectServerAddress);
  const form = useAccountForm(loginSchema, { email: ended?.email ?? '', password: '' }, (login) =>
    dispatch(signIn(login)),
  );

  if (!server) {
    return (
      <WelcomeFrame>
        <Text align="center">{t('account.server.hint')}</Text>
        <ServerChoice />
      </WelcomeFrame>
    );
  }

  return (
    <WelcomeFrame>
      <NeedsConnection message={t('account.welcome.offline')} />
      {ended && <Notice tone="info" message={t(`account.welcome.${ended.reason}`)} />}
      <EmailField {...form.bind('email', 'password')} />
      <PasswordField {...form.bind('password')} />
      <Submit form={form} label={t('account.welcome.signIn')} />
      <Stack gap="sm">
        <Button
          variant="tinted"
          label={t('account.create.title')}
          onPress={() => navigation.navigate('CreateAccount')}
        />
        <Button
          compact
          variant="ghost"
          label={t('account.welcome.forgot')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
        <ServerChoice />
      </Stack>
    </WelcomeFrame>
  );
}
