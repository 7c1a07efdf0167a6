import { LOCALES } from '@capazo/core/money';
import { useTranslation } from 'react-i18next';

import { FieldFrame, Segments } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { usePreferenceChange } from '@/hooks/usePreferenceChange';
import { LANGUAGE_NAMES } from '@/locales';

const LANGUAGES = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguagePicker() {
  const { t } = useTranslation();
  const change = usePreferenceChange();
  const { locale } = useFormat();
  const label = t('account.language');
  return (
    <FieldFrame label={label}>
      <Segments
        label={label}
        options={LANGUAGES}
        value={locale}
        onChange={(chosen) => change({ locale: chosen })}
      />
    </FieldFrame>
  );
}
