import { useTranslation } from 'react-i18next';

import { NewPasswordFields, PasswordField } from '@/components/account/fields';
import { passwordChangeForm } from '@/components/account/forms';
import { NeedsConnection } from '@/components/account/NeedsConnection';
import { Submit } from '@/components/account/Submit';
import { useAccountForm } from '@/components/account/useAccountForm';
import { Notice, Screen, showToast } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { changePassword, useAppDispatch } from '@/store';

const BLANK = { currentPassword: '', password: '', confirmation: '' };

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const form = useAccountForm(passwordChangeForm, BLANK, async ({ confirmation, ...change }) => {
    await dispatch(changePassword(change));
    showToast(t('account.renew.done'));
    goBack();
  });

  return (
    <Screen title={t('settings.password.title')}>
      <NeedsConnection message={t('account.renew.offline')} />
      <Notice tone="info" icon="devices" message={t('settings.password.hint')} />
      <PasswordField
        {...form.bind('currentPassword', 'password')}
        label={t('account.currentPassword')}
      />
      <NewPasswordFields
        password={form.bind('password', 'confirmation')}
        confirmation={form.bind('confirmation')}
      />
      <Submit form={form} label={t('account.renew.save')} />
    </Screen>
  );
}
