import { useTranslation } from 'react-i18next';

import { NewPasswordFields } from '@/components/account/fields';
import { newPasswordForm } from '@/components/account/forms';
import { NeedsConnection } from '@/components/account/NeedsConnection';
import { Submit } from '@/components/account/Submit';
import { useAccountForm } from '@/components/account/useAccountForm';
import { Illustration } from '@/components/art/Illustration';
import { Button, EmptyState, Screen, showToast } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { errorCodeOf } from '@/services/errors';
import { confirmReset, useAppDispatch } from '@/store';

import type { StackScreen } from '../navigation/routes';

const BLANK = { password: '', confirmation: '' };

/** Where the link in a reset mail leads. */
export function NewPasswordScreen({ navigation, route }: StackScreen<'NewPassword'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const token = route.params?.token ?? '';
  const form = useAccountForm(newPasswordForm, BLANK, async ({ password }) => {
    await dispatch(confirmReset({ token, password }));
    showToast(t('account.renew.done'));
    goBack();
  });

  if (!token || errorCodeOf(form.error) === 'invalid_reset_token') {
    return (
      <Screen title={t('account.forgot.title')}>
        <EmptyState
          plain
          art={<Illustration icon="link-variant-off" tone="warning" />}
          title={t('account.renew.deadLink')}
          hint={t('errors.invalid_reset_token')}
        >
          <Button
            label={t('account.renew.again')}
            onPress={() => navigation.replace('ForgotPassword')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('account.forgot.title')}>
      <NeedsConnection message={t('account.renew.offline')} />
      <EmptyState
        plain
        art={<Illustration icon="lock-reset" />}
        title={t('account.renew.title')}
        hint={t('account.renew.hint')}
      />
      <NewPasswordFields
        password={form.bind('password', 'confirmation')}
        confirmation={form.bind('confirmation')}
      />
      <Submit form={form} label={t('account.renew.save')} />
    </Screen>
  );
}
