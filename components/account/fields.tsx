import { PASSWORD_LENGTH } from '@capazo/core/accounts';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BoundField, type Binding, type FieldProps } from '@/components/ui';

type Props<Values extends FieldValues> = Binding<Values, Values> & Partial<FieldProps>;

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <BoundField
      {...verbatim}
      label={t('account.email')}
      placeholder={t('account.emailExample')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <BoundField
      {...verbatim}
      secureTextEntry
      label={t('account.password')}
      icon="lock-outline"
      autoComplete="current-password"
      {...props}
    />
  );
}

/** A new password and its confirmation. */
export function NewPasswordFields<Values extends FieldValues>(props: {
  password: Props<Values>;
  confirmation: Props<Values>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <PasswordField
        label={t('account.newPassword')}
        hint={t('account.passwordHint', PASSWORD_LENGTH)}
        autoComplete="new-password"
        {...props.password}
      />
      <PasswordField
        label={t('account.confirmPassword')}
        icon="lock-check-outline"
        autoComplete="new-password"
        {...props.confirmation}
      />
    </>
  );
}
