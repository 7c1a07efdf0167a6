import { THEMES, type Preferences } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { LanguagePicker } from '@/components/account/LanguagePicker';
import { Card, FieldFrame, Segments } from '@/components/ui';
import { space } from '@/constants/scales';
import { usePreferenceChange } from '@/hooks/usePreferenceChange';

const CURRENCIES = [
  { value: 'GBP', label: '£ GBP' },
  { value: 'EUR', label: '€ EUR' },
] as const;

export function PreferencesCard({ preferences }: { preferences: Preferences }) {
  const { t } = useTranslation();
  const change = usePreferenceChange();
  return (
    <Card style={{ gap: space.md }}>
      <FieldFrame label={t('settings.theme')}>
        <Segments
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => change({ theme })}
        />
      </FieldFrame>
      <LanguagePicker />
      <FieldFrame label={t('settings.currency')} hint={t('settings.currencyHint')}>
        <Segments
          label={t('settings.currency')}
          options={CURRENCIES}
          value={preferences.currency}
          onChange={(currency) => change({ currency })}
        />
      </FieldFrame>
    </Card>
  );
}
