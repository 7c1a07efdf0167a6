import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/ui';

interface ProductSearchProps {
  typed: string;
  onType: (typed: string) => void;
  /** How many products match. */
  found: number;
}

export function ProductSearch({ typed, onType, found }: ProductSearchProps) {
  const { t } = useTranslation();
  const hint = found === 0 ? t('compare.search.nothing') : undefined;
  return (
    <SearchField label={t('compare.search.label')} hint={hint} text={typed} onChange={onType} />
  );
}
