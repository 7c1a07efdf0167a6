import { defaultCurrency } from '@capazo/core/accounts';
import { getLocales } from 'expo-localization';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BasketBanner } from '@/components/account/BasketBanner';
import { Consent } from '@/components/account/Consent';
import { EmailField, NewPasswordFields } from '@/components/account/fields';
import { newAccountForm } from '@/components/account/forms';
import { LanguagePicker } from '@/components/account/LanguagePicker';
import { NeedsConnection } from '@/components/account/NeedsConnection';
import { Submit } from '@/components/account/Submit';
import { useAccountForm } from '@/components/account/useAccountForm';
import { Screen } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMessages } from '@/hooks/useMessages';
import { register, useAppDispatch } from '@/store';

import type { StackScreen } from '../navigation/routes';

const BLANK = { email: '', password: '', confirmation: '', consent: false };

export function CreateAccountScreen({ navigation }: StackScreen<'CreateAccount'>) {
  const { t } = useTranslation();
  const { ruleText } = useMessages();
  const { locale } = useFormat();
  const dispatch = useAppDispatch();
  const form = useAccountForm(newAccountForm, BLANK, ({ email, password }) => {
    const currency = defaultCurrency(locale, getLocales()[0].regionCode);
    return dispatch(register({ email, password, locale, currency }));
  });

  return (
    <Screen title={t('account.create.title')}>
      <NeedsConnection message={t('account.create.offline')} />
      <BasketBanner title={t('account.create.pitch')} detail={t('account.create.pitchDetail')} />
      <LanguagePicker />
      <EmailField {...form.bind('email', 'password')} />
      <NewPasswordFields
        password={{ ...form.bind('password', 'confirmation'), label: t('account.password') }}
        confirmation={form.bind('confirmation')}
      />
      <Controller
        control={form.control}
        name="consent"
        render={({ field, fieldState: { error } }) => (
          <Consent
            given={field.value}
            onChange={field.onChange}
            onReadNotice={() => navigation.navigate('Privacy')}
            error={error && ruleText(error.message)}
          />
        )}
      />
      <Submit form={form} label={t('account.create.title')} />
    </Screen>
  );
}
