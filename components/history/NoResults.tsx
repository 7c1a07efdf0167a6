import { hasFilters } from '@capazo/core/history';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/art/Illustration';
import { Button, EmptyState, Loading, Stack } from '@/components/ui';
import { space } from '@/constants/scales';
import { selectHistoryComplete, useAppSelector } from '@/store';

import type { HistoryQuery } from './useHistoryQuery';

const REASONS = { receipts: 'empty', products: 'noProducts' } as const;

export function NoResults({ query, onReset }: { query: HistoryQuery; onReset: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isComplete = useAppSelector(selectHistoryComplete);
  if (!isComplete) return <Loading />;

  const isNarrowed = query.text.trim() !== '' || hasFilters(query.filters);
  const reason = isNarrowed ? 'noMatch' : REASONS[query.view];
  return (
    <Stack style={{ padding: space.md }}>
      <EmptyState
        art={<Illustration icon={isNarrowed ? 'magnify' : undefined} />}
        title={t(`history.${reason}.title`)}
        hint={t(`history.${reason}.hint`)}
      >
        {isNarrowed ? (
          <Button variant="tinted" label={t('history.noMatch.reset')} onPress={onReset} />
        ) : (
          <Button
            icon="camera-outline"
            label={t('common.scanReceipt')}
            onPress={() => navigation.navigate('Scan')}
          />
        )}
      </EmptyState>
    </Stack>
  );
}
