import type { Receipt } from '@capazo/core/entities';
import {
  groupByMonth,
  isCounted,
  totalOfHits,
  totalOfMatches,
  type Hit,
  type HitGroup,
} from '@capazo/core/history';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteReceiptSheet } from '@/components/receipt/DeleteReceiptSheet';
import { ReceiptGlance } from '@/components/receipt/ReceiptRow';
import { useOpenReceipt } from '@/components/receipt/useOpenReceipt';
import { Inline, Money, Tag, Text } from '@/components/ui';
import { space } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { capitalize, localDay } from '@/locales/format';
import { selectCurrency, useAppSelector } from '@/store';

import { FoundLines } from './FoundLines';
import { ResultList } from './ResultList';
import { ResultSummary } from './ResultSummary';
import { SwipeToDelete } from './SwipeToDelete';
import type { HistoryQuery } from './useHistoryQuery';

type Row = Hit | HitGroup;

const isHeading = (row: Row): row is HitGroup => 'month' in row;
const typeOf = (row: Row) => (isHeading(row) ? 'heading' : 'receipt');

function MonthHeading({ month, hits, isSearch }: HitGroup & { isSearch: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const currency = useAppSelector(selectCurrency);
  return (
    <Inline style={styles.heading}>
      <Text variant="heading" role="heading" style={styles.month}>
        {month ? capitalize(format.day(month, 'month')) : t('history.awaiting')}
      </Text>
      {hits.some((hit) => isCounted(hit, currency)) && (
        <Money
          color="body"
          amount={(isSearch ? totalOfMatches : totalOfHits)(hits, currency)}
          currency={currency}
        />
      )}
      {!month && <Tag tone="warning" label={String(hits.length)} />}
    </Inline>
  );
}

export interface ResultsProps {
  hits: Hit[];
  query: HistoryQuery;
  /** Scrolls away with the list. */
  controls: ReactElement;
  empty: ReactElement;
}

export function ReceiptResults({ hits, query, controls, empty }: ResultsProps) {
  const open = useOpenReceipt();
  const [deleting, setDeleting] = useState<Receipt>();
  const { rows, headings } = useMemo(() => {
    const groups = groupByMonth(hits, localDay);
    const rows = groups.flatMap((group): Row[] => [group, ...group.hits]);
    return { rows, headings: groups.map((group) => rows.indexOf(group)) };
  }, [hits]);

  const isSearch = query.text.trim() !== '';
  const renderRow = useCallback(
    ({ item }: { item: Row }) => {
      if (isHeading(item)) return <MonthHeading {...item} isSearch={isSearch} />;
      const { receipt, amount, lines } = item;
      return (
        <SwipeToDelete
          id={receipt.id}
          onPress={() => open(receipt)}
          onDelete={() => setDeleting(receipt)}
        >
          <ReceiptGlance receipt={receipt} amount={amount} />
          {lines && <FoundLines lines={lines} currency={receipt.currency} />}
        </SwipeToDelete>
      );
    },
    [open, isSearch],
  );

  return (
    <>
      <ResultList
        question={query}
        data={rows}
        renderItem={renderRow}
        getItemType={typeOf}
        stickyHeaderIndices={headings}
        ListHeaderComponent={
          <>
            {controls}
            <ResultSummary hits={hits} query={query} />
          </>
        }
        ListEmptyComponent={empty}
      />
      {deleting && <DeleteReceiptSheet receipt={deleting} onClose={() => setDeleting(undefined)} />}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  heading: {
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    backgroundColor: colors.page,
  },
  month: { flex: 1 },
}));
