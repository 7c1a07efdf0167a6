import { LIMITS } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { Field } from './Field';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  text: string;
  onChange: (text: string) => void;
  hint?: string;
}

export function SearchField({ label, text, onChange, hint }: SearchFieldProps) {
  const { t } = useTranslation();
  const clear = text !== '' && (
    <IconButton
      plain
      icon="close-circle"
      color="muted"
      label={t('common.clearSearch')}
      onPress={() => onChange('')}
    />
  );
  return (
    <Field
      hideLabel
      icon="magnify"
      label={label}
      placeholder={label}
      hint={hint}
      value={text}
      onChangeText={onChange}
      maxLength={LIMITS.nameLength}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={clear}
    />
  );
}
