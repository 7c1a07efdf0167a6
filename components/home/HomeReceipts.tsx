import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/art/Illustration';
import { ReceiptRow } from '@/components/receipt/ReceiptRow';
import { Button, EmptyState, Loading, Section, Stack } from '@/components/ui';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectHistoryComplete } from '@/store';
import { selectAwaiting, selectRecent } from '@/store/history/selectors';

const MOST_AWAITING = 5;

/** What awaits review, then the last receipts. */
export function HomeReceipts({ onSeeAll }: { onSeeAll: () => void }) {
  const { t } = useTranslation();
  const awaiting = useFocusedSelector(selectAwaiting);
  const recent = useFocusedSelector(selectRecent);
  const isComplete = useFocusedSelector(selectHistoryComplete);

  const isEmpty = awaiting.length + recent.length === 0;
  if (isEmpty && !isComplete) return <Loading />;

  const seeAll = <Button compact variant="ghost" label={t('home.seeAll')} onPress={onSeeAll} />;
  return (
    <Stack testID="home-receipts" gap="md">
      {isEmpty && (
        <EmptyState
          art={<Illustration />}
          title={t('home.empty.title')}
          hint={t('home.empty.hint')}
        />
      )}
      {awaiting.length > 0 && (
        <Section title={t('history.awaiting')} action={awaiting.length > MOST_AWAITING && seeAll}>
          {awaiting.slice(0, MOST_AWAITING).map((receipt) => (
            <ReceiptRow key={receipt.id} receipt={receipt} />
          ))}
        </Section>
      )}
      {recent.length > 0 && (
        <Section title={t('home.recent')} action={seeAll}>
          {recent.map((receipt) => (
            <ReceiptRow key={receipt.id} receipt={receipt} />
          ))}
        </Section>
      )}
    </Stack>
  );
}
