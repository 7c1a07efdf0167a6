import { LIMITS } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { Field, IconButton } from '@/components/ui';

export function SearchField({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <Field
      hideLabel
      icon="magnify"
      label={t('history.search')}
      placeholder={t('history.search')}
      value={text}
      onChangeText={onChange}
      maxLength={LIMITS.nameLength}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            plain
            icon="close-circle"
            color="muted"
            label={t('history.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
