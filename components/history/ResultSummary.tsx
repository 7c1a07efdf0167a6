import { hasFilters, leftOutOf, totalOfHits, totalOfMatches, type Hit } from '@capazo/core/history';
import { useTranslation } from 'react-i18next';

import { OtherCurrencyNote } from '@/components/analytics/OtherCurrencyNote';
import { Inline, Money, Stack, Text } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';
import { selectCurrency, useAppSelector } from '@/store';

import type { HistoryQuery } from './useHistoryQuery';

/** How many receipts a search or filter found, and what they come to. */
export function ResultSummary({ hits, query }: { hits: Hit[]; query: HistoryQuery }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currency = useAppSelector(selectCurrency);
  const text = query.text.trim();
  if (hits.length === 0 || !(text || hasFilters(query.filters))) return null;

  return (
    <Stack gap="sm" style={styles.summary}>
      <Inline testID="history-summary" role="status" style={styles.box}>
        <Stack grow>
          <Text variant="small" weight="bold" color="accent" numberOfLines={1}>
            {text ? t('history.spentOn', { text }) : t('history.spent')}
          </Text>
          <Text variant="caption" color="body">
            {t('receipt.count', { count: hits.length })}
          </Text>
        </Stack>
        <Money
          testID="history-total"
          variant="subtitle"
          amount={(text ? totalOfMatches : totalOfHits)(hits, currency)}
          currency={currency}
        />
      </Inline>
      <OtherCurrencyNote leftOut={leftOutOf(hits, currency)} currency={currency} />
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  summary: { paddingHorizontal: space.md, paddingTop: space.sm },
  box: {
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    borderRadius: radius.lg,
    backgroundColor: colors.accentTint,
  },
}));
