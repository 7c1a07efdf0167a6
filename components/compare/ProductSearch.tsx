import { useTranslation } from 'react-i18next';

import { Field, IconButton } from '@/components/ui';

interface ProductSearchProps {
  typed: string;
  onType: (typed: string) => void;
  /** How many products match. */
  found: number;
}

export function ProductSearch({ typed, onType, found }: ProductSearchProps) {
  const { t } = useTranslation();
  const clear = typed !== '' && (
    <IconButton
      plain
      icon="close"
      color="muted"
      label={t('compare.search.clear')}
      onPress={() => onType('')}
    />
  );
  return (
    <Field
      hideLabel
      icon="magnify"
      label={t('compare.search.label')}
      placeholder={t('compare.search.label')}
      hint={found === 0 ? t('compare.search.nothing') : undefined}
      value={typed}
      onChangeText={onType}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={clear}
    />
  );
}
