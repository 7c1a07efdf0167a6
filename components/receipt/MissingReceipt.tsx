import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/art/Illustration';
import { EmptyState, Loading, Screen } from '@/components/ui';
import { selectHistoryComplete, useAppSelector } from '@/store';

/** Stands in for the screen of a receipt that is still loading, or is gone. */
export function MissingReceipt() {
  const { t } = useTranslation();
  const isComplete = useAppSelector(selectHistoryComplete);
  return (
    <Screen title={t('receipt.title')}>
      {isComplete ? (
        <EmptyState
          plain
          art={<Illustration icon="magnify" />}
          title={t('receipt.gone.title')}
          hint={t('receipt.gone.hint')}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
