import { resetRequestSchema } from '@capazo/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/account/fields';
import { NeedsConnection } from '@/components/account/NeedsConnection';
import { Submit } from '@/components/account/Submit';
import { useAccountForm } from '@/components/account/useAccountForm';
import { Illustration } from '@/components/art/Illustration';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { requestReset, useAppDispatch } from '@/store';

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const [sentTo, setSentTo] = useState<string>();
  const form = useAccountForm(resetRequestSchema, { email: '' }, async ({ email }) => {
    await dispatch(requestReset(email));
    setSentTo(email);
  });

  if (sentTo) {
    return (
      <Screen title={t('account.forgot.title')}>
        <EmptyState
          plain
          art={<Illustration icon="email-check-outline" tone="success" />}
          title={t('account.forgot.sent')}
          hint={t('account.forgot.sentHint', { email: sentTo })}
        >
          <Button label={t('account.forgot.back')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('account.forgot.title')}>
      <NeedsConnection message={t('account.forgot.offline')} />
      <EmptyState
        plain
        art={<Illustration icon="key-outline" />}
        title={t('account.forgot.heading')}
        hint={t('account.forgot.hint')}
      />
      <EmailField {...form.bind('email')} />
      <Submit form={form} label={t('account.forgot.send')} />
    </Screen>
  );
}
