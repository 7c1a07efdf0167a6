import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FilterBar } from '@/components/history/FilterBar';
import { NoResults } from '@/components/history/NoResults';
import { ProductResults } from '@/components/history/ProductResults';
import { ReceiptResults } from '@/components/history/ReceiptResults';
import { HISTORY_VIEWS, useHistoryQuery } from '@/components/history/useHistoryQuery';
import { Screen, SearchField, Segments, Stack } from '@/components/ui';
import { space } from '@/constants/scales';

import type { TabScreen } from '../navigation/routes';

export function HistoryScreen({ route }: TabScreen<'History'>) {
  const { t } = useTranslation();
  const { query, change, hits } = useHistoryQuery(route.params);
  const Results = query.view === 'receipts' ? ReceiptResults : ProductResults;

  const controls = (
    <>
      <Stack style={styles.control}>
        <Segments
          label={t('history.show')}
          options={HISTORY_VIEWS.map((value) => ({ value, label: t(`history.views.${value}`) }))}
          value={query.view}
          onChange={(view) => change({ view })}
        />
      </Stack>
      <FilterBar filters={query.filters} onChange={change} />
    </>
  );

  return (
    <Screen title={t('common.tabs.History')} scroll={false}>
      <Stack style={styles.control}>
        <SearchField
          label={t('history.search')}
          text={query.text}
          onChange={(text) => change({ text })}
        />
      </Stack>
      <Results
        hits={hits}
        query={query}
        controls={controls}
        empty={<NoResults query={query} onReset={() => change({ text: '', filters: {} })} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
